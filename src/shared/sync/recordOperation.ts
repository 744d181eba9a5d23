import type { UnknownAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { AppThunk } from '../redux/AppThunk';
import { getChangedSlices, localReducer } from '../redux/localReducer';
import type { Operation, OutboxEntry } from './OutboxEntry';
import { runStorageTask } from './runStorageTask';
import { entriesStored, entryAdded } from './syncActions';
import { selectRejectedEntries } from './syncSelectors';

interface RecordOptions {
  /** An action on local state that must be stored in the same write, such as emptying the cart. */
  localAction?: UnknownAction;
  /** The operation corrects a rejected entry with the same endpoint and record, and replaces it. */
  replacesRejected?: boolean;
}

function hasSameTarget(first: Operation, second: Operation): boolean {
  return first.request.endpoint === second.request.endpoint && first.patches[0].id === second.patches[0].id;
}

/** The only way in which the app changes synced data. Resolves once the operation is stored; the upload follows. */
export function recordOperation(
  operation: Operation,
  { localAction, replacesRejected }: RecordOptions = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, { dependencies }) =>
    dispatch(
      runStorageTask(async storage => {
        const state = getState();
        const replacedEntry = replacesRejected
          ? selectRejectedEntries(state).find(entry => hasSameTarget(entry, operation))
          : undefined;
        const entry: OutboxEntry = {
          ...operation,
          id: replacedEntry?.id ?? createUuid(),
          sequence: state.sync.lastSequence + 1,
          createdAt: dependencies.clock.now().toISOString(),
          status: 'pending',
        };
        const localSlices = localAction && getChangedSlices(state.local, localReducer(state.local, localAction));
        await storage.writeEntries([entry], entry.sequence, localSlices);
        dispatch(replacedEntry ? entriesStored([entry]) : entryAdded(entry));
        if (localAction) {
          dispatch(localAction);
        }
      }),
    );
}
