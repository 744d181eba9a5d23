import { boolean, date, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { shopIdColumn } from '../shops/tables';

export const calendarEvents = pgTable(
  'calendar_events',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    title: text('title').notNull(),
    solarDate: date('solar_date').notNull(),
    /** HH:mm in Vietnam, or null for an all-day event. */
    time: text('time'),
    repeatLunarYearly: boolean('repeat_lunar_yearly').notNull(),
    reminderMinutes: integer('reminder_minutes'),
    deleted: boolean('deleted').notNull().default(false),
  },
  table => [primaryKey({ columns: [table.shopId, table.id] })],
);
