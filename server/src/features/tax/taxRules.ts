import type { TaxRules, TaxYearRules } from '@tiemloc/domain';

const HOUSEHOLD_REFERENCES = [
  'Nghị định 68/2026, sửa đổi bởi Nghị định 141/2026',
  'Luật 48/2024, Điều 12',
  'Luật 109/2025, Điều 7',
];
const PIT_REDUCTION_REFERENCE = 'Nghị quyết 43/2026';

const standardRules: Omit<TaxYearRules, 'effectiveFrom'> = {
  exemptThresholdVnd: 1_000_000_000,
  revenueMethodCeilingVnd: 3_000_000_000,
  profitPitPercent: 17,
  rates: {
    goods: { vatBasisPoints: 100, pitBasisPoints: 50 },
    production: { vatBasisPoints: 300, pitBasisPoints: 150 },
    services: { vatBasisPoints: 500, pitBasisPoints: 200 },
    other: { vatBasisPoints: 200, pitBasisPoints: 100 },
  },
  pitReduction: null,
  filings: {
    revenueNotice: { form: '01/TKN-CNKD', dueMonthCount: 1 },
    householdReturn: { form: '01/CNKD', dueMonthCount: 1 },
    householdFinalization: { form: '02/CNKD-TNCN-QTT', dueMonthCount: 3 },
    companyReturn: { form: '01/GTGT', dueMonthCount: 1 },
    companyFinalization: { form: '03/TNDN', dueMonthCount: 3 },
  },
  legalReferences: HOUSEHOLD_REFERENCES,
};

const reducedPitRules: typeof standardRules = {
  ...standardRules,
  pitReduction: { percent: 30, maxRevenueVnd: 10_000_000_000 },
  legalReferences: [...HOUSEHOLD_REFERENCES, PIT_REDUCTION_REFERENCE],
};

/** docs/tax.md lists the entries that an accountant has yet to confirm. */
export const taxRules: TaxRules = {
  years: [
    {
      ...reducedPitRules,
      effectiveFrom: '2026-01-01',
      // VAT rates were reduced by one fifth through 2026-12-31.
      rates: {
        goods: { vatBasisPoints: 80, pitBasisPoints: 50 },
        production: { vatBasisPoints: 240, pitBasisPoints: 150 },
        services: { vatBasisPoints: 400, pitBasisPoints: 200 },
        other: { vatBasisPoints: 160, pitBasisPoints: 100 },
      },
    },
    { ...reducedPitRules, effectiveFrom: '2027-01-01' },
    { ...standardRules, effectiveFrom: '2028-01-01' },
  ],
  // A missing date makes the app show a deadline too early, never too late.
  nonWorkingDates: ['2026-04-30', '2026-05-01', '2027-04-30', '2027-05-03', '2028-05-01', '2028-05-02'],
  packages: [
    { type: 'declaration', priceVnd: 299_000 },
    { type: 'finalization', priceVnd: 899_000 },
  ],
};
