import { isOrderOpen, orderPayMethods, orderStatuses } from '@tiemloc/domain';
import { sql } from 'drizzle-orm';
import { bigint, index, jsonb, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';
import type { OrderLine, OrderStatusChange } from './schemas';

const closedStatuses = orderStatuses.filter(status => !isOrderOpen(status));

/** A list of the open statuses would make PostgreSQL read the index of all shops' open orders. */
export const hasOpenStatus = sql`status not in ${closedStatuses}`.inlineParams();

export const purchaseOrders = pgTable(
  'purchase_orders',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    /** Counts across all shops, so that an owner, an agent and a supplier can name the order on the phone. */
    number: bigint('number', { mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Shared by the orders of one checkout. */
    idempotencyKey: text('idempotency_key'),
    supplierId: uuid('supplier_id').notNull(),
    supplierName: text('supplier_name').notNull(),
    lines: jsonb('lines').$type<OrderLine[]>().notNull(),
    subtotalVnd: safeInteger('subtotal_vnd').notNull(),
    discountVnd: safeInteger('discount_vnd').notNull(),
    totalVnd: safeInteger('total_vnd').notNull(),
    voucherId: uuid('voucher_id'),
    payMethod: text('pay_method', { enum: orderPayMethods }).notNull(),
    status: text('status', { enum: orderStatuses }).notNull(),
    statusHistory: jsonb('status_history').$type<OrderStatusChange[]>().notNull(),
    /** Set when operations cancelled the order. */
    cancelReason: text('cancel_reason'),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.id] }),
    index('purchase_orders_idempotency_index')
      .on(table.shopId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index('purchase_orders_id_index').on(table.id),
    index('purchase_orders_number_index').on(table.number),
    index('purchase_orders_shop_index').on(table.shopId, table.number),
    index('purchase_orders_open_index').on(table.shopId).where(hasOpenStatus),
    index('purchase_orders_status_index').on(table.status, table.number),
  ],
);

/** The shop item that takes a catalog product into stock. */
export const productLinks = pgTable(
  'product_links',
  {
    shopId: shopIdColumn(),
    productId: uuid('product_id').notNull(),
    itemId: uuid('item_id').notNull(),
    /** The item's base units in one base unit of the product. */
    factor: numeric('factor', { mode: 'number' }).notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.productId] })],
);
