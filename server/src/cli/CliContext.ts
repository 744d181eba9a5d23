import type { OperationsClient } from './OperationsClient';

/** What the CLI uses of its process. */
export interface CliProcess {
  environment: NodeJS.ProcessEnv;
  writeOutput: (text: string) => void;
  /** For errors and progress, so that standard output stays valid JSON. */
  writeError: (text: string) => void;
}

/** What each command group receives. */
export interface CliContext extends CliProcess {
  client: OperationsClient;
  /** Prints `result` as JSON under --json, and `text` otherwise. */
  printResult: (result: unknown, text: string) => void;
}
