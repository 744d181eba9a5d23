import type { Logger } from 'pino';
import type { Database } from './database/database';
import type { SmsSender } from './features/auth/SmsSender';

export interface Clock {
  now(): Date;
}

export interface Settings {
  /** The root secret. Each purpose derives its own key from it. */
  secret: string;
  /** Reverse proxies in front of the server that append to X-Forwarded-For. */
  trustedProxyCount: number;
}

export interface Dependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  smsSender: SmsSender;
}
