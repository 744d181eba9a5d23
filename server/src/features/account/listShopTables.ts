import { sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';

export type ShopTable = { name: string; columnNames: string[]; hasUuidId: boolean };

/** Reads PostgreSQL's catalog, so that export and deletion cover a new shop-owned table without a change here. */
export async function listShopTables(database: Queryable): Promise<ShopTable[]> {
  const { rows } = await database.execute<ShopTable>(sql`
    select table_name as name,
      array_agg(column_name::text order by ordinal_position) as "columnNames",
      bool_or(column_name = 'id' and data_type = 'uuid') as "hasUuidId"
    from information_schema.columns
    where table_schema = current_schema()
    group by table_name
    having bool_or(column_name = 'shop_id')
    order by table_name`);
  return rows;
}
