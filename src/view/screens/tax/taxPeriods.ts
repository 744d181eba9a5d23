import {
  addMonths,
  getQuarter,
  getYear,
  listQuarters,
  sumPeriodRevenue,
  type BusinessDate,
  type TaxContext,
  type TaxPeriod,
} from '@tiemloc/domain';

/** This year and the previous one, newest first. */
export function listRecentYears(today: BusinessDate): TaxPeriod[] {
  return [getYear(today), getYear(today) - 1].map(String);
}

/** The quarters of the recent years that have begun, newest first. */
export function listRecentQuarters(today: BusinessDate): TaxPeriod[] {
  return listRecentYears(today)
    .flatMap(year => listQuarters(Number(year)).reverse())
    .filter(quarter => quarter <= getQuarter(today));
}

/** A quarter is filed in the month after it, so during that month it stays the default, unless it had no revenue. */
export function getDefaultQuarter({ today, totalsByQuarter }: TaxContext): TaxPeriod {
  const filedQuarter = getQuarter(addMonths(today, -1));
  return sumPeriodRevenue(totalsByQuarter, filedQuarter).revenueVnd > 0 ? filedQuarter : getQuarter(today);
}

/** The previous year, unless it had no revenue. */
export function getDefaultYear({ today, totalsByQuarter }: TaxContext): TaxPeriod {
  const previousYear = String(getYear(today) - 1);
  return sumPeriodRevenue(totalsByQuarter, previousYear).revenueVnd > 0 ? previousYear : String(getYear(today));
}
