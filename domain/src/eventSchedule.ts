import type { BusinessDate } from './businessDate';
import { convertSolarToLunar, getLunarAnniversary } from './lunarCalendar';

export const DEFAULT_EVENT_TIME = '07:00';
export const MAX_REMINDER_MINUTES = 30 * 24 * 60;

export interface EventSchedule {
  solarDate: BusinessDate;
  repeatLunarYearly: boolean;
}

/** Lists the dates of an event from `from` through `to`. A yearly event repeats only after its first date. */
export function listEventDates(
  { solarDate, repeatLunarYearly }: EventSchedule,
  from: BusinessDate,
  to: BusinessDate,
): BusinessDate[] {
  const dates = [solarDate];
  if (repeatLunarYearly) {
    const lunarDate = convertSolarToLunar(solarDate);
    const lastYear = convertSolarToLunar(to).year;
    for (let year = Math.max(lunarDate.year + 1, convertSolarToLunar(from).year); year <= lastYear; year++) {
      dates.push(getLunarAnniversary(lunarDate, year));
    }
  }
  return dates.filter(date => date >= from && date <= to);
}

/** Counts `reminderMinutes` back from `time` (HH:mm in Vietnam) on `date`. */
export function getReminderInstant(date: BusinessDate, time: string | null, reminderMinutes: number): Date {
  return new Date(Date.parse(`${date}T${time ?? DEFAULT_EVENT_TIME}:00+07:00`) - reminderMinutes * 60_000);
}
