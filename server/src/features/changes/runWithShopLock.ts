import pg from 'pg';
import type { Database, Transaction } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';

/** Returns the shop's change cursor. Two statements share a round trip only when they have no parameters. */
async function beginAndLockShop(connection: Transaction, shopId: string): Promise<number> {
  const results: unknown = await connection.execute(
    `begin; select change_cursor from shops where id = ${pg.escapeLiteral(shopId)} for no key update`,
  );
  const [, { rows }] = results as [pg.QueryResult, pg.QueryResult<{ change_cursor: string }>];
  return Number(getOnlyRow(rows).change_cursor);
}

/** Runs `run` in a transaction that holds the shop's row lock, with one round trip fewer than Drizzle's transaction. */
export function runWithShopLock<Result>(
  database: Database,
  shopId: string,
  run: (transaction: Transaction, changeCursor: number) => Promise<Result>,
): Promise<Result> {
  return database.runWithConnection(async connection => {
    try {
      const result = await run(connection, await beginAndLockShop(connection, shopId));
      await connection.execute('commit');
      return result;
    } catch (error) {
      await connection.execute('rollback');
      throw error;
    }
  });
}
