import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** Relative to the working directory, because the benchmarks run from a bundle. */
export const SERVER_DIRECTORY = join(process.cwd(), 'server');

interface ServerAddresses {
  url: string;
  databaseUrl: string;
}

export interface RealServer extends ServerAddresses {
  stop: () => Promise<unknown>;
}

/** Starts the server in a process of its own, on a free port and a database that `stop` drops. */
export function startRealServer(): Promise<RealServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/startEmptyServer.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const stop = (): Promise<unknown> => {
    child.kill();
    return exit;
  };
  return new Promise((resolve, reject) => {
    child.on('exit', exitCode => reject(new Error(`The server exited with code ${exitCode} before it listened`)));
    const outputLines = createInterface(child.stdout).once('line', firstLine => {
      resolve({ ...(JSON.parse(firstLine) as ServerAddresses), stop });
      outputLines.on('line', logLine => process.stderr.write(`${logLine}\n`));
    });
  });
}
