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

/** A placeholder in a subquery, which hides the value from the planner. A named statement is then planned once. */
export function selectPlaceholder(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})`;
}

/** The text of `Date.prototype.toISOString`. */
export function formatInstant(column: PgColumn): SQL<string> {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Selects a wide row as one JSON value, which Node decodes several times faster than the separate columns. */
export function buildJsonObject<Row>(fields: Record<keyof Row, PgColumn | SQL>): SQL<Row> {
  const pairs = Object.entries(fields).map(([key, field]) => sql`${sql.raw(`'${key}'`)}, ${field}`);
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}
