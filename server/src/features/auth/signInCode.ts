import type { Transaction } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { Settings } from '../../dependencies';
import { createKeyedHash } from '../../deriveKey';
import { ApiError } from '../../http/ApiError';
import { signInCodes } from './tables';

export type SignInCodeRow = typeof signInCodes.$inferSelect;

export function hashSignInCode(settings: Settings, phone: string, code: string): string {
  return createKeyedHash(settings, 'sign-in-code', `${phone}:${code}`);
}

export function calculateSecondsBetween(from: Date, to: Date): number {
  return (to.getTime() - from.getTime()) / 1000;
}

/** Takes the phone's row lock, which serializes concurrent attempts. Throws while the phone is locked out. */
export async function lockSignInCode(transaction: Transaction, phone: string, now: Date): Promise<SignInCodeRow> {
  const row = getOnlyRow(
    await transaction
      .insert(signInCodes)
      .values({ phone })
      .onConflictDoUpdate({ target: signInCodes.phone, set: { phone } })
      .returning(),
  );
  if (row.lockedUntil && row.lockedUntil > now) {
    const retryAfterSeconds = Math.ceil(calculateSecondsBetween(now, row.lockedUntil));
    throw new ApiError(
      429,
      'phone_locked',
      `phone is locked after repeated wrong codes; retry in ${retryAfterSeconds} s`,
      {
        retryAfterSeconds,
        retryAfterMinutes: Math.ceil(retryAfterSeconds / 60),
      },
    );
  }
  return row;
}
