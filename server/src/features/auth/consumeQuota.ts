import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../../dependencies';
import { createKeyedHash } from '../../deriveKey';
import { ApiError } from '../../http/ApiError';

interface Quota {
  name: string;
  maxCount: number;
  durationSeconds: number;
  errorCode: string;
  errorMessage: string;
}

/** Counts one use by `subject` across all instances, and throws a 429 error above the quota. It costs one write. */
export async function consumeQuota({ database, settings }: Dependencies, quota: Quota, subject: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: quota.name,
    points: quota.maxCount,
    duration: quota.durationSeconds,
  });
  try {
    await limiter.consume(createKeyedHash(settings, 'rate-limit', subject));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
      throw new ApiError(429, quota.errorCode, quota.errorMessage, { retryAfterSeconds });
    }
    throw error;
  }
}
