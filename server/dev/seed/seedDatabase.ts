import type { Dependencies } from '../../src/dependencies';
import { seedAgent } from './seedAgent';
import { seedCalendarEvents } from './seedCalendarEvents';
import { seedCatalog } from './seedCatalog';
import { seedCustomers } from './seedCustomers';
import { seedInvoices } from './seedInvoices';
import { seedItems } from './seedItems';
import { seedOrders } from './seedOrders';
import { seedPurchases } from './seedPurchases';
import { seedSales } from './seedSales';
import { seedShop } from './seedShop';
import { seedSignaturePackages } from './seedSignaturePackages';
import { seedStock } from './seedStock';
import { seedTickets } from './seedTickets';
import { seedVouchers } from './seedVouchers';

/** Runs on every start, so each step is idempotent. A feature adds its own file and one line here. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  await seedAgent(dependencies);
  await seedCatalog(dependencies);
  const shopId = await seedShop(dependencies);
  await seedTickets(dependencies, shopId);
  await seedCalendarEvents(dependencies, shopId);
  await seedItems(dependencies, shopId);
  await seedSales(dependencies, shopId);
  await seedCustomers(dependencies, shopId);
  await seedSignaturePackages(dependencies);
  await seedInvoices(dependencies, shopId);
  await seedStock(dependencies, shopId);
  await seedVouchers(dependencies, shopId);
  await seedOrders(dependencies, shopId);
  await seedPurchases(dependencies, shopId);
}
