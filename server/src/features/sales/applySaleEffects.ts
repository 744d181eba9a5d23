import { calculateSaleEffects } from '@tiemloc/domain';
import type { ShopTransaction } from '../changes/runShopTransaction';
import { applySaleDebts } from '../customers/writeDebtEntries';
import { addDailyTotals } from '../revenue/addDailyTotals';
import { applyStockMovements } from '../stock/applyStockMovements';
import type { Sale } from './schemas';

/** Writes the stock movements and daily totals of new or voided sales, and publishes the sales. */
export async function applySaleEffects(
  shopTransaction: ShopTransaction,
  event: 'sale' | 'void',
  occurrences: { sale: Sale; occurredAt: string }[],
): Promise<void> {
  const effects = occurrences.map(({ sale, occurredAt }) => ({
    saleId: sale.id,
    occurredAt,
    ...calculateSaleEffects(sale, event),
  }));
  await applyStockMovements(
    shopTransaction,
    effects.flatMap(({ saleId, occurredAt, stockDeltas }) =>
      stockDeltas.map(delta => ({ sourceId: saleId, kind: event, createdAt: occurredAt, ...delta })),
    ),
  );
  await addDailyTotals(shopTransaction, effects);
  await applySaleDebts(shopTransaction, event, occurrences);
  shopTransaction.markChanged(
    'sales',
    effects.map(effect => effect.saleId),
  );
}
