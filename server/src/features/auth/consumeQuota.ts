import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../../dependencies';
import { createKeyedHash } from '../../deriveKey';
import { ApiError } from '../../http/ApiError';

const KEY_PURPOSE = 'rate-limit';

export interface Quota {
  name: string;
  maxCount: number;
  durationSeconds: number;
  errorCode: string;
  errorMessage: string;
}

function createLimiter({ database }: Dependencies, quota: Quota): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: quota.name,
    points: quota.maxCount,
    duration: quota.durationSeconds,
  });
}

/** Counts one use by `subject` across all instances, and throws a 429 error above the quota. It costs one write. */
export async function consumeQuota(dependencies: Dependencies, quota: Quota, subject: string): Promise<void> {
  try {
    await createLimiter(dependencies, quota).consume(createKeyedHash(dependencies.settings, KEY_PURPOSE, subject));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
      throw new ApiError(429, quota.errorCode, quota.errorMessage, { retryAfterSeconds });
    }
    throw error;
  }
}

/** Reverses one use that `consumeQuota` counted. */
export async function refundQuota(dependencies: Dependencies, quota: Quota, subject: string): Promise<void> {
  await createLimiter(dependencies, quota).reward(createKeyedHash(dependencies.settings, KEY_PURPOSE, subject));
}
