import { payMethods, type ReturnLine } from '@tiemloc/domain';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

export const saleReturns = pgTable(
  'sale_returns',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    saleId: uuid('sale_id').notNull(),
    /** Copied from the sale, like the lines' names, because devices keep returns longer than sales. */
    receiptNumber: text('receipt_number'),
    customerId: uuid('customer_id'),
    lines: jsonb('lines').$type<ReturnLine[]>().notNull(),
    restocks: boolean('restocks').notNull(),
    totalVnd: safeInteger('total_vnd').notNull(),
    /** The part of the refund that was deducted from the customer's debt. payMethod describes the rest. */
    creditVnd: safeInteger('credit_vnd').notNull(),
    payMethod: text('pay_method', { enum: payMethods }).notNull(),
    /** The latest adjustment invoice for this return. */
    adjustmentId: uuid('adjustment_id'),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.id] }),
    index('sale_returns_sale_index').on(table.shopId, table.saleId),
  ],
);
