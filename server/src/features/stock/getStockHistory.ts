import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { getShopItem } from '../items/findItems';
import { findPurchases } from '../purchases/findPurchases';
import { sales } from '../sales/tables';
import type { StockHistoryPage } from './schemas';
import { stockMovements } from './tables';

const PAGE_SIZE = 30;

/** Returns the item's movements, newest first. A cursor is a row number counted from the oldest movement. */
export async function getStockHistory(
  database: Queryable,
  shopId: string,
  itemId: string,
  cursor: number | undefined,
): Promise<StockHistoryPage> {
  await getShopItem(database, shopId, itemId);
  const { sourceId, kind, stockThousandths, createdAt } = getTableColumns(stockMovements);
  const oldestFirst = sql`(order by ${createdAt}, ${sourceId}, ${kind})`;
  const history = database
    .select({
      sourceId,
      kind,
      stockThousandths,
      createdAt,
      balanceThousandths: sql`sum(${stockThousandths}) over ${oldestFirst}`.mapWith(Number).as('balance_thousandths'),
      rowNumber: sql`row_number() over ${oldestFirst}`.mapWith(Number).as('row_number'),
    })
    .from(stockMovements)
    .where(and(eq(stockMovements.shopId, shopId), eq(stockMovements.itemId, itemId)))
    .as('history');
  const rows = await database
    .select()
    .from(history)
    .where(cursor === undefined ? undefined : lt(history.rowNumber, cursor))
    .orderBy(desc(history.rowNumber))
    .limit(PAGE_SIZE);

  const sourceIds = rows.map(row => row.sourceId);
  const purchases = await findPurchases(database, shopId, sourceIds);
  const receipts = await database
    .select({ id: sales.id, receiptNumber: sales.receiptNumber })
    .from(sales)
    .where(and(eq(sales.shopId, shopId), equalsAny(sales.id, sourceIds)));
  const lastRowNumber = rows.at(-1)?.rowNumber ?? 1;
  return {
    movements: rows.map(row => ({
      sourceId: row.sourceId,
      kind: row.kind,
      stockThousandths: row.stockThousandths,
      balanceThousandths: row.balanceThousandths,
      createdAt: row.createdAt.toISOString(),
      receiptNumber: receipts.find(({ id }) => id === row.sourceId)?.receiptNumber ?? null,
      purchase: purchases.find(({ id }) => id === row.sourceId) ?? null,
    })),
    nextCursor: lastRowNumber > 1 ? lastRowNumber : null,
  };
}
