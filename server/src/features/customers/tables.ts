import { debtKinds, payMethods } from '@tiemloc/domain';
import { boolean, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

export const customers = pgTable(
  'customers',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    name: text('name').notNull(),
    /** E.164. */
    phone: text('phone'),
  },
  table => [primaryKey({ columns: [table.shopId, table.id] })],
);

/** A customer's debt is the sum of the entries that are not voided. Only `voided` ever changes. */
export const debtEntries = pgTable(
  'debt_entries',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    /** Not a reference: a sale is valid even when its customer has not been uploaded. */
    customerId: uuid('customer_id').notNull(),
    kind: text('kind', { enum: debtKinds }).notNull(),
    /** Positive when the debt grows, negative when it falls. */
    amountVnd: safeInteger('amount_vnd').notNull(),
    payMethod: text('pay_method', { enum: payMethods }),
    saleId: uuid('sale_id'),
    note: text('note'),
    voided: boolean('voided').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.id] })],
);
