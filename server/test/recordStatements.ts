import { createApp } from '../src/app';
import { createDatabase } from '../src/database/database';
import type { Dependencies } from '../src/dependencies';
import { ApiClient } from './ApiClient';

export interface Statement {
  text: string;
  parameters: unknown[];
}

/** Returns the SQL of each round trip that the requests of `sendRequests` make, including BEGIN and COMMIT. */
export async function recordStatements(
  dependencies: Dependencies,
  token: string,
  sendRequests: (client: ApiClient) => Promise<unknown>,
): Promise<Statement[]> {
  const statements: Statement[] = [];
  const database = createDatabase(dependencies.database.$client, {
    logQuery: (text, parameters) => statements.push({ text, parameters }),
  });
  await sendRequests(new ApiClient(createApp({ ...dependencies, database }), { getToken: () => token }));
  return statements;
}
