import { eq, sql } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies';
import { saveProducts } from '../../src/features/catalog/saveProducts';
import { saveSuppliers } from '../../src/features/catalog/saveSuppliers';
import { catalogProducts } from '../../src/features/catalog/tables';
import { createDemoProducts } from '../catalog/demoProducts';
import { demoSuppliers } from '../catalog/demoSuppliers';

/** The products of this category are created today, so the app marks them as new. */
const SEASONAL_CATEGORY = 'Hàng Tết';
const CATALOG_AGE_MS = 120 * 24 * 60 * 60 * 1000;

export async function seedCatalog({ database, clock }: Dependencies): Promise<void> {
  const isSeeded = (await database.$count(catalogProducts, eq(catalogProducts.category, SEASONAL_CATEGORY))) > 0;
  if (isSeeded) {
    return;
  }
  const products = createDemoProducts();
  const pastClock = { now: () => new Date(clock.now().getTime() - CATALOG_AGE_MS) };
  await saveSuppliers({ database }, demoSuppliers);
  await saveProducts(
    { database, clock: pastClock },
    products.filter(product => product.category !== SEASONAL_CATEGORY),
  );
  await saveProducts(
    { database, clock },
    products.filter(product => product.category === SEASONAL_CATEGORY),
  );
  await database.execute(sql`analyze ${catalogProducts}`);
}
