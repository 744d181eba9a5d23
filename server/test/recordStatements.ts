import { drizzle } from 'drizzle-orm/node-postgres';
import { createApp } from '../src/app';
import type { Dependencies } from '../src/dependencies';
import { ApiClient } from './ApiClient';

export interface Statement {
  text: string;
  parameters: unknown[];
}

/** Returns the SQL statements that the requests of `sendRequests` execute, including BEGIN and COMMIT. */
export async function recordStatements(
  dependencies: Dependencies,
  token: string,
  sendRequests: (client: ApiClient) => Promise<unknown>,
): Promise<Statement[]> {
  const statements: Statement[] = [];
  const database = drizzle(dependencies.database.$client, {
    logger: { logQuery: (text, parameters) => statements.push({ text, parameters }) },
  });
  await sendRequests(new ApiClient(createApp({ ...dependencies, database }), { getToken: () => token }));
  return statements;
}
