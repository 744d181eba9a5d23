import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

export interface RealServer {
  url: string;
  stop: () => Promise<unknown>;
}

/** Starts the server in a process of its own, on a free port and a database that `stop` drops. */
export function startRealServer(): Promise<RealServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/startTemporaryServer.ts'], {
    cwd: join(__dirname, '../../server'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const stop = (): Promise<unknown> => {
    child.kill();
    return exit;
  };
  return new Promise((resolve, reject) => {
    child.on('exit', exitCode => reject(new Error(`The server exited with code ${exitCode} before it listened`)));
    createInterface(child.stdout).on('line', line => {
      const url = /^Server: (.+)/.exec(line)?.[1];
      if (url) {
        resolve({ url, stop });
      } else if (line.startsWith('{')) {
        process.stderr.write(`${line}\n`);
      }
    });
  });
}
