import { signInRules } from '@tiemloc/domain';
import { eq } from 'drizzle-orm';
import { randomInt } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { describeError } from '../../http/describeError';
import { consumeDailyCodeQuota, refundDailyCodeQuota } from './dailyCodeQuota';
import { calculateSecondsBetween, hashSignInCode, lockSignInCode } from './signInCode';
import { signInCodes } from './tables';

/** Starts the resend delay, or throws while the previous one is running. */
async function startResendDelay({ database, clock }: Dependencies, phone: string): Promise<void> {
  const now = clock.now();
  await database.transaction(async transaction => {
    const { sentAt } = await lockSignInCode(transaction, phone, now);
    const retryAfterSeconds = sentAt
      ? Math.ceil(signInRules.resendDelaySeconds - calculateSecondsBetween(sentAt, now))
      : 0;
    if (retryAfterSeconds > 0) {
      throw new ApiError(
        429,
        'code_resend_too_soon',
        `A code was just sent to phone; retry in ${retryAfterSeconds} s`,
        { retryAfterSeconds },
      );
    }
    await transaction.update(signInCodes).set({ sentAt: now }).where(eq(signInCodes.phone, phone));
  });
}

/** Only a delivered code counts toward the phone's quota, so retries during a gateway outage do not exhaust it. */
async function sendCode(dependencies: Dependencies, phone: string, code: string): Promise<void> {
  const { smsSender, logger } = dependencies;
  await consumeDailyCodeQuota(dependencies, 'phone', phone);
  try {
    // Unaccented text fits one GSM-7 segment and displays on every handset.
    await smsSender.send(
      phone,
      `${code} la ma dang nhap Tiem Loc, co hieu luc 5 phut. Khong doc ma nay cho bat ky ai.`,
    );
  } catch (error) {
    logger.error({ error: describeError(error as Error) }, 'SMS delivery failed');
    await refundDailyCodeQuota(dependencies, 'phone', phone);
    throw new ApiError(503, 'sms_unavailable', 'The SMS gateway did not accept the message');
  }
}

/** No transaction is open during delivery, so a slow SMS gateway holds no database connection. */
export async function requestCode(dependencies: Dependencies, phone: string, clientAddress: string): Promise<void> {
  const { database, settings, clock } = dependencies;
  await consumeDailyCodeQuota(dependencies, 'address', clientAddress);
  await startResendDelay(dependencies, phone);
  const code = String(randomInt(10 ** signInRules.codeLength)).padStart(signInRules.codeLength, '0');
  try {
    await sendCode(dependencies, phone, code);
  } catch (error) {
    // Nothing was sent, so the owner can retry at once.
    await database.update(signInCodes).set({ sentAt: null }).where(eq(signInCodes.phone, phone));
    throw error;
  }
  const expiresAt = new Date(clock.now().getTime() + signInRules.codeLifetimeSeconds * 1000);
  await database
    .update(signInCodes)
    .set({ codeHash: hashSignInCode(settings, phone, code), expiresAt })
    .where(eq(signInCodes.phone, phone));
}
