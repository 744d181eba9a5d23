import type { CronItem } from 'graphile-worker';
import type { JobName } from './jobHandlers';

/** `match` is a crontab expression in UTC. With several instances, each occurrence still runs once. */
export const cronItems: (CronItem & { task: JobName })[] = [
  { task: 'deleteDueAccounts', match: '37 * * * *' },
  { task: 'deleteExpiredAuthRecords', match: '17 * * * *' },
];
