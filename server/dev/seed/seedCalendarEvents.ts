import { addDays, getBusinessDate } from '@tiemloc/domain';
import type { Dependencies } from '../../src/dependencies';
import { findCalendarEvents } from '../../src/features/calendar/findCalendarEvents';
import { saveCalendarEvent } from '../../src/features/calendar/saveCalendarEvent';

const demoEvents = [
  {
    id: 'ca1e0da0-0000-4000-8000-000000000001',
    title: 'Trả tiền hàng đại lý',
    dayOffset: 2,
    time: '09:00',
    repeatLunarYearly: false,
  },
  {
    id: 'ca1e0da0-0000-4000-8000-000000000002',
    title: 'Giỗ ông nội',
    dayOffset: 16,
    time: null,
    repeatLunarYearly: true,
  },
];

/** Skips stored events, so that edits made in the app survive a restart. */
export async function seedCalendarEvents(dependencies: Dependencies, shopId: string): Promise<void> {
  const today = getBusinessDate(dependencies.clock.now());
  for (const { id, dayOffset, ...fields } of demoEvents) {
    const storedEvents = await findCalendarEvents(dependencies.database, shopId, [id]);
    if (storedEvents.length === 0) {
      await saveCalendarEvent(dependencies, shopId, id, {
        ...fields,
        solarDate: addDays(today, dayOffset),
        reminderMinutes: 1440,
      });
    }
  }
}
