import { compareStrings, listDates, listEventDates, type BusinessDate, type TaxDeadline } from '@tiemloc/domain';
import { useMemo } from 'react';
import type { CalendarEvent } from '../../../shared/api/generated';
import { listHolidays, type Holiday } from '../../../shared/content/holidayCatalog';
import { selectCalendarEvents } from '../../../shared/redux/calendar/calendarSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { selectTaxDeadlines } from '../../../shared/redux/tax/taxSelectors';

export type CalendarEntry = { key: string; date: BusinessDate } & (
  | { kind: 'holiday'; holiday: Holiday }
  | { kind: 'tax'; deadline: TaxDeadline }
  | { kind: 'event'; event: CalendarEvent }
);

/** Lists holidays, tax deadlines and events from `from` through `to`, by date. Monthly observances are omitted. */
export function useCalendarEntries(from: BusinessDate, to: BusinessDate): CalendarEntry[] {
  const events = useAppSelector(selectCalendarEvents);
  const deadlines = useAppSelector(selectTaxDeadlines);

  return useMemo(() => {
    const holidayEntries = listDates(from, to).flatMap(date =>
      listHolidays(date)
        .filter(holiday => holiday.kind !== 'monthly')
        .map((holiday): CalendarEntry => ({ key: `${holiday.id}/${date}`, date, kind: 'holiday', holiday })),
    );
    const taxEntries = deadlines
      .filter(({ date }) => date >= from && date <= to)
      .map((deadline): CalendarEntry => ({
        key: `${deadline.kind}/${deadline.period}`,
        date: deadline.date,
        kind: 'tax',
        deadline,
      }));
    const eventEntries = events.flatMap(event =>
      listEventDates(event, from, to).map((date): CalendarEntry => ({
        key: `${event.id}/${date}`,
        date,
        kind: 'event',
        event,
      })),
    );
    return [...holidayEntries, ...taxEntries, ...eventEntries].sort((first, second) =>
      compareStrings(first.date, second.date),
    );
  }, [from, to, events, deadlines]);
}
