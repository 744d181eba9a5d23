import {
  calculateReturnEffects,
  createSaleReturn,
  findReturnViolation,
  type ReturnInput,
  type SaleReturn,
} from '@tiemloc/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction, type ShopTransaction } from '../changes/runShopTransaction';
import { writeDebtEntries } from '../customers/writeDebtEntries';
import { addDailyTotals } from '../revenue/addDailyTotals';
import { getSale } from '../sales/findSales';
import { applyStockMovements } from '../stock/applyStockMovements';
import { findReturns, listSaleReturns } from './findReturns';
import { updateReturnAdjustments } from './returnAdjustments';
import type { SaleReturnRecord } from './schemas';
import { saleReturns } from './tables';

function isReplayOf(storedReturn: SaleReturn, saleId: string, input: ReturnInput): boolean {
  const storedQuantities = storedReturn.lines.map(({ lineIndex, qty }) => ({ lineIndex, qty }));
  return storedReturn.saleId === saleId && isDeepStrictEqual(storedQuantities, input.lines);
}

async function insertReturn(shopTransaction: ShopTransaction, saleReturn: SaleReturn): Promise<void> {
  const { transaction, shopId } = shopTransaction;
  const { id, createdAt } = saleReturn;
  const effects = calculateReturnEffects(saleReturn);
  await transaction.insert(saleReturns).values({ ...saleReturn, shopId, createdAt: new Date(createdAt) });
  await applyStockMovements(
    shopTransaction,
    effects.stockDeltas.map(delta => ({ ...delta, sourceId: id, kind: 'return', createdAt })),
  );
  await addDailyTotals(shopTransaction, [effects]);
  await writeDebtEntries(shopTransaction, effects.debtEntry ? [effects.debtEntry] : []);
}

/** The shop's lock makes the cap hold across devices. The refund is calculated here, from the stored sale. */
export function recordReturn(
  { database, clock }: Dependencies,
  shopId: string,
  saleId: string,
  input: ReturnInput,
): Promise<SaleReturnRecord[]> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    const sale = await getSale(transaction, shopId, saleId);
    const earlierReturns = await listSaleReturns(transaction, shopId, saleId);
    const [storedReturn] = await findReturns(transaction, shopId, [input.id]);
    if (storedReturn) {
      if (!isReplayOf(storedReturn, saleId, input)) {
        throw new ApiError(409, 'return_conflict', `Return ${input.id} is already stored with different lines`);
      }
      return earlierReturns;
    }
    const violation = findReturnViolation(sale, earlierReturns, input.lines);
    if (violation) {
      throw new ApiError(violation.code === 'return_lines_invalid' ? 400 : 409, violation.code, violation.message);
    }
    await insertReturn(shopTransaction, createSaleReturn(sale, earlierReturns, input));
    await updateReturnAdjustments(shopTransaction, saleId, clock.now());
    return listSaleReturns(transaction, shopId, saleId);
  });
}
