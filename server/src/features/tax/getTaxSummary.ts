import { calculateTaxSummary, getYear, type TaxPeriod, type TaxSummary } from '@tiemloc/domain';
import type { Dependencies } from '../../dependencies';
import { loadTaxContext } from './loadTaxContext';

export async function getTaxSummary(
  { database, clock }: Dependencies,
  shopId: string,
  period: TaxPeriod,
): Promise<TaxSummary> {
  return calculateTaxSummary(await loadTaxContext(database, shopId, getYear(period), clock.now()), period);
}
