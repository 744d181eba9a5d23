import type { Logger as QueryLogger } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { createMemoizedFunction } from '../createMemoizedFunction';

type Connection = NodePgDatabase & { $client: pg.PoolClient };
export type Database = NodePgDatabase & {
  $client: pg.Pool;
  runWithConnection: <Result>(run: (connection: Connection) => Promise<Result>) => Promise<Result>;
};
/** Drizzle's transaction, or a connection that has executed BEGIN. A nested transaction would commit the latter. */
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0] | Omit<Connection, 'transaction'>;
/** Accepted by queries that are correct both inside and outside a transaction. */
export type Queryable = Database | Transaction;

const MAX_CONNECTIONS = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
/** An instance that freezes or loses its network inside a transaction holds its shop's lock for this long. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function createDatabase(pool: pg.Pool, queryLogger?: QueryLogger): Database {
  const wrapClient = createMemoizedFunction((client: pg.PoolClient) => drizzle(client, { logger: queryLogger }));
  const runWithConnection: Database['runWithConnection'] = async run => {
    const client = await pool.connect();
    try {
      return await run(wrapClient(client));
    } finally {
      client.release();
    }
  };
  // Drizzle 0.45 never releases a pooled connection whose BEGIN fails, so PostgreSQL restarts would exhaust the pool.
  const transaction: Database['transaction'] = (run, config) =>
    runWithConnection(connection => connection.transaction(run, config));
  return Object.assign(drizzle(pool, { logger: queryLogger }), { runWithConnection, transaction });
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // JIT compilation takes longer than the queries here, and starts on a cost estimate alone.
    options: '-c timezone=UTC -c jit=off',
  });
  // Without these listeners, a PostgreSQL restart terminates the process. The pool reconnects by itself.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'Database connection closed');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return createDatabase(pool);
}
