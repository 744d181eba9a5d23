import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database';
import { displayApplications } from '../displayPartner/tables';
import { auditEntries } from '../operations/tables';
import { shops } from '../shops/tables';
import { tickets } from '../support/tables';
import { listShopTables } from './listShopTables';

/**
 * An agent's write about one of the user's records can quote personal data. Its entry keeps the agent, the time and
 * the action, and loses the body and the record's key. Such a write has the path /operations/<resource>/<key>/...
 */
export async function redactAuditEntries(transaction: Transaction, userId: string): Promise<void> {
  const isOwned = sql`shop_id = (select id from ${shops} where owner_id = ${userId})`;
  const resource = sql`split_part(${auditEntries.path}, '/', 3)`;
  const key = sql`lower(split_part(${auditEntries.path}, '/', 4))`;
  const idQueries = (await listShopTables(transaction))
    .filter(table => table.hasUuidId)
    .map(table => sql`select id::text from ${sql.identifier(table.name)} where ${isOwned}`);

  await transaction
    .update(auditEntries)
    .set({ input: null, path: sql`regexp_replace(${auditEntries.path}, '^(/operations/[^/]+)/[^/]+', '\\1/deleted')` })
    .where(
      sql`${key} = ${userId}
        or ${key} in (${sql.join(idQueries, sql` union all `)})
        or (${resource}, ${key}) in (
          select 'tickets', number::text from ${tickets} where ${isOwned}
          union all select 'display-applications', number::text from ${displayApplications} where ${isOwned})`,
    );
}
