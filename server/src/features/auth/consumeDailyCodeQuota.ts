import type { DailyCodeLimits, Dependencies } from '../../dependencies';
import { consumeQuota } from './consumeQuota';

const DAY_SECONDS = 24 * 60 * 60;

export function consumeDailyCodeQuota(
  dependencies: Dependencies,
  scope: keyof DailyCodeLimits,
  value: string,
): Promise<void> {
  const maxCount = dependencies.settings.dailyCodeLimits[scope];
  const quota = {
    name: `sign-in-code-${scope}`,
    maxCount,
    durationSeconds: DAY_SECONDS,
    errorCode: 'code_daily_limit',
    errorMessage: `This ${scope} has reached the limit of ${maxCount} codes a day`,
  };
  return consumeQuota(dependencies, quota, value);
}
