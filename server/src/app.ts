import type { Dependencies } from './dependencies';
import { registerAccountRoutes } from './features/account/routes';
import { registerAuthRoutes } from './features/auth/routes';
import { registerCatalogOperationsRoutes } from './features/catalog/operationsRoutes';
import { registerCatalogRoutes } from './features/catalog/routes';
import { registerCalendarRoutes } from './features/calendar/routes';
import { registerChangeRoutes } from './features/changes/routes';
import { registerCustomerRoutes } from './features/customers/routes';
import { registerDisplayPartnerRoutes } from './features/displayPartner/routes';
import { registerFortuneRoutes } from './features/fortune/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerInvoiceRoutes } from './features/invoices/routes';
import { registerItemRoutes } from './features/items/routes';
import { registerOperationsRoutes } from './features/operations/routes';
import { registerOrderOperationsRoutes } from './features/orders/operationsRoutes';
import { registerOrderRoutes } from './features/orders/routes';
import { registerPrayerRoutes } from './features/prayers/routes';
import { registerReturnRoutes } from './features/returns/routes';
import { registerPurchaseRoutes } from './features/purchases/routes';
import { registerReorderRoutes } from './features/reorder/routes';
import { registerRevenueRoutes } from './features/revenue/routes';
import { registerSaleRoutes } from './features/sales/routes';
import { registerShopRoutes } from './features/shops/routes';
import { registerSignatureRoutes } from './features/signatures/routes';
import { registerStockRoutes } from './features/stock/routes';
import { registerTaxRoutes } from './features/tax/routes';
import { registerSupportRoutes } from './features/support/routes';
import { registerVoucherRoutes } from './features/vouchers/routes';
import { registerVoiceRoutes } from './features/voice/routes';
import { createHttpApp, type App } from './http/createHttpApp';

export function createApp(dependencies: Dependencies): App {
  const app = createHttpApp(dependencies);
  registerRoutes(app);
  return app;
}

export function registerRoutes(app: App): void {
  registerHealthRoutes(app);
  registerAuthRoutes(app);
  registerAccountRoutes(app);
  registerShopRoutes(app);
  registerItemRoutes(app);
  registerStockRoutes(app);
  registerPurchaseRoutes(app);
  registerReorderRoutes(app);
  registerSaleRoutes(app);
  registerCustomerRoutes(app);
  registerReturnRoutes(app);
  registerSignatureRoutes(app);
  registerInvoiceRoutes(app);
  registerRevenueRoutes(app);
  registerTaxRoutes(app);
  registerCatalogRoutes(app);
  registerCatalogOperationsRoutes(app);
  registerCalendarRoutes(app);
  registerFortuneRoutes(app);
  registerPrayerRoutes(app);
  registerVoiceRoutes(app);
  registerChangeRoutes(app);
  registerOperationsRoutes(app);
  registerSupportRoutes(app);
  registerDisplayPartnerRoutes(app);
  registerVoucherRoutes(app);
  registerOrderRoutes(app);
  registerOrderOperationsRoutes(app);
}
