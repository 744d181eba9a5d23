import { v4 as createUuid } from 'uuid';
import type { AppThunk } from '../redux/AppThunk';
import type { Operation, OutboxEntry } from './OutboxEntry';
import type { ShopStorage } from './ShopStorage';
import { splitIntoChunks } from './splitIntoChunks';
import { entriesStored } from './syncActions';

/** Adds or replaces the entries, on the device and then in memory. Dispatch it inside a storage task. */
export function storeEntries(storage: ShopStorage, entries: readonly OutboxEntry[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const chunk of splitIntoChunks(entries)) {
      const lastSequence = Math.max(getState().sync.lastSequence, ...chunk.map(entry => entry.sequence));
      await storage.writeEntries(chunk, lastSequence);
      dispatch(entriesStored(chunk));
    }
  };
}

/** Puts new operations, or existing entries, at the end of the outbox as pending entries. */
export function appendEntries(
  storage: ShopStorage,
  operations: readonly (Operation | OutboxEntry)[],
): AppThunk<Promise<void>> {
  return (dispatch, getState, { dependencies }) => {
    const entries = operations.map((operation, index): OutboxEntry => ({
      id: createUuid(),
      createdAt: dependencies.clock.now().toISOString(),
      ...operation,
      sequence: getState().sync.lastSequence + 1 + index,
      status: 'pending',
      rejection: undefined,
    }));
    return dispatch(storeEntries(storage, entries));
  };
}
