import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getCalendarEvent } from './findCalendarEvents';
import type { CalendarEvent, CalendarEventInput } from './schemas';
import { calendarEvents } from './tables';

/** Saving leaves the deleted flag unchanged, so a late edit from another device cannot restore an event. */
export function saveCalendarEvent(
  { database }: Dependencies,
  shopId: string,
  id: string,
  input: CalendarEventInput,
): Promise<CalendarEvent> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction
      .insert(calendarEvents)
      .values({ ...input, shopId, id })
      .onConflictDoUpdate({ target: [calendarEvents.shopId, calendarEvents.id], set: input });
    markChanged('calendarEvents', [id]);
    return getCalendarEvent(transaction, shopId, id);
  });
}
