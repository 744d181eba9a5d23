import type { Command } from 'commander';
import { systemClock as clock } from '../../dependencies';
import { recordRestore } from '../../features/restores/recordRestore';
import type { CliContext } from '../CliContext';
import { runWithDatabase } from '../runWithDatabase';

/** The command uses the database instead of the API, because it must run before the server starts. */
export function registerRestoreCommands(program: Command, { environment, printResult }: CliContext): void {
  program
    .command('restores')
    .description('recover from a database restore (needs DATABASE_URL)')
    .command('record')
    .description('make every device read the change feed again and upload the records that the backup lacks')
    .action(async () => {
      const restoreId = await runWithDatabase(environment, database => recordRestore({ database, clock }));
      printResult({ restoreId }, `Recorded restore ${restoreId}.`);
    });
}
