import { addDays, getBusinessDate, getStartOfDay, groupBySupplier, type OrderStatus } from '@tiemloc/domain';
import { desc, eq } from 'drizzle-orm';
import { getOnlyRow } from '../../src/database/getOnlyRow';
import { equalsAny } from '../../src/database/sqlFragments';
import type { Dependencies } from '../../src/dependencies';
import { selectProducts } from '../../src/features/catalog/findProducts';
import type { CatalogProduct } from '../../src/features/catalog/schemas';
import { catalogProducts } from '../../src/features/catalog/tables';
import { runShopTransaction } from '../../src/features/changes/runShopTransaction';
import { advanceOrder, cancelOrderAsAgent } from '../../src/features/orders/orderOperations';
import { placeOrders } from '../../src/features/orders/placeOrders';
import { receiveOrder } from '../../src/features/orders/receiveOrder';
import { purchaseOrders } from '../../src/features/orders/tables';
import { getShop } from '../../src/features/shops/findShop';
import { shops } from '../../src/features/shops/tables';
import { lowStockByName } from './demoItemRows';
import { demoItems } from './demoItems';

const MINUTE_MS = 60_000;
const LINES_PER_ORDER = 3;
const PLACED_MINUTE = 9 * 60 + 12;

/** Each step with its time, in minutes from the start of the day on which the order was placed. */
const deliverySteps = [
  ['confirmed', 10 * 60 + 5],
  ['shipping', 13 * 60 + 40],
  ['delivered', 16 * 60 + 10],
  ['received', 16 * 60 + 35],
] as const;

const demoOrders: { ageDays: number; status: OrderStatus; packCount: number }[] = [
  ...[44, 37, 30, 26, 23, 19, 16, 12, 9].map(ageDays => ({ ageDays, status: 'received' as const, packCount: 5 })),
  { ageDays: 7, status: 'cancelled', packCount: 2 },
  { ageDays: 5, status: 'received', packCount: 5 },
  { ageDays: 2, status: 'delivered', packCount: 2 },
  { ageDays: 1, status: 'shipping', packCount: 2 },
];

/** The most popular offer of each item that the shop sells, so that no receipt creates an item or refills a low one. */
async function listLineSets({ database }: Dependencies): Promise<CatalogProduct[][]> {
  const barcodes = demoItems.filter(item => !(item.input.name in lowStockByName)).flatMap(item => item.input.barcodes);
  const products = await selectProducts(database, {
    where: equalsAny(catalogProducts.barcode, barcodes),
    orderBy: [desc(catalogProducts.popularity)],
    limit: barcodes.length,
  });
  const groups = groupBySupplier(products.map(product => ({ product, qty: 1 })));
  return [0, LINES_PER_ORDER]
    .flatMap(offset =>
      groups.map(group => group.lines.slice(offset, offset + LINES_PER_ORDER).map(line => line.product)),
    )
    .filter(lineSet => lineSet.length === LINES_PER_ORDER);
}

async function seedOrder(
  dependencies: Dependencies,
  shopId: string,
  { ageDays, status, packCount }: (typeof demoOrders)[number],
  products: CatalogProduct[],
): Promise<void> {
  const dayStartMs = getStartOfDay(addDays(getBusinessDate(dependencies.clock.now()), -ageDays)).getTime();
  const createDependenciesAt = (minute: number): Dependencies => ({
    ...dependencies,
    clock: { now: () => new Date(dayStartMs + minute * MINUTE_MS) },
  });
  const lines = products.map(({ id, packSize, minQty }) => ({
    productId: id,
    qty: Math.max(minQty, packSize * packCount),
  }));
  const { id } = getOnlyRow(
    await placeOrders(createDependenciesAt(PLACED_MINUTE), shopId, { lines, payMethod: 'cash' }),
  );
  if (status === 'cancelled') {
    await cancelOrderAsAgent(createDependenciesAt(PLACED_MINUTE + 50), id, 'Kho tạm hết hàng, tuần sau mới có lại.');
  }
  for (const [step, minute] of deliverySteps.slice(0, deliverySteps.findIndex(([name]) => name === status) + 1)) {
    const stepDependencies = createDependenciesAt(minute);
    await (step === 'received' ? receiveOrder(stepDependencies, shopId, id) : advanceOrder(stepDependencies, id, step));
  }
}

export async function seedOrders(dependencies: Dependencies, shopId: string): Promise<void> {
  const { database } = dependencies;
  if ((await database.$count(purchaseOrders, eq(purchaseOrders.shopId, shopId))) > 0) {
    return;
  }
  const { lifetimeStamps } = await getShop(database, shopId);
  const lineSets = await listLineSets(dependencies);
  for (const [index, order] of demoOrders.entries()) {
    await seedOrder(dependencies, shopId, order, lineSets[(demoOrders.length - 1 - index) % lineSets.length] ?? []);
  }
  // The demo shop's seeded stamp count already includes these past orders.
  await runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction.update(shops).set({ lifetimeStamps }).where(eq(shops.id, shopId));
    markChanged('shops', [shopId]);
  });
}
