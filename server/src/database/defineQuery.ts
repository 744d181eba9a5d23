import type { Queryable } from './database';

/**
 * PostgreSQL may reuse one plan for all executions of a named statement. A query that could use several indexes
 * takes this name instead, because a plan that suits the average shop can scan a large shop's whole history.
 */
export const UNNAMED_STATEMENT = '';

/**
 * Returns a function that gives the prepared statement for a database or a transaction. Building a query costs
 * more CPU than sending it, so the queries of frequent requests are built once for each connection.
 */
export function defineQuery<PreparedQuery>(
  statementName: string,
  buildQuery: (database: Queryable) => { prepare: (statementName: string) => PreparedQuery },
): (database: Queryable) => PreparedQuery {
  // All transactions of one connection share its Drizzle session.
  const queriesBySession = new WeakMap<object, PreparedQuery>();
  return database => {
    const query = queriesBySession.get(database._.session) ?? buildQuery(database).prepare(statementName);
    queriesBySession.set(database._.session, query);
    return query;
  };
}
