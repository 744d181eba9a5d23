import { z } from '@hono/zod-openapi';
import {
  FIRST_CALENDAR_YEAR,
  isInCalendarRange,
  LAST_CALENDAR_YEAR,
  limits,
  MAX_REMINDER_MINUTES,
} from '@tiemloc/domain';
import { createTextSchema } from '../../http/schemas';

const fields = {
  title: createTextSchema(limits.nameLength),
  solarDate: z.iso
    .date()
    .refine(isInCalendarRange, `The year must be from ${FIRST_CALENDAR_YEAR} through ${LAST_CALENDAR_YEAR}`),
  time: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm')
    .nullable(),
  repeatLunarYearly: z.boolean(),
  reminderMinutes: z.int().min(0).max(MAX_REMINDER_MINUTES).nullable(),
};

export const calendarEventInputSchema = z.object(fields).openapi('CalendarEventInput');

export const calendarEventSchema = z
  .object({ id: z.string(), ...fields, deleted: z.boolean() })
  .openapi('CalendarEvent');

export type CalendarEventInput = z.infer<typeof calendarEventInputSchema>;
export type CalendarEvent = z.infer<typeof calendarEventSchema>;
