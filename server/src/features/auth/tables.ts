import { isNotNull } from 'drizzle-orm';
import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';

export const users = pgTable(
  'users',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    phone: text('phone').notNull().unique(),
    displayName: text('display_name').notNull().default(''),
    /** Determines the receipt prefix of the next device. */
    signInCount: integer('sign_in_count').notNull(),
    createdAt: instant('created_at').notNull(),
    deletionRequestedAt: instant('deletion_requested_at'),
  },
  table => [index('users_deletion_index').on(table.deletionRequestedAt).where(isNotNull(table.deletionRequestedAt))],
);

export const signInCodes = pgTable('sign_in_codes', {
  phone: text('phone').primaryKey(),
  /** Null before the first delivery and after the code has been used. */
  codeHash: text('code_hash'),
  expiresAt: instant('expires_at'),
  sentAt: instant('sent_at'),
  failedAttemptCount: integer('failed_attempt_count').notNull().default(0),
  lockedUntil: instant('locked_until'),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshTokenHash: text('refresh_token_hash').notNull().unique(),
    /** Stays valid until the next rotation, so that a client whose response was lost can retry. */
    previousRefreshTokenHash: text('previous_refresh_token_hash').unique(),
    refreshedAt: instant('refreshed_at').notNull(),
  },
  table => [
    index('sessions_user_id_index').on(table.userId),
    index('sessions_refreshed_at_index').on(table.refreshedAt),
  ],
);

/** The layout that rate-limiter-flexible requires. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', { length: 255 }).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
});
