import { InvalidArgumentError, type Command } from 'commander';
import { systemClock as clock } from '../../dependencies';
import { createAgent, generateAgentToken, listAgents, revokeAgent } from '../../features/operations/agents';
import { agentNameSchema } from '../../features/operations/schemas';
import type { CliContext } from '../CliContext';
import { formatInstant, formatTable } from '../formatTable';
import { runWithDatabase } from '../runWithDatabase';

function parseAgentName(text: string): string {
  const { data, error } = agentNameSchema.safeParse(text);
  if (error) {
    throw new InvalidArgumentError(error.issues.map(issue => issue.message).join('; '));
  }
  return data;
}

/** These commands use the database instead of the API, so that an agent's token cannot create further agents. */
export function registerAgentCommands(program: Command, { environment, printResult }: CliContext): void {
  const agents = program.command('agents').description('manage agents and their tokens (needs DATABASE_URL)');

  agents
    .command('create')
    .description('create an agent and print its token, which is shown only once')
    .argument('<name>', "the agent's unique name", parseAgentName)
    .action(async (name: string) => {
      const token = generateAgentToken();
      await runWithDatabase(environment, database => createAgent({ database, clock }, name, token));
      printResult({ name, token }, `Created agent ${name}.\nOPERATIONS_TOKEN=${token}`);
    });

  agents
    .command('revoke')
    .description("revoke an agent's token")
    .argument('<name>', "the agent's name", parseAgentName)
    .action(async (name: string) => {
      await runWithDatabase(environment, database => revokeAgent({ database, clock }, name));
      printResult({ name }, `Revoked agent ${name}.`);
    });

  agents
    .command('list')
    .description('list all agents')
    .action(async () => {
      const rows = await runWithDatabase(environment, listAgents);
      const table = formatTable(rows, {
        Name: agent => agent.name,
        Created: agent => formatInstant(agent.createdAt),
        Revoked: agent => agent.revokedAt && formatInstant(agent.revokedAt),
      });
      printResult({ agents: rows }, table);
    });
}
