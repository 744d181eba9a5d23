import { getSunLongitude } from './astronomy';
import { getYear, type BusinessDate } from './businessDate';
import { convertSolarToLunar, getDayNumber, getLunarAnniversary } from './lunarCalendar';

/** When a holiday or an observance falls. */
export type DateRule =
  | { solarMonth: number; solarDay: number; firstYear?: number }
  | { lunarMonth: number; lunarDay: number }
  | { monthlyLunarDays: number[] }
  | { sunLongitudeDegrees: number };

/** Converts `date` once, and returns a function that tests any number of rules against it. */
export function createDateRuleMatcher(date: BusinessDate): (rule: DateRule) => boolean {
  const [, solarMonth, solarDay] = date.split('-').map(Number);
  const { year, month, day } = convertSolarToLunar(date);

  return rule => {
    if ('solarMonth' in rule) {
      return solarMonth === rule.solarMonth && solarDay === rule.solarDay && getYear(date) >= (rule.firstYear ?? 0);
    }
    if ('lunarMonth' in rule) {
      return month === rule.lunarMonth && getLunarAnniversary({ month, day: rule.lunarDay }, year) === date;
    }
    if ('monthlyLunarDays' in rule) {
      return rule.monthlyLunarDays.includes(day);
    }
    const dayNumber = getDayNumber(date);
    return (
      getSunLongitude(dayNumber) <= rule.sunLongitudeDegrees &&
      getSunLongitude(dayNumber + 1) > rule.sunLongitudeDegrees
    );
  };
}
