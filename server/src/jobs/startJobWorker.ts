import { parseCronItems, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createWorkerOptions } from './createWorkerOptions';
import { cronItems } from './cronItems';

const CONCURRENT_JOB_COUNT = 4;

export function startJobWorker(dependencies: Dependencies): Promise<Runner> {
  return run({
    ...createWorkerOptions(dependencies),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
  });
}
