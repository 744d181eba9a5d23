import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/** An instant can also be ISO 8601 text, which serializes several times faster than a Date. */
export type JsonRow<Table extends PgTable> = {
  [Key in keyof Table['$inferSelect'] & keyof Table['$inferInsert']]: AllowIsoText<Table['$inferSelect'][Key]>;
};
type AllowIsoText<Value> = Value extends Date ? Date | string : Value;

function selectFromJson(table: PgTable, json: unknown): SQL {
  const columnDefinitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  return sql`select * from json_to_recordset(${json}) as input(${sql.raw(columnDefinitions.join(', '))})`;
}

/**
 * Builds the SELECT for `insert(table).select(...)`. All rows travel in one JSON parameter, which is
 * faster than `.values(rows)` and is not subject to PostgreSQL's limit of 65,535 parameters.
 */
export function selectRows<Table extends PgTable>(table: Table, rows: readonly JsonRow<Table>[]): SQL {
  return selectFromJson(table, JSON.stringify(rows));
}

/** Like `selectRows`, for a prepared query that is executed with `bindRows`. */
export function selectBoundRows(table: PgTable): SQL {
  return selectFromJson(table, sql.placeholder('rows'));
}

export function bindRows<Table extends PgTable>(rows: readonly JsonRow<Table>[]): { rows: string } {
  return { rows: JSON.stringify(rows) };
}
