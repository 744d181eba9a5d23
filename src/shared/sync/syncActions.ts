// Every action here follows a successful storage call, so memory is never ahead of the device.
import { createAction } from '@reduxjs/toolkit';
import type { BusinessDate } from '@tiemloc/domain';
import type { FeedPosition } from './FeedPosition';
import type { OutboxEntry } from './OutboxEntry';
import type { ServerRecord } from './records';

export const entryAdded = createAction<OutboxEntry>('sync/entryAdded');
export const entriesStored = createAction<OutboxEntry[]>('sync/entriesStored');
export const entriesRemoved = createAction<string[]>('sync/entriesRemoved');
export const pagePulled = createAction<{ records: ServerRecord[]; feedPosition: FeedPosition }>('sync/pagePulled');
export const recordsRemoved = createAction<ServerRecord[]>('sync/recordsRemoved');
export const salesLoaded = createAction<{ date: BusinessDate; records: ServerRecord[] }>('sync/salesLoaded');
export const debtEntriesLoaded = createAction<{ records: ServerRecord[]; isComplete: boolean }>(
  'sync/debtEntriesLoaded',
);
