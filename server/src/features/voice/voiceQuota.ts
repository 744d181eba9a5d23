import type { Quota } from '../auth/consumeQuota';

const MAX_TRANSCRIPTS_PER_HOUR = 2000;

/** A transcript that follows a change of the shop's items indexes all of them. */
export const voiceQuota: Quota = {
  name: 'voice-parse',
  maxCount: MAX_TRANSCRIPTS_PER_HOUR,
  durationSeconds: 60 * 60,
  errorCode: 'voice_hourly_limit',
  errorMessage: `The shop has reached the limit of ${MAX_TRANSCRIPTS_PER_HOUR} transcripts an hour`,
};
