import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { runShopTransaction } from '../changes/runShopTransaction';
import { getCalendarEvent } from './findCalendarEvents';
import type { CalendarEvent } from './schemas';
import { calendarEvents } from './tables';

/** The row stays, so that the change feed can tell the shop's other devices. */
export function deleteCalendarEvent({ database }: Dependencies, shopId: string, id: string): Promise<CalendarEvent> {
  return runShopTransaction(database, shopId, async ({ transaction, markChanged }) => {
    await transaction
      .update(calendarEvents)
      .set({ deleted: true })
      .where(and(eq(calendarEvents.shopId, shopId), eq(calendarEvents.id, id)));
    markChanged('calendarEvents', [id]);
    return getCalendarEvent(transaction, shopId, id);
  });
}
