import { countDaysBetween, getYear, type BusinessDate } from './businessDate';
import { scaleRoundHalfUp } from './money';
import { findQuarterNumber, getPeriodRange, listQuarters, type TaxPeriod } from './taxPeriod';
import type { ActivityGroup, TaxRegime } from './taxProfile';
import { sumPeriodRevenue, type TotalsByQuarter } from './taxRevenue';
import { findYearRules, type TaxRules, type TaxYearRules } from './taxRules';

const BASIS_POINTS_PER_UNIT = 10_000;
const THRESHOLD_WARNING_PERCENT = 80;

export interface TaxContext {
  rules: TaxRules;
  shop: { taxRegime: TaxRegime; activityGroup: ActivityGroup };
  totalsByQuarter: TotalsByQuarter;
  today: BusinessDate;
}

export interface PitEstimate {
  /** Revenue above the exempt threshold. */
  baseVnd: number;
  beforeReductionVnd: number;
  reductionVnd: number;
  payableVnd: number;
}

export interface TaxEstimate {
  isExempt: boolean;
  vatBaseVnd: number;
  vatVnd: number;
  /** VAT on the period's revenue from before the first quarterly return. The law does not state whether it is due. */
  possibleVatVnd: number;
  /** Null when PIT is assessed on profit, which revenue does not determine. */
  pit: PitEstimate | null;
  /** VAT plus the PIT payable. It excludes possibleVatVnd. */
  totalVnd: number;
}

/** The revenue of a year from 1 January through a quarter. Quarter 0 gives 0. */
function sumRevenueThrough(totalsByQuarter: TotalsByQuarter, year: number, quarterNumber: number): number {
  const quarters = listQuarters(year).slice(0, quarterNumber);
  return quarters.reduce((sumVnd, quarter) => sumVnd + sumPeriodRevenue(totalsByQuarter, quarter).revenueVnd, 0);
}

/** Returns the number of the first quarter that needs a return, or null while the year is exempt. */
export function findFirstFilingQuarter(
  { totalsByQuarter, today }: TaxContext,
  { exemptThresholdVnd }: TaxYearRules,
  year: number,
): number | null {
  const exceedsThreshold = sumRevenueThrough(totalsByQuarter, year, 4) > exemptThresholdVnd;
  if (sumRevenueThrough(totalsByQuarter, year - 1, 4) > exemptThresholdVnd) {
    // Such a shop files from quarter 1, and is exempt only once the year has ended below the threshold.
    return exceedsThreshold || year >= getYear(today) ? 1 : null;
  }
  const crossingQuarter = [1, 2, 3, 4].find(
    number => sumRevenueThrough(totalsByQuarter, year, number) > exemptThresholdVnd,
  );
  return exceedsThreshold ? (crossingQuarter ?? null) : null;
}

export function isTaxedOnProfit({ totalsByQuarter }: TaxContext, yearRules: TaxYearRules, year: number): boolean {
  return sumRevenueThrough(totalsByQuarter, year - 1, 4) > yearRules.revenueMethodCeilingVnd;
}

type AccruedTax = Record<'vatBaseVnd' | 'vatVnd' | 'possibleVatVnd' | 'pitBaseVnd' | 'pitVnd' | 'reductionVnd', number>;

/** Returns the tax accrued from 1 January through a quarter. */
function calculateAccruedTax(
  context: TaxContext,
  yearRules: TaxYearRules,
  year: number,
  quarterNumber: number,
): AccruedTax {
  const { vatBasisPoints, pitBasisPoints } = yearRules.rates[context.shop.activityGroup];
  const firstFilingQuarter = findFirstFilingQuarter(context, yearRules, year);
  const sumTaxedRevenue = (throughQuarter: number): number =>
    firstFilingQuarter === null ? 0 : Math.max(0, sumRevenueThrough(context.totalsByQuarter, year, throughQuarter));

  const revenueVnd = sumTaxedRevenue(quarterNumber);
  const earlierRevenueVnd = sumTaxedRevenue(Math.min(quarterNumber, (firstFilingQuarter ?? 1) - 1));
  const vatBaseVnd = Math.max(0, revenueVnd - earlierRevenueVnd);
  const pitBaseVnd = Math.max(0, revenueVnd - yearRules.exemptThresholdVnd);
  const pitVnd = scaleRoundHalfUp(pitBaseVnd, pitBasisPoints, BASIS_POINTS_PER_UNIT);
  const { pitReduction } = yearRules;
  const reductionPercent = pitReduction && sumTaxedRevenue(4) <= pitReduction.maxRevenueVnd ? pitReduction.percent : 0;
  return {
    vatBaseVnd,
    vatVnd: scaleRoundHalfUp(vatBaseVnd, vatBasisPoints, BASIS_POINTS_PER_UNIT),
    possibleVatVnd: scaleRoundHalfUp(earlierRevenueVnd, vatBasisPoints, BASIS_POINTS_PER_UNIT),
    pitBaseVnd,
    pitVnd,
    reductionVnd: scaleRoundHalfUp(pitVnd, reductionPercent, 100),
  };
}

/**
 * Estimates a household's tax for a quarter or a year. Returns null for a company and for a year without rules.
 * A period's tax is the difference of two accrued amounts, so the quarters sum to the year without a rounding gap.
 */
export function estimateHouseholdTax(context: TaxContext, period: TaxPeriod): TaxEstimate | null {
  const year = getYear(period);
  const yearRules = findYearRules(context.rules, year);
  if (!yearRules || context.shop.taxRegime !== 'household') {
    return null;
  }
  const quarterNumber = findQuarterNumber(period);
  const lastQuarter = quarterNumber ?? 4;
  const start = calculateAccruedTax(context, yearRules, year, (quarterNumber ?? 1) - 1);
  const end = calculateAccruedTax(context, yearRules, year, lastQuarter);
  const getIncrease = (field: keyof AccruedTax): number => end[field] - start[field];

  const firstFilingQuarter = findFirstFilingQuarter(context, yearRules, year);
  const isExempt = firstFilingQuarter === null || lastQuarter < firstFilingQuarter;
  const pitOnRevenue: PitEstimate = {
    baseVnd: getIncrease('pitBaseVnd'),
    beforeReductionVnd: getIncrease('pitVnd'),
    reductionVnd: getIncrease('reductionVnd'),
    payableVnd: getIncrease('pitVnd') - getIncrease('reductionVnd'),
  };
  const pit = !isExempt && isTaxedOnProfit(context, yearRules, year) ? null : pitOnRevenue;
  return {
    isExempt,
    vatBaseVnd: getIncrease('vatBaseVnd'),
    vatVnd: getIncrease('vatVnd'),
    possibleVatVnd: getIncrease('possibleVatVnd'),
    pit,
    totalVnd: getIncrease('vatVnd') + (pit?.payableVnd ?? 0),
  };
}

export type ThresholdStatus = 'below' | 'near' | 'above';

export function getThresholdStatus(revenueVnd: number, thresholdVnd: number): ThresholdStatus {
  if (revenueVnd > thresholdVnd) {
    return 'above';
  }
  return revenueVnd * 100 >= thresholdVnd * THRESHOLD_WARNING_PERCENT ? 'near' : 'below';
}

/** Extends the daily average since 1 January to the whole year. */
export function projectAnnualRevenue(yearToDateVnd: number, today: BusinessDate): number {
  const { from, to } = getPeriodRange(String(getYear(today)));
  const elapsedDayCount = countDaysBetween(from, today) + 1;
  return scaleRoundHalfUp(Math.max(0, yearToDateVnd), countDaysBetween(from, to) + 1, elapsedDayCount);
}
