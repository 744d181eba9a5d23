import { Logger as WorkerLogger, type RunnerOptions, type Task } from 'graphile-worker';
import type { Level, Logger } from 'pino';
import type { Dependencies } from '../dependencies';
import { describeError } from '../http/describeError';
import { jobHandlers, type JobName, type JobPayloads } from './jobHandlers';

const logLevels: Record<string, Level> = { error: 'error', warning: 'warn', info: 'info' };

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[logLevels[level] ?? 'debug'](message));
}

function createTask<Name extends JobName>(dependencies: Dependencies, name: Name): Task {
  return async payload => {
    try {
      await jobHandlers[name](dependencies, payload as JobPayloads[Name]);
    } catch (error) {
      // graphile-worker logs and stores the thrown message, and the original one can quote personal data.
      throw new Error(JSON.stringify(describeError(error as Error)), { cause: error });
    }
  };
}

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  const names = Object.keys(jobHandlers) as JobName[];
  return {
    pgPool: dependencies.database.$client,
    logger: createWorkerLogger(dependencies.logger),
    taskList: Object.fromEntries(names.map(name => [name, createTask(dependencies, name)])),
    noHandleSignals: true,
    // The worker waits for a job's result to be stored before it stops only when results are batched.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
