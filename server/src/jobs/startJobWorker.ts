import { parseCronItems, run, type Runner } from 'graphile-worker';
import { setTimeout as delay } from 'node:timers/promises';
import type { Dependencies } from '../dependencies';
import { describeError } from '../http/describeError';
import { createWorkerOptions } from './createWorkerOptions';
import { cronItems } from './cronItems';
import { releaseExpiredJobLocks } from './releaseExpiredJobLocks';

const CONCURRENT_JOB_COUNT = 4;
const RECOVERY_INTERVAL_MS = 5000;

export interface JobWorker {
  /** Waits for the jobs in progress. */
  stop: () => Promise<void>;
}

/** Runs jobs until `stop`. graphile-worker stops itself after a long database outage, and is then started again. */
export async function startJobWorker(dependencies: Dependencies): Promise<JobWorker> {
  const { database, logger } = dependencies;
  const abortController = new AbortController();
  const { signal } = abortController;
  let runner: Runner | undefined;

  async function startRunner(): Promise<void> {
    runner = await run({
      ...createWorkerOptions(dependencies),
      concurrency: CONCURRENT_JOB_COUNT,
      parsedCronItems: parseCronItems(cronItems),
    });
    runner.events.once('stop', () => {
      runner = undefined;
      logger[signal.aborted ? 'info' : 'error']('Job worker stopped');
    });
  }

  async function recoverPeriodically(): Promise<void> {
    while (!signal.aborted) {
      try {
        await delay(RECOVERY_INTERVAL_MS, undefined, { signal });
        await releaseExpiredJobLocks(database);
        if (!runner) {
          await startRunner();
        }
      } catch (error) {
        if (!signal.aborted) {
          logger.warn({ error: describeError(error as Error) }, 'Job recovery failed');
        }
      }
    }
  }

  await startRunner();
  const recovery = recoverPeriodically();
  return {
    stop: async () => {
      abortController.abort();
      await recovery;
      await runner?.stop();
    },
  };
}
