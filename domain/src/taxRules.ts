import type { BusinessDate } from './businessDate';
import type { ActivityGroup } from './taxProfile';

export const taxServiceTypes = ['declaration', 'finalization'] as const;
export type TaxServiceType = (typeof taxServiceTypes)[number];

export const TAX_REQUEST_NOTE_LENGTH = 500;

export const bookFormats = ['xlsx', 'pdf'] as const;
export type BookFormat = (typeof bookFormats)[number];

export const filingKinds = [
  'revenueNotice',
  'householdReturn',
  'householdFinalization',
  'companyReturn',
  'companyFinalization',
] as const;
export type FilingKind = (typeof filingKinds)[number];

export interface FilingRule {
  form: string;
  /** The form is due on the last day of the month that is this many months after its period. */
  dueMonthCount: number;
}

/** In hundredths of a percent of revenue. PIT is personal income tax. */
export interface HouseholdRates {
  vatBasisPoints: number;
  pitBasisPoints: number;
}

export interface TaxYearRules {
  /** Always 1 January. The rules apply until those with the next later date. */
  effectiveFrom: BusinessDate;
  /** A household owes no tax on annual revenue up to and including this amount. */
  exemptThresholdVnd: number;
  /** A household whose previous year exceeded this amount pays PIT on profit. */
  revenueMethodCeilingVnd: number;
  profitPitPercent: number;
  rates: Record<ActivityGroup, HouseholdRates>;
  pitReduction: { percent: number; maxRevenueVnd: number } | null;
  filings: Record<FilingKind, FilingRule>;
  legalReferences: string[];
}

export interface TaxServicePackage {
  type: TaxServiceType;
  priceVnd: number;
}

/** Published by the server and cached on the phone. */
export interface TaxRules {
  /** Oldest first. */
  years: TaxYearRules[];
  /** Public holidays and their days in lieu that can postpone a deadline. */
  nonWorkingDates: BusinessDate[];
  packages: TaxServicePackage[];
}

/** Returns undefined for a year before the first rules. */
export function findYearRules(rules: TaxRules, year: number): TaxYearRules | undefined {
  return rules.years.filter(yearRules => yearRules.effectiveFrom <= `${year}-01-01`).pop();
}
