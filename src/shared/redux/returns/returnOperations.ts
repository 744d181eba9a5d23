import { calculateReturnEffects, createSaleReturn, findReturnViolation, type ReturnInput } from '@tiemloc/domain';
import { v4 as createUuid } from 'uuid';
import { api, type Sale } from '../../api/generated';
import { RuleError } from '../../RuleError';
import { recordOperation } from '../../sync/recordOperation';
import { synchronize } from '../../sync/synchronize';
import type { AppThunk } from '../AppThunk';
import { createDebtPatch } from '../customers/createDebtPatch';
import { createStockPatch } from '../items/createStockPatch';
import { createTotalsPatch } from '../sales/createTotalsPatch';
import { getSaleNumber } from '../sales/getSaleNumber';
import { selectSaleReturns } from './returnSelectors';

/** Checks the cap against the returns that this device knows. The server checks it against all. */
export function recordReturn(sale: Sale, fields: Omit<ReturnInput, 'id' | 'createdAt'>): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies }) => {
    const earlierReturns = selectSaleReturns(getState(), sale.id);
    const violation = findReturnViolation(sale, earlierReturns, fields.lines);
    if (violation) {
      throw new RuleError(violation.code, violation.message);
    }
    const returnInput = { ...fields, id: createUuid(), createdAt: dependencies.clock.now().toISOString() };
    const saleReturn = createSaleReturn(sale, earlierReturns, returnInput);
    const { date, totalsDelta, stockDeltas, debtEntry } = calculateReturnEffects(saleReturn);
    await dispatch(
      recordOperation({
        request: { endpoint: 'recordReturn', args: { id: sale.id, returnInput } },
        patches: [
          { collection: 'saleReturns', id: saleReturn.id, initial: saleReturn },
          createTotalsPatch(date, totalsDelta),
          ...stockDeltas.map(({ itemId, ...delta }) => createStockPatch(itemId, delta)),
          ...(debtEntry ? [createDebtPatch(debtEntry)] : []),
        ],
        label: getSaleNumber(sale),
      }),
    );
  };
}

/** Needs a connection, like every invoice action. */
export function retryReturnAdjustments(saleId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(api.endpoints.retryReturnAdjustments.initiate({ id: saleId }, { track: false })).unwrap();
    await dispatch(synchronize());
  };
}
