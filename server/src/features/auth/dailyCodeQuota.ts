import type { DailyCodeLimits, Dependencies } from '../../dependencies';
import { consumeQuota, refundQuota, type Quota } from './consumeQuota';

const DAY_SECONDS = 24 * 60 * 60;

type QuotaScope = keyof DailyCodeLimits;

function createQuota({ settings }: Dependencies, scope: QuotaScope): Quota {
  const maxCount = settings.dailyCodeLimits[scope];
  return {
    name: `sign-in-code-${scope}`,
    maxCount,
    durationSeconds: DAY_SECONDS,
    errorCode: 'code_daily_limit',
    errorMessage: `This ${scope} has reached the limit of ${maxCount} codes a day`,
  };
}

export function consumeDailyCodeQuota(dependencies: Dependencies, scope: QuotaScope, value: string): Promise<void> {
  return consumeQuota(dependencies, createQuota(dependencies, scope), value);
}

export function refundDailyCodeQuota(dependencies: Dependencies, scope: QuotaScope, value: string): Promise<void> {
  return refundQuota(dependencies, createQuota(dependencies, scope), value);
}
