import { and, desc, eq, getTableColumns, lt, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { getOnlyRow } from '../../database/getOnlyRow';
import { createPage } from '../../pagination';
import type { AuditLogPage, AuditLogQuery } from './schemas';
import { agents, auditEntries } from './tables';

const MAX_INPUT_LENGTH = 2000;

/** Returns the entry's id. */
export async function startAuditEntry(database: Queryable, entry: typeof auditEntries.$inferInsert): Promise<number> {
  return getOnlyRow(await database.insert(auditEntries).values(entry).returning({ id: auditEntries.id })).id;
}

export async function finishAuditEntry(database: Queryable, id: number, status: number, input: unknown): Promise<void> {
  await database
    .update(auditEntries)
    .set({ status, input: input === undefined ? null : JSON.stringify(input).slice(0, MAX_INPUT_LENGTH) })
    .where(eq(auditEntries.id, id));
}

/** Given the id instead of a join on the name, PostgreSQL knows when an agent's entries are few and uses their index. */
async function matchAgent(database: Queryable, name: string): Promise<SQL> {
  const [agent] = await database.select({ id: agents.id }).from(agents).where(eq(agents.name, name));
  return agent ? eq(auditEntries.agentId, agent.id) : sql`false`;
}

export async function getAuditLogPage(database: Queryable, query: AuditLogQuery): Promise<AuditLogPage> {
  const { agentId, ...entryColumns } = getTableColumns(auditEntries);
  const rows = await database
    .select({ ...entryColumns, agentName: agents.name })
    .from(auditEntries)
    .innerJoin(agents, eq(agents.id, agentId))
    .where(
      and(
        query.cursor === undefined ? undefined : lt(auditEntries.id, query.cursor),
        query.agentName === undefined ? undefined : await matchAgent(database, query.agentName),
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(query.limit + 1);
  const { pageRows, nextCursor } = createPage(rows, query.limit, row => row.id);
  return { entries: pageRows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })), nextCursor };
}
