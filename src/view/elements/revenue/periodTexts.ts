import {
  formatDate,
  formatDayAndMonth,
  getYear,
  type BusinessDate,
  type DateRange,
  type RevenuePeriod,
} from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import { formatWeekday } from '../../../shared/i18n/formatWeekday';

export function formatRange({ from, to }: DateRange): string {
  return from === to ? formatDate(from) : `${formatDayAndMonth(from)} – ${formatDayAndMonth(to)}`;
}

export function formatPeriodName(t: TFunction, { interval, from, to }: RevenuePeriod, today: BusinessDate): string {
  switch (interval) {
    case 'day':
      return from === today ? t('common.today') : formatWeekday(t, from);
    case 'week':
      if (to === today) {
        return t('revenue.lastSevenDays');
      }
      return to > today ? t('revenue.thisWeek') : t('revenue.weekOf', { date: formatDayAndMonth(from) });
    case 'month':
      return t('revenue.monthName', { month: Number(from.slice(5, 7)), year: getYear(from) });
  }
}

/** Names the range that `getComparisonRange` returns. */
export function formatComparisonName(t: TFunction, period: RevenuePeriod, today: BusinessDate): string {
  if (period.to > today) {
    return t(period.interval === 'week' ? 'revenue.previous.weekToDate' : 'revenue.previous.monthToDate');
  }
  return t(`revenue.previous.${period.interval}`);
}
