import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** The value that an upsert tried to insert into `column`. */
export function getExcluded(column: PgColumn): SQL {
  return sql`excluded.${sql.identifier(column.name)}`;
}

/** In an upsert, adds the inserted value to the stored one. */
export function addExcluded(column: PgColumn): SQL {
  return sql`${column} + ${getExcluded(column)}`;
}

/** Like `inArray`, with one array parameter instead of one parameter per value. */
export function equalsAny(column: PgColumn, values: readonly string[] | Placeholder): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
