import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { SmsSender } from './features/auth/SmsSender';
import type { InvoiceIssuer } from './features/invoices/InvoiceIssuer';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Sign-in codes a day, for each phone and for each client address. */
export type DailyCodeLimits = Record<'phone' | 'address', number>;

/** The address limit is high because a mobile carrier puts many subscribers behind one address. */
export const defaultDailyCodeLimits: DailyCodeLimits = { phone: 10, address: 1000 };

export const DEFAULT_DELETION_WINDOW_DAYS = 30;

export interface Settings {
  /** The root secret. Each purpose derives its own key from it. */
  secret: string;
  /** Reverse proxies in front of the server that append to X-Forwarded-For. */
  trustedProxyCount: number;
  dailyCodeLimits: DailyCodeLimits;
  /** Days from an account deletion request to the removal of the data. */
  deletionWindowDays: number;
}

export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  smsSender: SmsSender;
  invoiceIssuer: InvoiceIssuer;
}
