import { eq, lte } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { signInCodes, users } from '../auth/tables';
import { getDeletionCutoff } from './deletionRequests';
import { redactAuditEntries } from './redactAuditEntries';

/** Resolves to false when no account is due. */
function deleteNextAccount(dependencies: Dependencies): Promise<boolean> {
  return dependencies.database.transaction(async transaction => {
    const [user] = await transaction
      .select({ id: users.id, phone: users.phone })
      .from(users)
      .where(lte(users.deletionRequestedAt, getDeletionCutoff(dependencies)))
      .limit(1)
      .for('update', { skipLocked: true });
    if (!user) {
      return false;
    }
    await redactAuditEntries(transaction, user.id);
    await transaction.delete(signInCodes).where(eq(signInCodes.phone, user.phone));
    // Foreign keys cascade to the shop and every shop-owned table. The invoice archive has none, so it stays.
    await transaction.delete(users).where(eq(users.id, user.id));
    return true;
  });
}

export async function deleteDueAccounts(dependencies: Dependencies): Promise<void> {
  while (await deleteNextAccount(dependencies)) {
    dependencies.logger.info('Account deleted');
  }
}
