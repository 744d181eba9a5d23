import { sql, type SQL } from 'drizzle-orm';
import { index, pgTable, smallint, text, uuid, type PgColumn } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';

/** A revoked agent's row stays, because the audit log refers to it. */
export const agents = pgTable('agents', {
  id: uuid('id').primaryKey().defaultRandom(),
  name: text('name').notNull().unique(),
  tokenHash: text('token_hash').notNull().unique(),
  createdAt: instant('created_at').notNull(),
  revokedAt: instant('revoked_at'),
});

/**
 * The key in a path /operations/<resource>/<key>/... It is truncated, because a path is recorded before it is
 * validated and an index row holds at most 2,704 bytes.
 */
export function selectRecordKey(path: PgColumn): SQL {
  return sql`left(lower(split_part(${path}, '/', 4)), 100)`;
}

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: safeInteger('id').primaryKey().generatedAlwaysAsIdentity(),
    agentId: uuid('agent_id')
      .notNull()
      .references(() => agents.id),
    requestId: uuid('request_id').notNull(),
    method: text('method').notNull(),
    path: text('path').notNull(),
    /** The start of the validated JSON body. */
    input: text('input'),
    /** Null while the request runs, and when the server stopped before it finished. */
    status: smallint('status'),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    index('audit_entries_agent_index').on(table.agentId, table.id),
    index('audit_entries_record_index').on(selectRecordKey(table.path)),
  ],
);
