import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { createPage } from '../../pagination';
import { getShopItem } from '../items/findItems';
import { findPurchases } from '../purchases/findPurchases';
import { sales } from '../sales/tables';
import { createEmptyLevel } from './createEmptyLevel';
import type { StockHistoryPage } from './schemas';
import { stockLevels, stockMovements } from './tables';

const PAGE_SIZE = 30;

/** Reads from the newest movement to the one after the page, subtracting each from the current stock. */
async function findMovements(transaction: Transaction, shopId: string, itemId: string, cursor = Infinity) {
  const [level = createEmptyLevel(shopId, itemId)] = await transaction
    .select()
    .from(stockLevels)
    .where(and(eq(stockLevels.shopId, shopId), eq(stockLevels.itemId, itemId)));
  const offset = Math.max(0, level.movementCount - cursor + 1);
  const { sourceId, kind, stockThousandths, createdAt } = getTableColumns(stockMovements);
  const newestFirst = sql`${createdAt} desc, ${sourceId} desc, ${kind} desc`;
  const runningSum = sql`sum(${stockThousandths}) over (order by ${newestFirst} rows unbounded preceding)`;
  const rows = await transaction
    .select({ sourceId, kind, stockThousandths, createdAt, runningThousandths: runningSum.mapWith(Number) })
    .from(stockMovements)
    .where(and(eq(stockMovements.shopId, shopId), eq(stockMovements.itemId, itemId)))
    .orderBy(newestFirst)
    .offset(offset)
    .limit(PAGE_SIZE + 1);
  return rows.map((row, index) => ({
    ...row,
    balanceThousandths: level.stockThousandths - row.runningThousandths + row.stockThousandths,
    rowNumber: level.movementCount - offset - index,
  }));
}

/** Returns the item's movements, newest first. A cursor is a row number counted from the oldest movement. */
export async function getStockHistory(
  database: Database,
  shopId: string,
  itemId: string,
  cursor: number | undefined,
): Promise<StockHistoryPage> {
  await getShopItem(database, shopId, itemId);
  // The stock level and the movements must come from one snapshot.
  const rows = await database.transaction(transaction => findMovements(transaction, shopId, itemId, cursor), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
  const { pageRows, nextCursor } = createPage(rows, PAGE_SIZE, row => row.rowNumber);
  const sourceIds = pageRows.map(row => row.sourceId);
  const purchases = await findPurchases(database, shopId, sourceIds);
  const receipts = await database
    .select({ id: sales.id, receiptNumber: sales.receiptNumber })
    .from(sales)
    .where(and(eq(sales.shopId, shopId), equalsAny(sales.id, sourceIds)));
  return {
    movements: pageRows.map(row => ({
      sourceId: row.sourceId,
      kind: row.kind,
      stockThousandths: row.stockThousandths,
      balanceThousandths: row.balanceThousandths,
      createdAt: row.createdAt.toISOString(),
      receiptNumber: receipts.find(({ id }) => id === row.sourceId)?.receiptNumber ?? null,
      purchase: purchases.find(({ id }) => id === row.sourceId) ?? null,
    })),
    nextCursor,
  };
}
