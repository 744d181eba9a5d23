import { estimateHouseholdTax, type TaxContext, type TaxEstimate } from './householdTax';
import type { TaxPeriod } from './taxPeriod';
import { sumPeriodRevenue, type PeriodRevenue } from './taxRevenue';

export interface TaxSummary extends PeriodRevenue {
  period: TaxPeriod;
  /** Null for a company and for a year without rules. */
  estimate: TaxEstimate | null;
}

/** The figures that Tax help, the revenue books and service requests show for a period. */
export function calculateTaxSummary(context: TaxContext, period: TaxPeriod): TaxSummary {
  return {
    period,
    ...sumPeriodRevenue(context.totalsByQuarter, period),
    estimate: estimateHouseholdTax(context, period),
  };
}

/** Formats hundredths of a percent with a decimal comma: 50 → "0,5%". */
export function formatBasisPoints(basisPoints: number): string {
  return `${String(basisPoints / 100).replace('.', ',')}%`;
}

export type BookForm = 'S1a-HKD' | 'S2a-HKD';

export function getBookForm({ isExempt }: TaxEstimate): BookForm {
  return isExempt ? 'S1a-HKD' : 'S2a-HKD';
}
