import { activityGroups, taxRegimes } from '@tiemloc/domain';
import { boolean, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { users } from '../auth/tables';
import type { BankAccount } from './schemas';

export const shops = pgTable('shops', {
  id: uuid('id').primaryKey().defaultRandom(),
  ownerId: uuid('owner_id')
    .notNull()
    .unique()
    .references(() => users.id, { onDelete: 'cascade' }),
  name: text('name').notNull(),
  taxCode: text('tax_code'),
  province: text('province').notNull(),
  address: text('address').notNull(),
  bankAccount: jsonb('bank_account').$type<BankAccount>(),
  taxRegime: text('tax_regime', { enum: taxRegimes }).notNull().default('household'),
  activityGroup: text('activity_group', { enum: activityGroups }).notNull().default('goods'),
  autoIssuesInvoices: boolean('auto_issues_invoices').notNull().default(false),
  lifetimeStamps: integer('lifetime_stamps').notNull().default(0),
  /** The last change-feed cursor assigned. It is incremented only under this row's lock. */
  changeCursor: safeInteger('change_cursor').notNull().default(0),
  createdAt: instant('created_at').notNull(),
});

/** The first column of every shop-owned table and of its keys. Deleting a shop deletes its rows. */
export const shopIdColumn = () =>
  uuid('shop_id')
    .notNull()
    .references(() => shops.id, { onDelete: 'cascade' });
