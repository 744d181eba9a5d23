import type { StockTarget } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { ShopTransaction } from '../changes/runShopTransaction';
import type { ProductLink } from './schemas';
import { productLinks } from './tables';

export function findProductLinks(database: Queryable, shopId: string, productIds: string[]): Promise<ProductLink[]> {
  return database
    .select({ id: productLinks.productId, itemId: productLinks.itemId, factor: productLinks.factor })
    .from(productLinks)
    .where(and(eq(productLinks.shopId, shopId), equalsAny(productLinks.productId, productIds)));
}

export async function saveProductLink(
  { transaction, shopId, markChanged }: ShopTransaction,
  productId: string,
  target: StockTarget,
): Promise<void> {
  await transaction
    .insert(productLinks)
    .values({ shopId, productId, ...target })
    .onConflictDoUpdate({ target: [productLinks.shopId, productLinks.productId], set: target });
  markChanged('productLinks', [productId]);
}
