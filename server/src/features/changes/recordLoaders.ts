import type { Queryable } from '../../database/database';
import { findCalendarEvents } from '../calendar/findCalendarEvents';
import { findCustomers, findDebtEntries } from '../customers/findCustomers';
import { findDisplayApplications } from '../displayPartner/findApplications';
import { findFortuneDraws } from '../fortune/findFortuneDraws';
import { findItems } from '../items/findItems';
import { findOrders } from '../orders/findOrders';
import { findProductLinks } from '../orders/productLinks';
import { findPrayerBookmarks } from '../prayers/findPrayerBookmarks';
import { findReturns } from '../returns/findReturns';
import { findDailyTotals } from '../revenue/findDailyTotals';
import { findStampEvents } from '../rewards/findStampEvents';
import { findSales } from '../sales/findSales';
import { getShop } from '../shops/findShop';
import { findSignatureRequests } from '../signatures/findSignatureRequests';
import { findStockLevels } from '../stock/findStockLevels';
import { findOutsideRevenues } from '../tax/outsideRevenues';
import { findTicketMessages, findTickets } from '../support/findTickets';
import { findShopVouchers } from '../vouchers/shopVouchers';
import type { ChangedRecords, Collection } from './schemas';

type RecordLoader<Name extends Collection> = (
  database: Queryable,
  shopId: string,
  ids: string[],
) => Promise<ChangedRecords[Name]>;

export const recordLoaders: { [Name in Collection]: RecordLoader<Name> } = {
  shops: async (database, shopId) => [await getShop(database, shopId)],
  tickets: findTickets,
  ticketMessages: findTicketMessages,
  displayApplications: findDisplayApplications,
  calendarEvents: findCalendarEvents,
  fortuneDraws: findFortuneDraws,
  prayerBookmarks: findPrayerBookmarks,
  items: findItems,
  stockLevels: findStockLevels,
  sales: findSales,
  saleReturns: findReturns,
  customers: findCustomers,
  debtEntries: findDebtEntries,
  signatureRequests: findSignatureRequests,
  outsideRevenues: findOutsideRevenues,
  dailyTotals: findDailyTotals,
  shopVouchers: findShopVouchers,
  stampEvents: findStampEvents,
  purchaseOrders: findOrders,
  productLinks: findProductLinks,
};
