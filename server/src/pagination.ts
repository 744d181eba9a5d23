import { z } from '@hono/zod-openapi';

/** The `limit` parameter of the operations lists. */
export const pageLimitSchema = z.coerce.number().int().min(1).max(500).default(50).openapi({ type: 'integer' });

/** `rows` comes from a query for `limit` + 1 rows. The extra row shows that another page follows. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getCursor: (row: Row) => number,
): { pageRows: Row[]; nextCursor: number | null } {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return { pageRows: rows.slice(0, limit), nextCursor: lastRow ? getCursor(lastRow) : null };
}
