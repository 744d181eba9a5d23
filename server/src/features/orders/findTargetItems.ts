import { and, asc, eq, or, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { Item } from '../items/schemas';
import { items, selectAllBarcodes } from '../items/tables';
import type { OrderLine, ProductLink } from './schemas';

/** Returns the live items among which `findStockTarget` can find a line's: the linked ones and those with its barcode. */
export function findTargetItems(
  database: Queryable,
  shopId: string,
  lines: readonly OrderLine[],
  links: readonly ProductLink[],
): Promise<Pick<Item, 'id' | 'barcodes' | 'sellingUnits'>[]> {
  const barcodes = lines.flatMap(line => line.product.barcode ?? []);
  const isLinked = equalsAny(
    items.id,
    links.map(link => link.itemId),
  );
  const hasBarcode = sql`${selectAllBarcodes(items)} ?| ${sql.param(barcodes)}`;
  return database
    .select({ id: items.id, barcodes: items.barcodes, sellingUnits: items.sellingUnits })
    .from(items)
    .where(and(eq(items.shopId, shopId), eq(items.deleted, false), or(isLinked, hasBarcode)))
    .orderBy(asc(items.id));
}
