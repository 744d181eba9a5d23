import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { getShopItem } from '../items/findItems';
import { findPurchases } from '../purchases/findPurchases';
import { sales } from '../sales/tables';
import type { StockHistoryPage } from './schemas';
import { stockLevels, stockMovements } from './tables';

const PAGE_SIZE = 30;

/** Reads from the newest movement to the page's last one, subtracting each from the current stock. */
function selectMovements(database: Queryable, shopId: string, itemId: string, cursor: number | undefined) {
  const { sourceId, kind, stockThousandths, createdAt } = getTableColumns(stockMovements);
  const isOfItem = and(eq(stockMovements.shopId, shopId), eq(stockMovements.itemId, itemId));
  const newestFirst = sql`(order by ${createdAt} desc, ${sourceId} desc, ${kind} desc rows unbounded preceding)`;
  const movementCount = database.$count(stockMovements, isOfItem);
  const currentStock = database
    .select({ stockThousandths: stockLevels.stockThousandths })
    .from(stockLevels)
    .where(and(eq(stockLevels.shopId, shopId), eq(stockLevels.itemId, itemId)));
  const history = database
    .select({
      sourceId,
      kind,
      stockThousandths,
      createdAt,
      balanceThousandths: sql`${currentStock} - sum(${stockThousandths}) over ${newestFirst} + ${stockThousandths}`
        .mapWith(Number)
        .as('balance_thousandths'),
      rowNumber: sql`${movementCount} + 1 - row_number() over ${newestFirst}`.mapWith(Number).as('row_number'),
    })
    .from(stockMovements)
    .where(isOfItem)
    .as('history');
  return database
    .select()
    .from(history)
    .where(cursor === undefined ? undefined : lt(history.rowNumber, cursor))
    .orderBy(desc(history.createdAt), desc(history.sourceId), desc(history.kind))
    .limit(PAGE_SIZE);
}

/** Returns the item's movements, newest first. A cursor is a row number counted from the oldest movement. */
export async function getStockHistory(
  database: Queryable,
  shopId: string,
  itemId: string,
  cursor: number | undefined,
): Promise<StockHistoryPage> {
  await getShopItem(database, shopId, itemId);
  const rows = await selectMovements(database, shopId, itemId, cursor);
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
