import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/database';
import { ApiError } from '../../http/ApiError';

/** Catalog writes run one at a time, because each table holds values that are derived from the other. */
export function runCatalogTransaction<Result>(
  database: Database,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('catalog'))`);
    return run(transaction);
  });
}

export function assertUniqueKeys(keyName: string, keys: readonly string[]): void {
  const seenKeys = new Set<string>();
  for (const key of keys) {
    if (seenKeys.has(key)) {
      throw new ApiError(422, 'duplicate_key', `${keyName} ${key} occurs more than once in the batch`);
    }
    seenKeys.add(key);
  }
}
