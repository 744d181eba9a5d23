import { invoiceStatuses, payMethods } from '@tiemloc/domain';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';
import type { SaleLine } from './schemas';

export const sales = pgTable(
  'sales',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    receiptNumber: text('receipt_number'),
    /** Snapshots taken at the counter. They never change. */
    lines: jsonb('lines').$type<SaleLine[]>().notNull(),
    discountVnd: safeInteger('discount_vnd').notNull(),
    totalVnd: safeInteger('total_vnd').notNull(),
    vatVnd: safeInteger('vat_vnd').notNull(),
    /** The part of the total that the customer owes. payMethod describes the rest. */
    creditVnd: safeInteger('credit_vnd').notNull(),
    customerId: uuid('customer_id'),
    payMethod: text('pay_method', { enum: payMethods }).notNull(),
    source: text('source', { enum: ['manual', 'voice'] }).notNull(),
    status: text('status', { enum: ['completed', 'voided'] }).notNull(),
    voidReason: text('void_reason'),
    /** The sale's latest invoice. */
    invoiceId: uuid('invoice_id'),
    invoiceStatus: text('invoice_status', { enum: invoiceStatuses }),
    /** The device's clock at the counter, not the time of the upload. */
    createdAt: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.id] }),
    index('sales_created_at_index').on(table.shopId, table.createdAt),
    index('sales_voided_index')
      .on(table.shopId, table.createdAt)
      .where(sql`status = 'voided'`),
  ],
);

export type SaleRow = typeof sales.$inferSelect;
