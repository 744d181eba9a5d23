import { sql, type SQL } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Database } from '../../src/database/database';

export interface DatabaseContents {
  rowsByTable: Record<string, Record<string, unknown>[]>;
  valuesBySequence: Record<string, number>;
}

/** Omits generated columns, which cannot be inserted. */
export async function dumpDatabase(database: Database): Promise<DatabaseContents> {
  const { rows: tables } = await database.execute<{ name: string; columnNames: string[] }>(sql`
    select table_name as name, array_agg(column_name::text order by ordinal_position) as "columnNames"
    from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER'
    group by table_name order by table_name`);
  const rowsByTable: DatabaseContents['rowsByTable'] = {};
  for (const { name, columnNames } of tables) {
    const { rows } = await database.execute<{ row: Record<string, unknown> }>(
      sql`select to_json(r) as row from (select ${joinIdentifiers(columnNames)} from ${sql.identifier(name)}) r`,
    );
    rowsByTable[name] = rows.map(({ row }) => row);
  }
  const { rows: sequences } = await database.execute<{ name: string; value: number }>(sql`
    select sequencename as name, last_value::int as value from pg_sequences
    where schemaname = 'public' and last_value is not null`);
  return { rowsByTable, valuesBySequence: Object.fromEntries(sequences.map(({ name, value }) => [name, value])) };
}

function joinIdentifiers(names: string[]): SQL {
  return sql.join(
    names.map(name => sql.identifier(name)),
    sql`, `,
  );
}

/** All tables load in one statement, because PostgreSQL checks foreign keys at its end. */
export async function loadDatabase(database: Database, contents: DatabaseContents): Promise<void> {
  const inserts = Object.entries(contents.rowsByTable)
    .filter(([, rows]) => rows.length > 0)
    .map(([name, rows]) => {
      const table = sql.identifier(name);
      const columns = joinIdentifiers(Object.keys(rows[0] ?? {}));
      return sql`${sql.identifier(`inserted_${name}`)} as (
        insert into ${table} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${table}, ${JSON.stringify(rows)}))`;
    });
  await database.execute(sql`with ${sql.join(inserts, sql`, `)} select`);
  for (const [name, value] of Object.entries(contents.valuesBySequence)) {
    await database.execute(sql`select setval(${name}, ${value})`);
  }
}

/** Drizzle applies a whole directory, so this gives it a copy whose journal lists only the first `migrationCount`. */
export async function applyFirstMigrations(database: Database, migrationCount: number): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'migrations-'));
  try {
    await cp('drizzle', directory, { recursive: true });
    const journalPath = join(directory, 'meta/_journal.json');
    const journal = JSON.parse(await readFile(journalPath, 'utf8')) as { entries: unknown[] };
    await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }));
    await migrate(database, { migrationsFolder: directory });
  } finally {
    await rm(directory, { recursive: true });
  }
}
