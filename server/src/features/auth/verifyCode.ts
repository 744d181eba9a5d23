import { createReceiptPrefix, signInRules } from '@tiemloc/domain';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { addExcluded } from '../../database/sqlFragments';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { findShopByOwner } from '../shops/findShop';
import type { CodeVerification, SignIn } from './schemas';
import { createSession } from './sessions';
import { hashSignInCode, lockSignInCode, type SignInCodeRow } from './signInCode';
import { signInCodes, users } from './tables';

async function recordFailedAttempt(transaction: Transaction, row: SignInCodeRow, now: Date): Promise<ApiError> {
  const failedAttemptCount = row.failedAttemptCount + 1;
  const remainingAttemptCount = signInRules.maxFailedAttempts - failedAttemptCount;
  const lockedUntil = new Date(now.getTime() + signInRules.lockDurationSeconds * 1000);
  await transaction
    .update(signInCodes)
    .set(remainingAttemptCount > 0 ? { failedAttemptCount } : { failedAttemptCount: 0, codeHash: null, lockedUntil })
    .where(eq(signInCodes.phone, row.phone));
  return new ApiError(401, 'code_invalid', 'code is wrong, expired or already used', { remainingAttemptCount });
}

async function signInUser(dependencies: Dependencies, transaction: Transaction, phone: string): Promise<SignIn> {
  const user = getOnlyRow(
    await transaction
      .insert(users)
      .values({ phone, signInCount: 1, createdAt: dependencies.clock.now() })
      .onConflictDoUpdate({ target: users.phone, set: { signInCount: addExcluded(users.signInCount) } })
      .returning(),
  );
  if (user.deletionRequestedAt) {
    throw new ApiError(403, 'account_locked', 'The account is locked because its deletion was requested');
  }
  return {
    ...(await createSession(dependencies, transaction, user.id)),
    user: { id: user.id, phone },
    receiptPrefix: createReceiptPrefix(user.signInCount),
    shop: await findShopByOwner(transaction, user.id),
  };
}

export async function verifyCode(dependencies: Dependencies, { phone, code }: CodeVerification): Promise<SignIn> {
  const now = dependencies.clock.now();
  const result = await dependencies.database.transaction(async transaction => {
    const row = await lockSignInCode(transaction, phone, now);
    const isExpired = row.expiresAt === null || row.expiresAt <= now;
    if (isExpired || row.codeHash !== hashSignInCode(dependencies.settings, phone, code)) {
      // Returned instead of thrown, because throwing would roll back the attempt count.
      return recordFailedAttempt(transaction, row, now);
    }
    await transaction
      .update(signInCodes)
      .set({ codeHash: null, sentAt: null, failedAttemptCount: 0 })
      .where(eq(signInCodes.phone, phone));
    return signInUser(dependencies, transaction, phone);
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
}
