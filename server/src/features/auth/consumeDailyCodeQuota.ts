import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../../dependencies';
import { createKeyedHash } from '../../deriveKey';
import { ApiError } from '../../http/ApiError';

const DAY_SECONDS = 24 * 60 * 60;

/** The address limit is high because a mobile carrier puts many subscribers behind one address. */
export const dailyCodeLimits = { phone: 10, address: 1000 } as const;

export async function consumeDailyCodeQuota(
  { database, settings }: Dependencies,
  scope: keyof typeof dailyCodeLimits,
  value: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: `sign-in-code-${scope}`,
    points: dailyCodeLimits[scope],
    duration: DAY_SECONDS,
  });
  try {
    await limiter.consume(createKeyedHash(settings, 'rate-limit', value));
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError(
        429,
        'code_daily_limit',
        `This ${scope} has reached the limit of ${dailyCodeLimits[scope]} codes a day`,
        {
          retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000),
        },
      );
    }
    throw error;
  }
}
