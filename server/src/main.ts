import { pino } from 'pino';
import { createApp } from './app';
import { connectDatabase } from './database/database';
import { defaultDailyCodeLimits, systemClock, type Dependencies } from './dependencies';
import { readEnvironmentOrExit, serverEnvironmentSchema } from './environment';
import { SmppSmsSender } from './features/auth/SmppSmsSender';
import { GatewayInvoiceIssuer } from './features/invoices/gateway/GatewayInvoiceIssuer';
import { describeError } from './http/describeError';
import { startServer } from './startServer';
import { waitForShutdownSignal } from './waitForShutdownSignal';

const environment = readEnvironmentOrExit(serverEnvironmentSchema);
const logger = pino({ level: environment.LOG_LEVEL });

// Node's default report prints the whole error, which can quote personal data.
process.on('uncaughtException', error => {
  logger.fatal({ error: describeError(error) }, 'Server crashed');
  process.exit(1);
});

const smsSender = new SmppSmsSender({
  url: environment.SMPP_URL,
  systemId: environment.SMPP_SYSTEM_ID,
  password: environment.SMPP_PASSWORD,
  senderName: environment.SMPP_SENDER_NAME,
});

const dependencies: Dependencies = {
  database: connectDatabase(environment.DATABASE_URL, logger),
  clock: systemClock,
  logger,
  settings: {
    secret: environment.SERVER_SECRET,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    dailyCodeLimits: defaultDailyCodeLimits,
    deletionWindowDays: environment.DELETION_WINDOW_DAYS,
  },
  smsSender,
  invoiceIssuer: new GatewayInvoiceIssuer({
    url: environment.INVOICE_GATEWAY_URL,
    token: environment.INVOICE_GATEWAY_TOKEN,
    gatewayTaxCode: environment.INVOICE_GATEWAY_TAX_CODE,
    providerTaxCode: environment.INVOICE_PROVIDER_TAX_CODE,
    clock: systemClock,
  }),
};

const shutdownSignal = waitForShutdownSignal();
const server = await startServer(createApp(dependencies), dependencies, {
  host: environment.HOST,
  port: environment.PORT,
});
logger.info({ url: server.url }, 'Server started');

logger.info({ signal: await shutdownSignal }, 'Server stopping');
await server.stop();
await smsSender.close();
await dependencies.database.$client.end();
logger.info('Server stopped');
