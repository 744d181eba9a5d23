import { convertFromThousandths } from '@tiemloc/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { createNotFoundError } from '../../http/ApiError';
import { stockLevels } from '../stock/tables';
import type { Item, ShopItem } from './schemas';
import { items } from './tables';

export function findItems(database: Queryable, shopId: string, ids: string[]): Promise<Item[]> {
  const { shopId: shopIdColumn, ...itemColumns } = getTableColumns(items);
  return database
    .select(itemColumns)
    .from(items)
    .where(and(eq(shopIdColumn, shopId), equalsAny(items.id, ids)));
}

export async function getShopItem(database: Queryable, shopId: string, id: string): Promise<ShopItem> {
  const [row] = await database
    .select({ item: items, stockThousandths: stockLevels.stockThousandths })
    .from(items)
    .leftJoin(stockLevels, and(eq(stockLevels.shopId, items.shopId), eq(stockLevels.itemId, items.id)))
    .where(and(eq(items.shopId, shopId), eq(items.id, id)));
  if (!row) {
    throw createNotFoundError('Item', id);
  }
  return { ...row.item, stock: convertFromThousandths(row.stockThousandths ?? 0) };
}
