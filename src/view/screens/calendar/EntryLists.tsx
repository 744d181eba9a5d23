import { addDays, convertSolarToLunar, countDaysBetween, formatDayAndMonth, type BusinessDate } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListRow, RowGroup, StatusPill } from '../../../design-system';
import { formatLunarDate } from '../../../shared/i18n/formatLunarDate';
import { formatWeekday } from '../../../shared/i18n/formatWeekday';
import { selectCalendarEvents } from '../../../shared/redux/calendar/calendarSelectors';
import { useAppSelector } from '../../../shared/redux/hooks';
import { describeTaxDeadline } from '../../../shared/redux/tax/describeTaxDeadline';
import { selectHasCompletedFirstSync } from '../../../shared/sync/syncSelectors';
import { SyncBadge } from '../../elements/SyncBadge';
import { EntryRow } from './EntryRow';
import { useCalendarEntries, type CalendarEntry } from './useCalendarEntries';

const UPCOMING_DAY_COUNT = 90;
const UPCOMING_ENTRY_COUNT = 6;
const entryTones = { holiday: 'danger', tax: 'success', event: 'info' } as const;

function describeEntry(t: TFunction, entry: CalendarEntry): string {
  switch (entry.kind) {
    case 'holiday':
      return entry.holiday.kind === 'public' ? t('calendar.publicHoliday') : t('calendar.observance');
    case 'tax':
      return describeTaxDeadline(t, entry.deadline).detail;
    case 'event': {
      const time = entry.event.time ?? t('calendar.allDay');
      return entry.event.repeatLunarYearly ? `${time} · ${t('calendar.yearly')}` : time;
    }
  }
}

/** The first days of Tết are named after their lunar date, so they show the weekday instead. */
function describeUpcomingDate(t: TFunction, date: BusinessDate): string {
  const lunarDate = convertSolarToLunar(date);
  const isTet = lunarDate.month === 1 && lunarDate.day <= 3;
  return isTet ? formatWeekday(t, date) : formatLunarDate(t, lunarDate);
}

export function DayEntries({ date }: { date: BusinessDate }): ReactElement | null {
  const { t } = useTranslation();
  const entries = useCalendarEntries(date, date);

  return entries.length === 0 ? null : (
    <RowGroup>
      {entries.map(entry => (
        <EntryRow
          key={entry.key}
          entry={entry}
          subtitle={describeEntry(t, entry)}
          trailing={entry.kind === 'event' ? <SyncBadge collection="calendarEvents" id={entry.event.id} /> : undefined}
        />
      ))}
    </RowGroup>
  );
}

export function UpcomingEntries({ today }: { today: BusinessDate }): ReactElement {
  const { t } = useTranslation();
  const entries = useCalendarEntries(addDays(today, 1), addDays(today, UPCOMING_DAY_COUNT));

  return (
    <RowGroup title={t('calendar.upcoming')}>
      {entries.slice(0, UPCOMING_ENTRY_COUNT).map(entry => (
        <EntryRow
          key={entry.key}
          entry={entry}
          subtitle={`${formatDayAndMonth(entry.date)} · ${describeUpcomingDate(t, entry.date)}`}
          trailing={
            <StatusPill
              tone={entryTones[entry.kind]}
              label={t('calendar.daysLeft', { count: countDaysBetween(today, entry.date) })}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

export function NoEventsCard({ onAdd }: { onAdd: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const isEmpty = useAppSelector(
    state => selectHasCompletedFirstSync(state) && selectCalendarEvents(state).length === 0,
  );

  return isEmpty ? (
    <RowGroup>
      <ListRow
        leading={<IconBadge icon={CalendarPlus} />}
        title={t('calendar.emptyTitle')}
        subtitle={t('calendar.emptyMessage')}
        onPress={onAdd}
      />
    </RowGroup>
  ) : null;
}
