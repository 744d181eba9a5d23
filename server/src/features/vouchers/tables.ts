import { discountTypes, shopVoucherStatuses, tiers } from '@tiemloc/domain';
import { boolean, date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

/** Only usesLeft and isListed change after creation, because devices keep copies of the terms. */
export const vouchers = pgTable(
  'vouchers',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    code: text('code').notNull().unique(),
    title: text('title').notNull(),
    discountType: text('discount_type', { enum: discountTypes }).notNull(),
    value: safeInteger('value').notNull(),
    minOrderVnd: safeInteger('min_order_vnd').notNull(),
    maxDiscountVnd: safeInteger('max_discount_vnd'),
    minTier: text('min_tier', { enum: tiers }).notNull(),
    validFrom: date('valid_from').notNull(),
    validTo: date('valid_to').notNull(),
    /** Claims that remain. */
    usesLeft: integer('uses_left').notNull(),
    /** False for a voucher that a shop gets only by typing its code. */
    isListed: boolean('is_listed').notNull(),
  },
  table => [index('vouchers_valid_to_index').on(table.validTo)],
);

export const shopVouchers = pgTable(
  'shop_vouchers',
  {
    shopId: shopIdColumn(),
    voucherId: uuid('voucher_id')
      .notNull()
      .references(() => vouchers.id),
    status: text('status', { enum: shopVoucherStatuses }).notNull(),
    claimedAt: instant('claimed_at').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.voucherId] })],
);
