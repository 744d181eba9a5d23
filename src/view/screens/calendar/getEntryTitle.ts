import type { TFunction } from 'i18next';
import type { Settings } from '../../../shared/redux/settings/settingsSlice';
import { describeTaxDeadline } from '../../../shared/redux/tax/describeTaxDeadline';
import type { CalendarEntry } from './useCalendarEntries';

export function getEntryTitle(t: TFunction, language: Settings['language'], entry: CalendarEntry): string {
  switch (entry.kind) {
    case 'holiday':
      return entry.holiday.name[language];
    case 'tax':
      return describeTaxDeadline(t, entry.deadline).title;
    case 'event':
      return entry.event.title;
  }
}
