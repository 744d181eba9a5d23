import { Command, CommanderError } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';
import type { CliContext, CliProcess } from './CliContext';
import { registerAgentCommands } from './commands/agents';
import { registerAuditLogCommands } from './commands/auditLog';
import { registerDeletionCommands } from './commands/deletions';
import { registerCatalogCommands } from './commands/catalog';
import { registerOrderCommands } from './commands/orders';
import { registerDisplayApplicationCommands } from './commands/displayApplications';
import { registerInvoiceCommands } from './commands/invoices';
import { registerRestoreCommands } from './commands/restores';
import { registerSignatureCommands } from './commands/signatures';
import { registerTicketCommands } from './commands/tickets';
import { registerVoucherCommands } from './commands/vouchers';
import { OperationsClient } from './OperationsClient';

const ENVIRONMENT_HELP = `
Environment:
  OPERATIONS_URL    the server's address
  OPERATIONS_TOKEN  your agent token
  DATABASE_URL      only for the "agents" and "restores" commands`;

export function createProgram(cliProcess: CliProcess): Command {
  const program = new Command('operations')
    .description('Tiệm Lộc operations. Times are in UTC+7.')
    .option('--json', 'print JSON instead of text')
    .addHelpText('after', ENVIRONMENT_HELP)
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut: cliProcess.writeOutput, writeErr: cliProcess.writeError })
    .exitOverride();
  const context: CliContext = {
    ...cliProcess,
    client: new OperationsClient(cliProcess.environment),
    printResult: (result, text) =>
      cliProcess.writeOutput(`${program.getOptionValue('json') ? JSON.stringify(result, null, 2) : text}\n`),
  };
  registerAgentCommands(program, context);
  registerAuditLogCommands(program, context);
  registerSignatureCommands(program, context);
  registerInvoiceCommands(program, context);
  registerDeletionCommands(program, context);
  registerCatalogCommands(program, context);
  registerTicketCommands(program, context);
  registerDisplayApplicationCommands(program, context);
  registerVoucherCommands(program, context);
  registerOrderCommands(program, context);
  registerRestoreCommands(program, context);
  return program;
}

/** Returns the exit code. */
export async function runCli(commandArguments: string[], cliProcess: CliProcess): Promise<number> {
  try {
    await createProgram(cliProcess).parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its help or usage error.
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    const cause = error instanceof DrizzleQueryError ? error.cause : error;
    cliProcess.writeError(`error: ${cause instanceof Error ? cause.message : String(cause)}\n`);
    return 1;
  }
}
