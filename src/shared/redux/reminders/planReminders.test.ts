import type { Reminder } from '../../../services/reminders/Reminders';
import type { CalendarEvent } from '../../api/generated';
import { createI18n } from '../../i18n/createI18n';
import { planReminders, type ReminderSources } from './planReminders';

const { t } = createI18n('vi');
const NOW = new Date('2027-01-10T09:30:00+07:00');
const event: CalendarEvent = {
  id: 'rent',
  title: 'Đóng tiền nhà',
  solarDate: '2027-01-12',
  time: '14:30',
  repeatLunarYearly: false,
  reminderMinutes: 60,
  deleted: false,
};
const sources: ReminderSources = {
  settings: { hasEventReminders: false, hasFortuneReminders: false, hasTaxReminders: false },
  events: [event],
  taxDeadlines: [{ date: '2027-02-01', kind: 'revenueNotice', form: '01/TKN-CNKD', period: '2026' }],
};

function planWithSetting(name: keyof ReminderSources['settings'], events = sources.events): Reminder[] {
  return planReminders(t, { ...sources, events, settings: { ...sources.settings, [name]: true } }, NOW);
}

function listTriggerTimes(reminders: Reminder[]): string[] {
  return reminders.map(reminder => reminder.triggerAt.toISOString().slice(0, 16));
}

test('nothing is planned while every switch is off', () => {
  expect(planReminders(t, sources, NOW)).toEqual([]);
});

test("an event's reminder counts back from its time in Vietnam", () => {
  expect(planWithSetting('hasEventReminders')).toEqual([
    {
      id: 'event/rent/2027-01-12',
      title: 'Đóng tiền nhà',
      body: '14:30 · Thứ Ba, 12/01 · Mùng 5 tháng Chạp',
      triggerAt: new Date('2027-01-12T13:30:00+07:00'),
      target: { kind: 'event', date: '2027-01-12' },
    },
  ]);
});

test("a yearly event whose reminder has passed gets next year's", () => {
  const events = [{ ...event, solarDate: '2027-01-10', time: null, repeatLunarYearly: true, reminderMinutes: 0 }];

  expect(listTriggerTimes(planWithSetting('hasEventReminders', events))).toEqual(['2027-12-30T00:00']);
});

test('lunar days 1 and 15 have a reminder at 07:00', () => {
  expect(listTriggerTimes(planWithSetting('hasFortuneReminders')).slice(0, 2)).toEqual([
    '2027-01-22T00:00',
    '2027-02-06T00:00',
  ]);
});

test('a tax deadline has reminders 7 days before, 1 day before and on the day', () => {
  expect(listTriggerTimes(planWithSetting('hasTaxReminders'))).toEqual([
    '2027-01-25T00:00',
    '2027-01-31T00:00',
    '2027-02-01T00:00',
  ]);
});

test('only the earliest 60 reminders are planned', () => {
  const laterEvents = Array.from({ length: 100 }, (_, index) => ({
    ...event,
    id: String(index),
    solarDate: '2027-03-01',
  }));
  const reminders = planWithSetting('hasEventReminders', [...laterEvents, event]);

  expect(reminders).toHaveLength(60);
  expect(reminders[0]?.id).toBe('event/rent/2027-01-12');
});
