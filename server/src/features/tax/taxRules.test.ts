import {
  estimateHouseholdTax,
  listQuarters,
  listUpcomingTaxDeadlines,
  sumTotalsByQuarter,
  type TaxContext,
} from '@tiemloc/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { taxRules } from './taxRules';

const household: TaxContext['shop'] = { taxRegime: 'household', activityGroup: 'goods' };
/** Above the threshold, so that the shop files from quarter 1 of the next year. */
const taxedYear2026 = { '2026-Q4': 1_500_000_000 };

function createContext(revenuesVnd: Record<string, number>, overrides: Partial<TaxContext> = {}): TaxContext {
  const outsideRevenues = Object.entries(revenuesVnd).map(([id, revenueVnd]) => ({ id, revenueVnd }));
  const totalsByQuarter = sumTotalsByQuarter({ dailyTotals: [], outsideRevenues });
  return { rules: taxRules, shop: household, totalsByQuarter, today: '2028-01-05', ...overrides };
}

describe('the estimate', () => {
  const evenQuarters = Object.fromEntries(listQuarters(2027).map(quarter => [quarter, 400_000_000]));

  test.each([
    [1_000_000_000, 0, 0, 0],
    [2_000_000_000, 20_000_000, 5_000_000, 3_500_000],
    [2_555_000_000, 25_550_000, 7_775_000, 5_442_500],
  ])(
    'for goods and %i VND in 2027 is VAT %i and PIT %i, reduced to %i',
    (revenueVnd, vatVnd, beforeReductionVnd, payableVnd) => {
      const context = createContext({ ...taxedYear2026, '2027-Q1': revenueVnd });

      expect(estimateHouseholdTax(context, '2027')).toMatchObject({ vatVnd, pit: { beforeReductionVnd, payableVnd } });
    },
  );

  test('of PIT on 400,000,000 VND a quarter starts in quarter 3', () => {
    const context = createContext({ ...taxedYear2026, ...evenQuarters });

    const payablesVnd = listQuarters(2027).map(quarter => estimateHouseholdTax(context, quarter)?.pit?.payableVnd);

    expect(payablesVnd).toEqual([0, 0, 700_000, 1_400_000]);
  });

  test('shows VAT on the quarters before the threshold was crossed apart from the total', () => {
    expect(estimateHouseholdTax(createContext(evenQuarters), '2027')).toMatchObject({
      vatVnd: 8_000_000,
      possibleVatVnd: 8_000_000,
      totalVnd: 10_100_000,
    });
  });

  test.each([
    [1_000_000_000, true],
    [1_000_000_001, false],
  ])('for %i VND has isExempt %s', (revenueVnd, isExempt) => {
    expect(estimateHouseholdTax(createContext({ '2027-Q1': revenueVnd }), '2027')).toMatchObject({ isExempt });
  });

  test.each([
    ['production', 60_000_000, 10_500_000],
    ['services', 100_000_000, 14_000_000],
    ['other', 40_000_000, 7_000_000],
  ] as const)('for %s and 2,000,000,000 VND is VAT %i and PIT %i', (activityGroup, vatVnd, payableVnd) => {
    const context = createContext({ '2027-Q1': 2_000_000_000 }, { shop: { ...household, activityGroup } });

    expect(estimateHouseholdTax(context, '2027')).toMatchObject({ vatVnd, pit: { payableVnd } });
  });

  test('uses the reduced VAT rate in 2026', () => {
    expect(estimateHouseholdTax(createContext({ '2026-Q1': 2_000_000_000 }), '2026')?.vatVnd).toBe(16_000_000);
  });

  test.each([
    ['2028-Q1', 2_000_000_000],
    ['2027-Q1', 10_000_000_001],
  ])('has no PIT reduction for %s with %i VND', (quarter, revenueVnd) => {
    expect(estimateHouseholdTax(createContext({ [quarter]: revenueVnd }), quarter)?.pit?.reductionVnd).toBe(0);
  });

  test('has no PIT figure in the year after revenue passed 3,000,000,000 VND', () => {
    const context = createContext({ '2026-Q4': 3_000_000_001, '2027-Q1': 2_000_000_000 });

    expect(estimateHouseholdTax(context, '2027')).toMatchObject({ pit: null, totalVnd: 20_000_000 });
  });

  test('of a year is the sum of its quarters', () => {
    const revenuesVnd = fc.array(fc.integer({ min: 0, max: 2_000_000_000 }), { minLength: 5, maxLength: 5 });
    fc.assert(
      fc.property(revenuesVnd, amountsVnd => {
        const quarters = ['2026-Q4', ...listQuarters(2027)];
        const context = createContext(Object.fromEntries(quarters.map((id, index) => [id, amountsVnd[index] ?? 0])));
        const getTotal = (period: string): number => estimateHouseholdTax(context, period)?.totalVnd ?? NaN;

        expect(listQuarters(2027).reduce((sumVnd, quarter) => sumVnd + getTotal(quarter), 0)).toBe(getTotal('2027'));
      }),
      { seed: 20270110 },
    );
  });
});

describe('the deadlines', () => {
  function listDeadlines(revenuesVnd: Record<string, number>, overrides?: Partial<TaxContext>): string[] {
    return listUpcomingTaxDeadlines(createContext(revenuesVnd, { today: '2027-01-10', ...overrides })).map(
      ({ date, form, period }) => `${date} ${form} ${period}`,
    );
  }

  test('of an exempt household are its annual notices', () => {
    expect(listDeadlines({})).toEqual(['2027-02-01 01/TKN-CNKD 2026', '2028-01-31 01/TKN-CNKD 2027']);
  });

  test('of a taxed household move past weekends and holidays', () => {
    expect(listDeadlines(taxedYear2026)).toEqual([
      '2027-02-01 01/CNKD 2026-Q4',
      '2027-05-04 01/CNKD 2027-Q1',
      '2027-08-02 01/CNKD 2027-Q2',
      '2027-11-01 01/CNKD 2027-Q3',
      '2028-01-31 01/CNKD 2027-Q4',
    ]);
  });

  test('start with the quarter in which the threshold was crossed', () => {
    const deadlines = listDeadlines({ '2027-Q1': 600_000_000, '2027-Q2': 600_000_000 }, { today: '2027-04-20' });

    expect(deadlines[0]).toBe('2027-08-02 01/CNKD 2027-Q2');
  });

  test('include the finalization when PIT is assessed on profit', () => {
    expect(listDeadlines({ '2026-Q4': 3_000_000_001 })).toContain('2028-03-31 02/CNKD-TNCN-QTT 2027');
  });

  test('include a deadline on its own date', () => {
    expect(listDeadlines({}, { today: '2027-02-01' })[0]).toBe('2027-02-01 01/TKN-CNKD 2026');
  });

  test('of a company are its VAT returns and finalization', () => {
    expect(listDeadlines({}, { shop: { ...household, taxRegime: 'company' } }).slice(0, 2)).toEqual([
      '2027-02-01 01/GTGT 2026-Q4',
      '2027-03-31 03/TNDN 2026',
    ]);
  });
});
