import type { Queryable } from '../../database/database';
import { restores } from './tables';

export async function findRestoreId(database: Queryable): Promise<string | undefined> {
  const [restore] = await database.select({ id: restores.id }).from(restores);
  return restore?.id;
}
