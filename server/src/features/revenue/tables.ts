import { date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

/** Running totals for each business date, updated in the transaction of the record that they sum. */
export const dailyTotals = pgTable(
  'daily_totals',
  {
    shopId: shopIdColumn(),
    date: date('date').notNull(),
    saleCount: integer('sale_count').notNull(),
    salesVnd: safeInteger('sales_vnd').notNull(),
    vatVnd: safeInteger('vat_vnd').notNull(),
    cashVnd: safeInteger('cash_vnd').notNull(),
    transferVnd: safeInteger('transfer_vnd').notNull(),
    creditVnd: safeInteger('credit_vnd').notNull(),
    purchasesVnd: safeInteger('purchases_vnd').notNull(),
    repaymentCashVnd: safeInteger('repayment_cash_vnd').notNull(),
    repaymentTransferVnd: safeInteger('repayment_transfer_vnd').notNull(),
    refundCashVnd: safeInteger('refund_cash_vnd').notNull(),
    refundTransferVnd: safeInteger('refund_transfer_vnd').notNull(),
    refundCreditVnd: safeInteger('refund_credit_vnd').notNull(),
    costedSalesVnd: safeInteger('costed_sales_vnd').notNull(),
    costOfGoodsVnd: safeInteger('cost_of_goods_vnd').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.date] })],
);
