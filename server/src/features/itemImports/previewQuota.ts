import type { Quota } from '../auth/consumeQuota';

const MAX_PREVIEWS_PER_HOUR = 300;

/** A preview of a large file takes seconds of CPU time. Each change of the column mapping is another preview. */
export const previewQuota: Quota = {
  name: 'import-preview',
  maxCount: MAX_PREVIEWS_PER_HOUR,
  durationSeconds: 60 * 60,
  errorCode: 'import_hourly_limit',
  errorMessage: `The shop has reached the limit of ${MAX_PREVIEWS_PER_HOUR} import previews an hour`,
};
