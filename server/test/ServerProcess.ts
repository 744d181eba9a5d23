import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, vi } from 'vitest';
import { ApiClient } from './ApiClient';
import { productionEnvironment } from './productionEnvironment';

const LOG_ENTRY_TIMEOUT_MS = 30_000;

/** The built production server in a process of its own. */
export class ServerProcess {
  url = '';
  /** Standard output and standard error, across restarts. */
  readonly outputLines: string[] = [];
  private child?: ChildProcess;
  private exit?: Promise<unknown[]>;

  constructor(private readonly environment: NodeJS.ProcessEnv) {}

  /** Each start takes a new port. */
  async start(): Promise<void> {
    const firstLineIndex = this.outputLines.length;
    const env = { ...productionEnvironment, PORT: '0', ...this.environment };
    const child = spawn(process.execPath, ['dist/main.js'], { env, stdio: ['ignore', 'pipe', 'pipe'] });
    this.child = child;
    this.exit = once(child, 'close');
    for (const stream of [child.stdout, child.stderr]) {
      createInterface(stream).on('line', line => this.outputLines.push(line));
    }
    this.url = (await this.waitForLogEntry('Server started', firstLineIndex)).url ?? '';
  }

  /** Resolves to the exit code and the signal that ended the process. */
  async kill(signal: NodeJS.Signals = 'SIGKILL'): Promise<unknown[] | undefined> {
    this.child?.kill(signal);
    return this.exit;
  }

  async waitForLogEntry(message: string, firstLineIndex = 0): Promise<Record<string, string>> {
    const expectedText = `"msg":${JSON.stringify(message)}`;
    const listLines = (): string[] => this.outputLines.slice(firstLineIndex);
    await vi.waitFor(() => expect(listLines().join('\n')).toContain(expectedText), LOG_ENTRY_TIMEOUT_MS);
    return JSON.parse(listLines().find(line => line.includes(expectedText)) ?? '') as Record<string, string>;
  }

  createClient(token = ''): ApiClient {
    return new ApiClient({ request: (path, init) => fetch(this.url + path, init) }, { getToken: () => token });
  }
}

/** The process is killed when the current test ends. */
export async function startServerProcess(environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const serverProcess = new ServerProcess(environment);
  onTestFinished(async () => void (await serverProcess.kill()));
  await serverProcess.start();
  return serverProcess;
}
