import { findVoidAfterReturnViolation, findVoidViolation } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { listSaleReturns } from '../returns/findReturns';
import { applySaleEffects } from './applySaleEffects';
import { getSale } from './findSales';
import type { Sale } from './schemas';
import { sales } from './tables';

/** Restores stock and reverses revenue once. Voiding a voided sale returns it unchanged. */
export function voidSale({ database, clock }: Dependencies, shopId: string, id: string, reason: string): Promise<Sale> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    const sale = await getSale(transaction, shopId, id);
    if (sale.status === 'voided') {
      return sale;
    }
    const violation =
      findVoidViolation(sale) ?? findVoidAfterReturnViolation(await listSaleReturns(transaction, shopId, id));
    if (violation) {
      throw new ApiError(409, violation.code, violation.message);
    }
    const voidedFields = { status: 'voided', voidReason: reason } as const;
    await transaction
      .update(sales)
      .set(voidedFields)
      .where(and(eq(sales.shopId, shopId), eq(sales.id, id)));
    await applySaleEffects(shopTransaction, 'void', [{ sale, occurredAt: clock.now().toISOString() }]);
    return { ...sale, ...voidedFields };
  });
}
