import {
  addDays,
  convertSolarToLunar,
  formatDayAndMonth,
  getBusinessDate,
  getReminderInstant,
  isFortuneDate,
  listDates,
  listEventDates,
  type BusinessDate,
  type TaxDeadline,
} from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import type { Reminder } from '../../../services/reminders/Reminders';
import type { CalendarEvent } from '../../api/generated';
import { formatLunarDate } from '../../i18n/formatLunarDate';
import { formatWeekday } from '../../i18n/formatWeekday';
import type { Settings } from '../settings/settingsSlice';
import { describeTaxDeadline } from '../tax/describeTaxDeadline';

/** iOS keeps at most 64 pending notifications. */
const MAX_PENDING_REMINDERS = 60;
/** Longer than the longest lunar year, so that every yearly event has its next reminder. */
const EVENT_HORIZON_DAYS = 420;
const FORTUNE_HORIZON_DAYS = 180;
const TAX_REMINDER_LEAD_DAYS = [7, 1, 0];

export interface ReminderSources {
  settings: Pick<Settings, 'hasEventReminders' | 'hasFortuneReminders' | 'hasTaxReminders'>;
  events: CalendarEvent[];
  taxDeadlines: TaxDeadline[];
}

function formatDay(t: TFunction, date: BusinessDate): string {
  return `${formatWeekday(t, date)}, ${formatDayAndMonth(date)}`;
}

function listEventReminders(t: TFunction, event: CalendarEvent, today: BusinessDate): Reminder[] {
  const { id, title, time, reminderMinutes } = event;
  if (reminderMinutes === null) {
    return [];
  }
  return listEventDates(event, today, addDays(today, EVENT_HORIZON_DAYS)).map(date => ({
    id: `event/${id}/${date}`,
    title,
    body: [time, formatDay(t, date), formatLunarDate(t, convertSolarToLunar(date))].filter(Boolean).join(' · '),
    triggerAt: getReminderInstant(date, time, reminderMinutes),
    target: { kind: 'event', date },
  }));
}

function listFortuneReminders(t: TFunction, today: BusinessDate): Reminder[] {
  return listDates(today, addDays(today, FORTUNE_HORIZON_DAYS))
    .filter(isFortuneDate)
    .map(date => ({
      id: `fortune/${date}`,
      title: formatLunarDate(t, convertSolarToLunar(date)),
      body: t('reminders.fortuneBody'),
      triggerAt: getReminderInstant(date, null, 0),
      target: { kind: 'fortune', date },
    }));
}

function listTaxReminders(t: TFunction, deadline: TaxDeadline): Reminder[] {
  const { date, kind, period } = deadline;
  return TAX_REMINDER_LEAD_DAYS.map(leadDays => ({
    id: `tax/${kind}/${period}/${leadDays}`,
    title: describeTaxDeadline(t, deadline).title,
    body:
      leadDays === 0
        ? t('reminders.taxDueToday')
        : t('reminders.taxDueSoon', { count: leadDays, date: formatDay(t, date) }),
    triggerAt: getReminderInstant(addDays(date, -leadDays), null, 0),
    target: { kind: 'tax', date },
  }));
}

/** Returns the earliest reminders after `now`. Later ones are scheduled on a later launch. */
export function planReminders(
  t: TFunction,
  { settings, events, taxDeadlines }: ReminderSources,
  now: Date,
): Reminder[] {
  const today = getBusinessDate(now);
  return [
    ...(settings.hasEventReminders ? events.flatMap(event => listEventReminders(t, event, today)) : []),
    ...(settings.hasFortuneReminders ? listFortuneReminders(t, today) : []),
    ...(settings.hasTaxReminders ? taxDeadlines.flatMap(deadline => listTaxReminders(t, deadline)) : []),
  ]
    .filter(reminder => reminder.triggerAt > now)
    .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
    .slice(0, MAX_PENDING_REMINDERS);
}
