import { signInRules } from '@tiemloc/domain';
import { and, isNull, lte, or, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Dependencies } from '../../dependencies';
import { SESSION_IDLE_TIMEOUT_MS } from './sessions';
import { rateLimits, sessions, signInCodes } from './tables';

function isNullOrBefore(column: PgColumn, instant: Date): SQL | undefined {
  return or(isNull(column), lte(column, instant));
}

export async function deleteExpiredAuthRecords({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
  await database.delete(sessions).where(lte(sessions.refreshedAt, new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS)));
  await database.delete(signInCodes).where(
    and(
      isNullOrBefore(signInCodes.expiresAt, now),
      isNullOrBefore(signInCodes.lockedUntil, now),
      // A code that is being delivered has sentAt and no expiresAt yet.
      isNullOrBefore(signInCodes.sentAt, new Date(now.getTime() - signInRules.codeLifetimeSeconds * 1000)),
    ),
  );
}
