import { and, eq, gt, isNotNull, isNull, or } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { sessions, users } from '../auth/tables';
import { shops } from '../shops/tables';
import type { DeletionRequest } from './schemas';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The window has ended for a request made at or before this instant. */
export function getDeletionCutoff({ clock, settings }: Dependencies): Date {
  return new Date(clock.now().getTime() - settings.deletionWindowDays * DAY_MS);
}

/** Locks the account. Its sessions are deleted, so no earlier token works again even if the request is cancelled. */
export function requestDeletion({ database, clock }: Dependencies, userId: string): Promise<void> {
  return database.transaction(async transaction => {
    await transaction
      .update(users)
      .set({ deletionRequestedAt: clock.now() })
      .where(and(eq(users.id, userId), isNull(users.deletionRequestedAt)));
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
  });
}

/** With `phone`, lists only that account's request. */
export async function listDeletionRequests(
  { database, settings }: Dependencies,
  phone?: string,
): Promise<DeletionRequest[]> {
  const rows = await database
    .select({ userId: users.id, phone: users.phone, shopName: shops.name, requestedAt: users.deletionRequestedAt })
    .from(users)
    .leftJoin(shops, eq(shops.ownerId, users.id))
    .where(and(isNotNull(users.deletionRequestedAt), phone === undefined ? undefined : eq(users.phone, phone)))
    .orderBy(users.deletionRequestedAt);
  return rows.flatMap(({ requestedAt, ...account }) =>
    requestedAt
      ? {
          ...account,
          requestedAt: requestedAt.toISOString(),
          dueAt: new Date(requestedAt.getTime() + settings.deletionWindowDays * DAY_MS).toISOString(),
        }
      : [],
  );
}

/** Unlocks the account. Cancelling for an account that is not locked changes nothing. */
export async function cancelDeletion(dependencies: Dependencies, userId: string): Promise<void> {
  const isWithinWindow = gt(users.deletionRequestedAt, getDeletionCutoff(dependencies));
  const { rowCount } = await dependencies.database
    .update(users)
    .set({ deletionRequestedAt: null })
    .where(and(eq(users.id, userId), or(isNull(users.deletionRequestedAt), isWithinWindow)));
  if (rowCount === 0) {
    throw createNotFoundError('A deletion request within the window for user', userId);
  }
}
