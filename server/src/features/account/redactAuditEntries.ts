import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { displayApplications } from '../displayPartner/tables';
import { auditEntries, selectRecordKey } from '../operations/tables';
import { findShopByOwner } from '../shops/findShop';
import { tickets } from '../support/tables';
import { listShopTables } from './listShopTables';

/**
 * An agent's write about one of the user's records can quote personal data. Its entry keeps the agent, the time and
 * the action, and loses the body and the record's key. Such a write has the path /operations/<resource>/<key>/...
 */
export async function redactAuditEntries(transaction: Transaction, userId: string): Promise<void> {
  const isOwned = sql`shop_id = ${(await findShopByOwner(transaction, userId))?.id ?? null}`;
  const resource = sql`split_part(${auditEntries.path}, '/', 3)`;
  const key = selectRecordKey(auditEntries.path);
  // Unlike `in (subquery)` under `or`, an array lets PostgreSQL use the index on the key.
  const matchKeys = (query: SQL): SQL => sql`${key} = any(array(${query}))`;
  const idQueries = (await listShopTables(transaction))
    .filter(table => table.hasUuidId)
    .map(table => sql`select id::text from ${sql.identifier(table.name)} where ${isOwned}`);

  await transaction
    .update(auditEntries)
    .set({ input: null, path: sql`regexp_replace(${auditEntries.path}, '^(/operations/[^/]+)/[^/]+', '\\1/deleted')` })
    .where(
      sql`${key} = ${userId}
        or ${matchKeys(sql.join(idQueries, sql` union all `))}
        or ${resource} = 'tickets' and ${matchKeys(sql`select number::text from ${tickets} where ${isOwned}`)}
        or ${resource} = 'display-applications'
          and ${matchKeys(sql`select number::text from ${displayApplications} where ${isOwned}`)}`,
    );
}
