import { pino } from 'pino';
import { connectDatabase } from '../src/database/database';
import {
  DEFAULT_DELETION_WINDOW_DAYS,
  defaultDailyCodeLimits,
  systemClock,
  type Dependencies,
  type Settings,
} from '../src/dependencies';
import { FakeInvoiceIssuer } from '../test/FakeInvoiceIssuer';
import { FakeSmsSender } from './FakeSmsSender';

export interface DevDependencies extends Dependencies {
  smsSender: FakeSmsSender;
  invoiceIssuer: FakeInvoiceIssuer;
}

export const devSettings: Settings = {
  secret: 'development-only-secret',
  trustedProxyCount: 0,
  dailyCodeLimits: defaultDailyCodeLimits,
  deletionWindowDays: DEFAULT_DELETION_WINDOW_DAYS,
};

/** The one place where fakes replace the production adapters. Tests and benchmarks override single dependencies. */
export function createDevDependencies(
  databaseUrl: string,
  overrides: Partial<Omit<DevDependencies, 'database'>> = {},
): DevDependencies {
  const logger = overrides.logger ?? pino({ level: process.env.LOG_LEVEL ?? 'warn' });
  return {
    database: connectDatabase(databaseUrl, logger),
    clock: systemClock,
    logger,
    settings: devSettings,
    smsSender: new FakeSmsSender((phone, text) => console.log(`SMS to ${phone}: ${text}`)),
    invoiceIssuer: new FakeInvoiceIssuer(),
    ...overrides,
  };
}
