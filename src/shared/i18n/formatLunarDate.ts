import type { LunarDate } from '@tiemloc/domain';
import type { TFunction } from 'i18next';

const LAST_TET_DAY = 3;
const LAST_MUNG_DAY = 10;

/** Formats the day and month as people say them: "Mùng 1 Tết", "Rằm tháng Chạp", "23 tháng Năm nhuận". */
export function formatLunarDate(t: TFunction, { month, day, isLeapMonth }: LunarDate): string {
  const monthName = t('calendar.lunar.monthNames').split(', ')[month - 1];
  const values = { day, month: isLeapMonth ? t('calendar.lunar.leapMonth', { month: monthName }) : monthName };
  if (month === 1 && !isLeapMonth && day <= LAST_TET_DAY) {
    return t('calendar.lunar.tetDay', values);
  }
  if (day === 15) {
    return t('calendar.lunar.fullMoonDay', values);
  }
  return day <= LAST_MUNG_DAY ? t('calendar.lunar.earlyDay', values) : t('calendar.lunar.lateDay', values);
}
