import { createDateRuleMatcher, type BusinessDate, type DateRule } from '@tiemloc/domain';
import type { OccasionPictureName } from '../../design-system';
import holidaysJson from './holidays.json';
import type { LocalizedText } from './LocalizedText';

export interface Holiday {
  id: string;
  name: LocalizedText;
  /** A public holiday is a paid day off. The other kinds are observances. */
  kind: 'public' | 'yearly' | 'monthly';
  picture: OccasionPictureName;
  rule: DateRule;
}

export const holidays = holidaysJson as Holiday[];

/** Public holidays come first and monthly observances last. */
export function listHolidays(date: BusinessDate): Holiday[] {
  const matchesRule = createDateRuleMatcher(date);
  return holidays.filter(holiday => matchesRule(holiday.rule));
}
