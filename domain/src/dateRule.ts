import { getSunLongitude } from './astronomy';
import type { BusinessDate } from './businessDate';
import { convertSolarToLunar, getDayNumber, getLunarAnniversary, getSolarYear } from './lunarCalendar';

/** When a holiday or an observance falls. */
export type DateRule =
  | { solarMonth: number; solarDay: number; firstYear?: number }
  | { lunarMonth: number; lunarDay: number }
  | { monthlyLunarDays: number[] }
  | { sunLongitudeDegrees: number };

export function matchesDateRule(rule: DateRule, date: BusinessDate): boolean {
  if ('solarMonth' in rule) {
    const [, month, day] = date.split('-').map(Number);
    return month === rule.solarMonth && day === rule.solarDay && getSolarYear(date) >= (rule.firstYear ?? 0);
  }
  if ('sunLongitudeDegrees' in rule) {
    const dayNumber = getDayNumber(date);
    return (
      getSunLongitude(dayNumber) <= rule.sunLongitudeDegrees &&
      getSunLongitude(dayNumber + 1) > rule.sunLongitudeDegrees
    );
  }
  const { year, month, day } = convertSolarToLunar(date);
  if ('monthlyLunarDays' in rule) {
    return rule.monthlyLunarDays.includes(day);
  }
  return month === rule.lunarMonth && getLunarAnniversary({ month, day: rule.lunarDay }, year) === date;
}
