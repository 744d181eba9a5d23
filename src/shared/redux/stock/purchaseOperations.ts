import {
  calculateAverageCost,
  calculateCostAfterReversal,
  calculatePurchaseTotals,
  convertPurchaseToGoods,
  findPurchaseError,
} from '@tiemloc/domain';
import type { Purchase, PurchaseInput } from '../../api/generated';
import { RuleError } from '../../RuleError';
import { recordOperation } from '../../sync/recordOperation';
import type { AppThunk } from '../AppThunk';
import { createStockPatch } from '../items/createStockPatch';
import { selectStockLevel } from '../items/itemSelectors';
import { createTotalsPatch } from '../sales/createTotalsPatch';

export function recordPurchase(fields: Omit<PurchaseInput, 'createdAt'>, itemName: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies }) => {
    const errorCode = findPurchaseError(fields);
    if (errorCode) {
      throw new RuleError(errorCode, `qty ${fields.qty} × factor ${fields.factor} for amountVnd ${fields.amountVnd}`);
    }
    const purchaseInput = { ...fields, createdAt: dependencies.clock.now().toISOString() };
    const goods = convertPurchaseToGoods(fields);
    const costVnd = calculateAverageCost(selectStockLevel(getState(), fields.itemId), goods);
    const { date, totalsDelta } = calculatePurchaseTotals(purchaseInput, 'purchase');
    await dispatch(
      recordOperation({
        request: { endpoint: 'recordPurchase', args: { purchaseInput } },
        patches: [
          createStockPatch(fields.itemId, { stockThousandths: goods.stockThousandths }, { costVnd }),
          createTotalsPatch(date, totalsDelta),
        ],
        label: itemName,
      }),
    );
  };
}

export function voidPurchase(purchase: Purchase, itemName: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { dependencies }) => {
    const { id, itemId } = purchase;
    const purchaseVoid = { voidedAt: dependencies.clock.now().toISOString() };
    const stockThousandths = -convertPurchaseToGoods(purchase).stockThousandths;
    const costVnd = calculateCostAfterReversal(selectStockLevel(getState(), itemId), {
      ...purchase,
      ...convertPurchaseToGoods(purchase),
    });
    const { date, totalsDelta } = calculatePurchaseTotals(purchase, 'void');
    return dispatch(
      recordOperation({
        request: { endpoint: 'voidPurchase', args: { id, purchaseVoid } },
        patches: [createStockPatch(itemId, { stockThousandths }, { costVnd }), createTotalsPatch(date, totalsDelta)],
        label: itemName,
      }),
    );
  };
}
