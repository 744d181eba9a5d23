import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { createNotFoundError } from '../../http/ApiError';
import type { CalendarEvent } from './schemas';
import { calendarEvents } from './tables';

export function findCalendarEvents(database: Queryable, shopId: string, ids: string[]): Promise<CalendarEvent[]> {
  const { shopId: shopIdColumn, ...eventColumns } = getTableColumns(calendarEvents);
  return database
    .select(eventColumns)
    .from(calendarEvents)
    .where(and(eq(shopIdColumn, shopId), equalsAny(calendarEvents.id, ids)));
}

export async function getCalendarEvent(database: Queryable, shopId: string, id: string): Promise<CalendarEvent> {
  const [event] = await findCalendarEvents(database, shopId, [id]);
  if (!event) {
    throw createNotFoundError('Calendar event', id);
  }
  return event;
}
