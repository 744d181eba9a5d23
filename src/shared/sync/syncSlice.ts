import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { BusinessDate } from '@tiemloc/domain';
import { shopOpened } from '../redux/session/sessionActions';
import type { OutboxEntry } from './OutboxEntry';
import { applyEntry, buildOverlay } from './overlay';
import type { Collection, RecordTable, ServerRecord, SyncedRecord } from './records';

export interface FeedPosition {
  cursor: number;
  saleCursor: number;
  /** False on a new device until it has reached the end of the feed once. */
  isComplete: boolean;
}

export const initialFeedPosition: FeedPosition = { cursor: 0, saleCursor: 0, isComplete: false };

interface SyncState {
  serverRecords: RecordTable<ServerRecord>;
  /** Only the records that outbox entries affect, with the patches applied. */
  overlay: RecordTable<SyncedRecord>;
  /** In sequence order. */
  outbox: OutboxEntry[];
  lastSequence: number;
  feedPosition: FeedPosition;
  /** The dates whose sales are in memory. */
  loadedSaleDates: BusinessDate[];
}

const initialState: SyncState = {
  serverRecords: {},
  overlay: {},
  outbox: [],
  lastSequence: 0,
  feedPosition: initialFeedPosition,
  loadedSaleDates: [],
};

/** Copies only the collections that change, so that selectors over the others keep their results. */
function mergeRecords(table: RecordTable<ServerRecord>, records: readonly ServerRecord[]): RecordTable<ServerRecord> {
  const changedCollections: RecordTable<ServerRecord> = {};
  for (const record of records) {
    const collection: Collection = record.collection;
    (changedCollections[collection] ??= { ...table[collection] })[record.value.id] = record;
  }
  return { ...table, ...changedCollections };
}

function rebuildState(state: SyncState, changes: Partial<SyncState>): SyncState {
  const nextState = { ...state, ...changes };
  return { ...nextState, overlay: buildOverlay(nextState.serverRecords, nextState.outbox) };
}

// Reducers that visit many records work on `original(draft)`, because reading through Immer's proxies is slow.
function getOriginalState(draft: SyncState): SyncState {
  return original(draft) ?? draft;
}

/** Every action here follows a successful storage write, so memory is never ahead of the device. */
export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    entryAdded(draft, { payload: entry }: PayloadAction<OutboxEntry>) {
      const { outbox, serverRecords } = getOriginalState(draft);
      draft.outbox = [...outbox, entry];
      draft.lastSequence = entry.sequence;
      applyEntry(draft.overlay, serverRecords, entry);
    },
    entriesUpdated(draft, { payload: entries }: PayloadAction<OutboxEntry[]>) {
      const state = getOriginalState(draft);
      const entriesById = new Map(entries.map(entry => [entry.id, entry]));
      const outbox = state.outbox
        .map(entry => entriesById.get(entry.id) ?? entry)
        .sort((a, b) => a.sequence - b.sequence);
      // An acknowledgement changes no patch, and a rebuild after each request would slow a long upload quadratically.
      if (entries.every(entry => entry.status === 'acknowledged')) {
        return { ...state, outbox };
      }
      return rebuildState(state, {
        outbox,
        lastSequence: Math.max(state.lastSequence, ...entries.map(entry => entry.sequence)),
      });
    },
    entriesRemoved(draft, { payload: ids }: PayloadAction<string[]>) {
      const state = getOriginalState(draft);
      const removedIds = new Set(ids);
      return rebuildState(state, { outbox: state.outbox.filter(entry => !removedIds.has(entry.id)) });
    },
    pagePulled(draft, { payload }: PayloadAction<{ records: ServerRecord[]; feedPosition: FeedPosition }>) {
      const state = getOriginalState(draft);
      return rebuildState(state, {
        serverRecords: mergeRecords(state.serverRecords, payload.records),
        feedPosition: payload.feedPosition,
      });
    },
    salesLoaded(draft, { payload }: PayloadAction<{ date: BusinessDate; records: ServerRecord[] }>) {
      const state = getOriginalState(draft);
      return rebuildState(state, {
        serverRecords: mergeRecords(state.serverRecords, payload.records),
        loadedSaleDates: [...new Set([...state.loadedSaleDates, payload.date])],
      });
    },
  },
  extraReducers: builder => {
    builder.addCase(shopOpened, (_state, { payload: { snapshot } }) => {
      const { records, outbox, lastSequence, feedPosition } = snapshot;
      return rebuildState(initialState, {
        serverRecords: mergeRecords({}, records),
        outbox,
        lastSequence,
        feedPosition,
      });
    });
  },
});

export const { entryAdded, entriesUpdated, entriesRemoved, pagePulled, salesLoaded } = syncSlice.actions;
