import { addDays, getStartOfDay, type BusinessDate } from '@tiemloc/domain';
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { defineQuery, UNNAMED_STATEMENT } from '../../database/defineQuery';
import { equalsAny } from '../../database/sqlFragments';
import { createNotFoundError } from '../../http/ApiError';
import type { Sale } from './schemas';
import { sales, type SaleRow } from './tables';

function convertRowToSale(row: SaleRow): Sale {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

const getSalesByIdQuery = defineQuery(UNNAMED_STATEMENT, database =>
  database
    .select()
    .from(sales)
    .where(and(eq(sales.shopId, sql.placeholder('shopId')), equalsAny(sales.id, sql.placeholder('ids')))),
);

export async function findSales(database: Queryable, shopId: string, ids: string[]): Promise<Sale[]> {
  const rows = await getSalesByIdQuery(database).execute({ shopId, ids });
  return rows.map(convertRowToSale);
}

export async function getSale(database: Queryable, shopId: string, id: string): Promise<Sale> {
  const [sale] = await findSales(database, shopId, [id]);
  if (!sale) {
    throw createNotFoundError('Sale', id);
  }
  return sale;
}

export async function listSalesOnDate(database: Queryable, shopId: string, date: BusinessDate): Promise<Sale[]> {
  const rows = await database
    .select()
    .from(sales)
    .where(
      and(
        eq(sales.shopId, shopId),
        gte(sales.createdAt, getStartOfDay(date)),
        lt(sales.createdAt, getStartOfDay(addDays(date, 1))),
      ),
    )
    .orderBy(desc(sales.createdAt));
  return rows.map(convertRowToSale);
}
