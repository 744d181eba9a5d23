import { z } from '@hono/zod-openapi';
import { calendarEventSchema } from '../calendar/schemas';
import { customerSchema, debtEntrySchema } from '../customers/schemas';
import { displayApplicationSchema } from '../displayPartner/schemas';
import { fortuneDrawSchema } from '../fortune/schemas';
import { itemSchema } from '../items/schemas';
import { productLinkSchema, purchaseOrderSchema } from '../orders/schemas';
import { prayerBookmarkSchema } from '../prayers/schemas';
import { saleReturnSchema } from '../returns/schemas';
import { dailyTotalsSchema } from '../revenue/schemas';
import { stampEventSchema } from '../rewards/schemas';
import { saleSchema } from '../sales/schemas';
import { shopSchema } from '../shops/schemas';
import { signatureRequestSchema } from '../signatures/schemas';
import { stockLevelSchema } from '../stock/schemas';
import { outsideRevenueSchema } from '../tax/schemas';
import { ticketMessageSchema, ticketSchema } from '../support/schemas';
import { shopVoucherSchema } from '../vouchers/schemas';

/** The collections that devices replicate. Every record has an `id`; deletion is a flag on the record. */
const recordsSchema = z
  .object({
    shops: z.array(shopSchema),
    tickets: z.array(ticketSchema),
    ticketMessages: z.array(ticketMessageSchema),
    displayApplications: z.array(displayApplicationSchema),
    calendarEvents: z.array(calendarEventSchema),
    fortuneDraws: z.array(fortuneDrawSchema),
    prayerBookmarks: z.array(prayerBookmarkSchema),
    items: z.array(itemSchema),
    stockLevels: z.array(stockLevelSchema),
    sales: z.array(saleSchema),
    saleReturns: z.array(saleReturnSchema),
    customers: z.array(customerSchema),
    debtEntries: z.array(debtEntrySchema),
    signatureRequests: z.array(signatureRequestSchema),
    outsideRevenues: z.array(outsideRevenueSchema),
    dailyTotals: z.array(dailyTotalsSchema),
    shopVouchers: z.array(shopVoucherSchema),
    stampEvents: z.array(stampEventSchema),
    purchaseOrders: z.array(purchaseOrderSchema),
    productLinks: z.array(productLinkSchema),
  })
  .partial()
  .openapi('ChangedRecords');

const cursorSchema = z.coerce.number().int().min(0).default(0).openapi({ type: 'integer' });

export const changesQuerySchema = z.object({ cursor: cursorSchema, saleCursor: cursorSchema });

export const changePageSchema = z
  .object({
    records: recordsSchema,
    cursor: z.int(),
    saleCursor: z.int(),
    hasMore: z.boolean(),
    restoreId: z
      .string()
      .optional()
      .describe('Changes when the database is restored from a backup, which invalidates earlier cursors'),
  })
  .openapi('ChangePage');

export type ChangedRecords = z.infer<typeof recordsSchema>;
export type Collection = keyof ChangedRecords;
export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type ChangePage = z.infer<typeof changePageSchema>;
