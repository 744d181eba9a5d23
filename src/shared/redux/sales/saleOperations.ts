import { calculateSaleEffects, findVoidAfterReturnViolation, findVoidViolation } from '@tiemloc/domain';
import type { Sale } from '../../api/generated';
import { RuleError } from '../../RuleError';
import type { Operation } from '../../sync/OutboxEntry';
import { recordOperation } from '../../sync/recordOperation';
import type { RecordPatch } from '../../sync/records';
import { selectRecord } from '../../sync/syncSelectors';
import type { AppThunk } from '../AppThunk';
import { createSaleDebtPatches } from '../customers/createDebtPatch';
import { createStockPatch } from '../items/createStockPatch';
import { selectSaleReturns } from '../returns/returnSelectors';
import { createTotalsPatch } from './createTotalsPatch';
import { getSaleNumber } from './getSaleNumber';

function createEffectPatches(sale: Sale, event: 'sale' | 'void'): RecordPatch[] {
  const { date, totalsDelta, stockDeltas } = calculateSaleEffects(sale, event);
  return [
    createTotalsPatch(date, totalsDelta),
    ...createSaleDebtPatches(sale, event),
    ...stockDeltas.map(({ itemId, ...delta }) => createStockPatch(itemId, delta)),
  ];
}

export function createSaleOperation(sale: Sale): Operation {
  const { shopId, totalVnd, vatVnd, status, voidReason, invoiceId, invoiceStatus, ...fields } = sale;
  const saleInput = { ...fields, hasInvoiceDraft: invoiceStatus === 'draft' };
  return {
    request: { endpoint: 'syncSales', args: { saleBatch: { sales: [saleInput] } } },
    patches: [{ collection: 'sales', id: sale.id, initial: sale }, ...createEffectPatches(sale, 'sale')],
    label: getSaleNumber(sale),
  };
}

/** Does nothing for a sale that is already voided. */
export function voidSale(id: string, reason: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const sale = selectRecord(getState(), 'sales', id);
    if (sale?.status !== 'completed') {
      return;
    }
    const violation = findVoidViolation(sale) ?? findVoidAfterReturnViolation(selectSaleReturns(getState(), id));
    if (violation) {
      throw new RuleError(violation.code, violation.message);
    }
    await dispatch(
      recordOperation({
        request: { endpoint: 'voidSale', args: { id, voidRequest: { reason } } },
        patches: [
          { collection: 'sales', id, initial: sale, set: { status: 'voided', voidReason: reason } },
          ...createEffectPatches(sale, 'void'),
        ],
        label: getSaleNumber(sale),
      }),
    );
  };
}
