import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { seedSignaturePackages } from '../../dev/seed/seedSignaturePackages';
import type { SignIn } from '../../src/features/auth/schemas';
import { getSuccessBody } from '../ApiClient';
import { signatureInput } from '../invoices';
import { GATEWAY_TOKEN } from '../LocalInvoiceGateway';
import { shopInput } from '../owners';
import { productionEnvironment } from '../productionEnvironment';
import { startServerProcess } from '../ServerProcess';
import { startSmppGateway } from '../startSmppGateway';
import { createDeployment } from './Deployment';

const PHONE = '+84987651234';

const { server, environment } = await createDeployment();

test("the server's output holds no phone number, code, token or ID number, also when queries fail", async () => {
  const smppGateway = await startSmppGateway();
  const serverProcess = await startServerProcess({ ...environment, SMPP_URL: smppGateway.url, LOG_LEVEL: 'debug' });
  const publicClient = serverProcess.createClient();
  await seedSignaturePackages(server);
  await server.database.execute(sql`alter table signature_requests add check (false)`);
  await server.database.execute(sql`alter table customers add check (false)`);

  await publicClient.post('/auth/request-code', { phone: PHONE });
  const code = /(\d{6}) la ma/.exec(JSON.stringify(smppGateway.requests))?.[1] ?? '';
  const signIn = getSuccessBody(await publicClient.post<SignIn>('/auth/verify', { phone: PHONE, code }));
  const { accessToken, refreshToken } = signIn;
  const client = serverProcess.createClient(accessToken);
  await client.post('/shop', { ...shopInput, taxCode: signatureInput.taxCode });
  await client.post('/auth/refresh', { refreshToken });
  await client.get(`/items/${PHONE}?token=${accessToken}`);
  const failedResponses = [
    await client.post('/signature-requests', signatureInput),
    await client.put(`/customers/${signIn.user.id}`, { name: 'Chị Lan', phone: PHONE }),
  ];
  await serverProcess.kill('SIGTERM');

  const output = serverProcess.outputLines.join('\n');
  expect(failedResponses.map(response => response.status)).toEqual([500, 500]);
  const { idNumber, taxCode } = signatureInput;
  const { SERVER_SECRET } = productionEnvironment;
  for (const secret of [PHONE.slice(3), accessToken, refreshToken, idNumber, taxCode, GATEWAY_TOKEN, SERVER_SECRET]) {
    expect(output).not.toContain(secret);
  }
  // Six digits can occur by chance inside a time, an id or the process id.
  expect(output).not.toMatch(new RegExp(`(?<!\\w|"pid":)${code}(?!\\w)`));
});
