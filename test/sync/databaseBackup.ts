// The backup and restore of docs/deployment.md, except that the restore replaces the tables of the running server.
import { execFileSync } from 'node:child_process';
import { SERVER_DIRECTORY, type RealServer } from './startRealServer';

export function createBackup({ databaseUrl }: RealServer): Buffer {
  return execFileSync('pg_dump', ['--format=custom', databaseUrl], { maxBuffer: Infinity });
}

export function restoreBackup({ databaseUrl }: RealServer, backup: Buffer): void {
  const restoreOptions = ['--clean', '--single-transaction', '--schema=public', `--dbname=${databaseUrl}`];
  execFileSync('pg_restore', restoreOptions, { input: backup });
  execFileSync(process.execPath, ['--import', 'tsx', 'src/cli/main.ts', 'restores', 'record'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
}
