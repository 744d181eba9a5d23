import { runCli } from '../src/cli/runCli';
import { createAgent, generateAgentToken, type Agent } from '../src/features/operations/agents';
import { startHttpServer } from '../src/http/startHttpServer';
import { ApiClient } from './ApiClient';
import type { TestServer } from './createTestServer';

export interface CliResult {
  exitCode: number;
  output: string;
  errorOutput: string;
}

export interface TestAgent extends Agent {
  token: string;
  client: ApiClient;
  /** Runs the CLI as this agent, over HTTP on loopback. */
  runCommand: (...commandArguments: string[]) => Promise<CliResult>;
}

export async function captureCli(commandArguments: string[], environment: NodeJS.ProcessEnv): Promise<CliResult> {
  let output = '';
  let errorOutput = '';
  const exitCode = await runCli(commandArguments, {
    environment,
    writeOutput: text => (output += text),
    writeError: text => (errorOutput += text),
  });
  return { exitCode, output, errorOutput };
}

let agentCount = 0;

export async function createTestAgent(server: TestServer): Promise<TestAgent> {
  const token = generateAgentToken();
  const agent = await createAgent(server, `agent-${++agentCount}`, token);
  return {
    ...agent,
    token,
    client: new ApiClient(server.app, { getToken: () => token }),
    runCommand: async (...commandArguments) => {
      const { url, stop } = await startHttpServer(server.app, { host: '127.0.0.1', port: 0 });
      return captureCli(commandArguments, { OPERATIONS_URL: url, OPERATIONS_TOKEN: token }).finally(stop);
    },
  };
}
