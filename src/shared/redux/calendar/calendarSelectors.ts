import { createSelector } from '@reduxjs/toolkit';
import { compareStrings } from '@tiemloc/domain';
import { createCollectionSelector } from '../../sync/syncSelectors';

/** The events that are not deleted, by time of day; all-day events come first. */
export const selectCalendarEvents = createSelector([createCollectionSelector('calendarEvents')], events =>
  events.filter(event => !event.deleted).sort((first, second) => compareStrings(first.time ?? '', second.time ?? '')),
);
