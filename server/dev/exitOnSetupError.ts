import { DatabaseSetupError } from './databaseAdmin';

export function exitOnSetupError(error: unknown): never {
  if (error instanceof DatabaseSetupError) {
    console.error(error.message);
    process.exit(1);
  }
  throw error;
}
