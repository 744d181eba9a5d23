import { and, asc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { selectItemIdsByBarcode } from '../items/findItemIds';
import type { Item } from '../items/schemas';
import { items } from '../items/tables';
import type { ProductLink } from './schemas';

/** Returns the live items among which `findStockTarget` can find a line's: the linked ones and those with its barcode. */
export async function findTargetItems(
  database: Queryable,
  shopId: string,
  lines: readonly { product: { barcode: string | null } }[],
  links: readonly ProductLink[],
): Promise<Pick<Item, 'id' | 'barcodes' | 'sellingUnits'>[]> {
  const barcodes = lines.flatMap(line => line.product.barcode ?? []);
  const linkedIds = links.map(link => link.itemId);
  // A planner that sees a long list of ids reads all of a large shop's items.
  const ids = sql`${sql.param(linkedIds)}::uuid[] || array${selectItemIdsByBarcode(database, shopId, barcodes)}`;
  return database
    .select({ id: items.id, barcodes: items.barcodes, sellingUnits: items.sellingUnits })
    .from(items)
    .where(and(eq(items.shopId, shopId), eq(items.deleted, false), sql`${items.id} = any(${ids})`))
    .orderBy(asc(items.id));
}
