import type { UnknownAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import type { BusinessDate } from '@tiemloc/domain';
import { shopOpened } from '../redux/session/sessionActions';
import { initialFeedPosition, type FeedPosition } from './FeedPosition';
import type { OutboxEntry } from './OutboxEntry';
import { applyEntries, type Overlay } from './overlay';
import { mergeRecords, omitRecords, type RecordTable } from './recordTables';
import {
  debtEntriesLoaded,
  entriesRemoved,
  entriesStored,
  entryAdded,
  pagePulled,
  recordsRemoved,
  salesLoaded,
} from './syncActions';

interface SyncState {
  serverRecords: RecordTable;
  /** Only the records that outbox entries affect, with the patches applied. */
  overlay: Overlay;
  /** In sequence order. */
  outbox: OutboxEntry[];
  lastSequence: number;
  feedPosition: FeedPosition;
  /** The dates whose sales are in memory. */
  loadedSaleDates: BusinessDate[];
  hasLoadedDebtEntries: boolean;
}

const initialState: SyncState = {
  serverRecords: {},
  overlay: {},
  outbox: [],
  lastSequence: 0,
  feedPosition: initialFeedPosition,
  loadedSaleDates: [],
  hasLoadedDebtEntries: false,
};

/** An overlay collection that comes out equal keeps its identity, so that selectors over it keep their results. */
function rebuildState(state: SyncState, changes: Partial<SyncState>): SyncState {
  const nextState = { ...state, ...changes };
  const overlay = applyEntries({}, nextState.serverRecords, nextState.outbox);
  return { ...nextState, overlay: copyWithStructuralSharing(state.overlay, overlay) };
}

function mergeEntries(state: SyncState, entries: OutboxEntry[]): SyncState {
  const ids = new Set(entries.map(entry => entry.id));
  const outbox = [...state.outbox.filter(entry => !ids.has(entry.id)), ...entries].sort(
    (a, b) => a.sequence - b.sequence,
  );
  // An acknowledgement changes no patch, and a rebuild after each request would slow a long upload quadratically.
  if (entries.every(entry => entry.status === 'acknowledged')) {
    return { ...state, outbox };
  }
  return rebuildState(state, {
    outbox,
    lastSequence: Math.max(state.lastSequence, ...entries.map(entry => entry.sequence)),
  });
}

/** Not a `createSlice`: Immer would visit and freeze every record, which slows a large shop's start-up. */
export function syncReducer(state = initialState, action: UnknownAction): SyncState {
  if (shopOpened.match(action)) {
    const { records, debtEntryKeys, outbox, lastSequence, feedPosition } = action.payload.snapshot;
    return rebuildState(initialState, {
      serverRecords: mergeRecords({}, records),
      outbox,
      lastSequence,
      feedPosition,
      hasLoadedDebtEntries: debtEntryKeys.length === 0,
    });
  }
  if (debtEntriesLoaded.match(action)) {
    const { records, isComplete } = action.payload;
    const serverRecords = mergeRecords(state.serverRecords, records);
    // No debt is shown before the last chunk, so the overlay needs only one rebuild.
    return isComplete
      ? rebuildState(state, { serverRecords, hasLoadedDebtEntries: true })
      : { ...state, serverRecords };
  }
  if (entryAdded.match(action)) {
    const entry = action.payload;
    const overlay = applyEntries(state.overlay, state.serverRecords, [entry]);
    return { ...state, outbox: [...state.outbox, entry], lastSequence: entry.sequence, overlay };
  }
  if (entriesStored.match(action)) {
    return mergeEntries(state, action.payload);
  }
  if (entriesRemoved.match(action)) {
    const removedIds = new Set(action.payload);
    return rebuildState(state, { outbox: state.outbox.filter(entry => !removedIds.has(entry.id)) });
  }
  if (pagePulled.match(action)) {
    const { records, feedPosition } = action.payload;
    return rebuildState(state, { serverRecords: mergeRecords(state.serverRecords, records), feedPosition });
  }
  if (recordsRemoved.match(action)) {
    return rebuildState(state, { serverRecords: omitRecords(state.serverRecords, action.payload) });
  }
  if (salesLoaded.match(action)) {
    const { date, records } = action.payload;
    return rebuildState(state, {
      serverRecords: mergeRecords(state.serverRecords, records),
      loadedSaleDates: [...new Set([...state.loadedSaleDates, date])],
    });
  }
  return state;
}
