import type { CalendarEvent, CalendarEventInput } from '../../api/generated';
import { recordOperation } from '../../sync/recordOperation';
import type { AppThunk } from '../AppThunk';

export function saveCalendarEvent(id: string, calendarEventInput: CalendarEventInput): AppThunk<Promise<void>> {
  const initial = { ...calendarEventInput, id, deleted: false };
  return recordOperation(
    {
      request: { endpoint: 'saveCalendarEvent', args: { id, calendarEventInput } },
      patches: [{ collection: 'calendarEvents', id, initial, set: calendarEventInput }],
      label: calendarEventInput.title,
    },
    { replacesRejected: true },
  );
}

export function deleteCalendarEvent({ id, title }: CalendarEvent): AppThunk<Promise<void>> {
  return recordOperation({
    request: { endpoint: 'deleteCalendarEvent', args: { id } },
    patches: [{ collection: 'calendarEvents', id, set: { deleted: true } }],
    label: title,
  });
}
