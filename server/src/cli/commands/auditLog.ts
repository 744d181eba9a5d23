import type { Command } from 'commander';
import type { AuditLogPage } from '../../features/operations/schemas';
import type { CliContext } from '../CliContext';
import { appendNextCursor, formatInstant, formatTable } from '../formatTable';

export function registerAuditLogCommands(program: Command, { client, printResult }: CliContext): void {
  program
    .command('audit-log')
    .description("list the agents' writes, newest first")
    .option('--agent <name>', 'only this agent')
    .option('--limit <count>', 'entries to list (default: 50)')
    .option('--cursor <id>', 'only entries older than this one')
    .action(async ({ agent, limit, cursor }: { agent?: string; limit?: string; cursor?: string }) => {
      const page = await client.request<AuditLogPage>('GET', '/operations/audit-log', {
        query: { agentName: agent, limit, cursor },
      });
      const table = formatTable(page.entries, {
        ID: entry => entry.id,
        Time: entry => formatInstant(entry.createdAt),
        Agent: entry => entry.agentName,
        Request: entry => `${entry.method} ${entry.path}`,
        Status: entry => entry.status,
      });
      printResult(page, appendNextCursor(table, 'Older entries', page.nextCursor));
    });
}
