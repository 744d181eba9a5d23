import { formatVnd } from '@tiemloc/domain';
import type { Shop } from '../../api/generated';
import { getSaleNumber } from '../../redux/sales/getSaleNumber';
import { createSaleOperation } from '../../redux/sales/saleOperations';
import type { OutboxRequest } from '../OutboxEntry';
import type { Collection, RecordOf } from '../records';

export interface RecoveryRule<Value> {
  getLabel: (value: Value) => string;
  /** Returns null for a record that the server derives from another. */
  createInsertRequest: (value: Value, shop: Shop) => OutboxRequest | null;
  /** Returns null unless the record is voided or deleted. Both are final, so the copy that has them is the newer one. */
  createRemovalRequest?: (value: Value) => OutboxRequest | null;
}

/** The collections that a device can upload again from its copies. Each depends only on those above it. */
export const recoveryRules: { [Name in Collection]?: RecoveryRule<RecordOf<Name>> } = {
  items: {
    getLabel: item => item.name,
    createInsertRequest: ({ id, needsPrice, deleted, ...itemInput }) =>
      needsPrice ? null : { endpoint: 'saveItem', args: { id, itemInput } },
    createRemovalRequest: ({ id, deleted }) => (deleted ? { endpoint: 'deleteItem', args: { id } } : null),
  },
  customers: {
    getLabel: customer => customer.name,
    createInsertRequest: ({ id, ...customerInput }) => ({ endpoint: 'saveCustomer', args: { id, customerInput } }),
  },
  sales: {
    getLabel: getSaleNumber,
    // The tax authority may already hold the sale's invoice, so the owner decides whether to issue one.
    createInsertRequest: (sale, shop) =>
      createSaleOperation({ ...sale, invoiceStatus: sale.invoiceStatus || shop.autoIssuesInvoices ? 'draft' : null })
        .request,
    createRemovalRequest: ({ id, voidReason: reason }) =>
      reason === null ? null : { endpoint: 'voidSale', args: { id, voidRequest: { reason } } },
  },
  saleReturns: {
    getLabel: ({ saleId, receiptNumber }) => getSaleNumber({ id: saleId, receiptNumber }),
    createInsertRequest: ({ id, saleId, lines, restocks, creditVnd, payMethod, createdAt }) => {
      const quantities = lines.map(({ lineIndex, qty }) => ({ lineIndex, qty }));
      const returnInput = { id, lines: quantities, restocks, creditVnd, payMethod, createdAt };
      return { endpoint: 'recordReturn', args: { id: saleId, returnInput } };
    },
  },
  debtEntries: {
    getLabel: entry => formatVnd(Math.abs(entry.amountVnd)),
    createInsertRequest: ({ id, customerId, kind, amountVnd, payMethod, note, createdAt }) => {
      if (kind !== 'opening' && kind !== 'repayment') {
        return null;
      }
      const payment = { amountVnd: Math.abs(amountVnd), payMethod: payMethod ?? undefined };
      const debtEntryInput = { id, customerId, kind, note, createdAt, ...payment };
      return { endpoint: 'recordDebtEntry', args: { debtEntryInput } };
    },
    createRemovalRequest: ({ id, saleId, voided }) =>
      voided && saleId === null ? { endpoint: 'voidDebtEntry', args: { id } } : null,
  },
  outsideRevenues: {
    getLabel: ({ revenueVnd }) => formatVnd(revenueVnd),
    createInsertRequest: ({ id: quarter, revenueVnd }) => ({
      endpoint: 'saveOutsideRevenue',
      args: { quarter, outsideRevenueInput: { revenueVnd } },
    }),
  },
  calendarEvents: {
    getLabel: event => event.title,
    createInsertRequest: ({ id, deleted, ...calendarEventInput }) => ({
      endpoint: 'saveCalendarEvent',
      args: { id, calendarEventInput },
    }),
    createRemovalRequest: ({ id, deleted }) => (deleted ? { endpoint: 'deleteCalendarEvent', args: { id } } : null),
  },
};
