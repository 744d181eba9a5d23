import { addDays, addMonths, getWeekdayIndex, getYear, type BusinessDate } from './businessDate';
import { findFirstFilingQuarter, isTaxedOnProfit, type TaxContext } from './householdTax';
import { getPeriodRange, listQuarters, type TaxPeriod } from './taxPeriod';
import { findYearRules, type FilingKind, type TaxYearRules } from './taxRules';

const SATURDAY_INDEX = 5;

export interface TaxDeadline {
  /** Already moved past non-working days. */
  date: BusinessDate;
  kind: FilingKind;
  form: string;
  period: TaxPeriod;
}

type Filing = Pick<TaxDeadline, 'kind' | 'period'>;

/** Returns `date` itself when it is a working day. */
function getNextWorkingDay(date: BusinessDate, nonWorkingDates: readonly BusinessDate[]): BusinessDate {
  const isWorkingDay = getWeekdayIndex(date) < SATURDAY_INDEX && !nonWorkingDates.includes(date);
  return isWorkingDay ? date : getNextWorkingDay(addDays(date, 1), nonWorkingDates);
}

function listFilings(context: TaxContext, yearRules: TaxYearRules, year: number): Filing[] {
  const listReturns = (kind: FilingKind): Filing[] => listQuarters(year).map(period => ({ kind, period }));
  if (context.shop.taxRegime === 'company') {
    return [...listReturns('companyReturn'), { kind: 'companyFinalization', period: String(year) }];
  }
  const firstFilingQuarter = findFirstFilingQuarter(context, yearRules, year);
  if (firstFilingQuarter === null) {
    return [{ kind: 'revenueNotice', period: String(year) }];
  }
  const returns = listReturns('householdReturn').slice(firstFilingQuarter - 1);
  return isTaxedOnProfit(context, yearRules, year)
    ? [...returns, { kind: 'householdFinalization', period: String(year) }]
    : returns;
}

function listYearDeadlines(context: TaxContext, year: number): TaxDeadline[] {
  const yearRules = findYearRules(context.rules, year);
  if (!yearRules) {
    return [];
  }
  return listFilings(context, yearRules, year).map(filing => {
    const { form, dueMonthCount } = yearRules.filings[filing.kind];
    const statutoryDate = addDays(addMonths(getPeriodRange(filing.period).to, dueMonthCount + 1), -1);
    return { ...filing, form, date: getNextWorkingDay(statutoryDate, context.rules.nonWorkingDates) };
  });
}

/** Lists the deadlines of the previous and the current tax year that fall on or after today, earliest first. */
export function listUpcomingTaxDeadlines(context: TaxContext): TaxDeadline[] {
  const year = getYear(context.today);
  return [...listYearDeadlines(context, year - 1), ...listYearDeadlines(context, year)].filter(
    deadline => deadline.date >= context.today,
  );
}
