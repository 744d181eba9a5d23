import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { DailyCodeLimits, Dependencies } from '../../dependencies';
import { createKeyedHash } from '../../deriveKey';
import { ApiError } from '../../http/ApiError';

const DAY_SECONDS = 24 * 60 * 60;

export async function consumeDailyCodeQuota(
  { database, settings }: Dependencies,
  scope: keyof DailyCodeLimits,
  value: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: `sign-in-code-${scope}`,
    points: settings.dailyCodeLimits[scope],
    duration: DAY_SECONDS,
  });
  try {
    await limiter.consume(createKeyedHash(settings, 'rate-limit', value));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError(
        429,
        'code_daily_limit',
        `This ${scope} has reached the limit of ${settings.dailyCodeLimits[scope]} codes a day`,
        {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
        },
      );
    }
    throw error;
  }
}
