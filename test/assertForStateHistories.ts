import type { UnknownAction } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { rootReducer, type RootState } from '../src/shared/redux/rootReducer';
import { signedOut } from '../src/shared/redux/session/sessionActions';
import { advanceIndexes } from '../src/shared/redux/startIndexing';
import type { Collection, RecordOf, RecordPatch, SyncedRecord } from '../src/shared/sync/records';
import { entriesRemoved, entriesStored, entryAdded, pagePulled, recordsRemoved } from '../src/shared/sync/syncActions';
import { selectRecord } from '../src/shared/sync/syncSelectors';
import { TEST_NOW } from './TestPhone';

/** Spans several chunks, and lets one step change enough items for a full sort. */
const ID_COUNT = 700;
const ids = Array.from({ length: ID_COUNT }, (_, index) => `id-${index}`);
const stepKinds = ['pull', 'pull', 'pull', 'edit', 'edit', 'reject', 'discard', 'remove', 'signOut'] as const;

function createAction(
  { sync }: RootState,
  kind: (typeof stepKinds)[number],
  collection: Collection,
  values: SyncedRecord[],
): UnknownAction {
  const records = values.map(value => ({ collection, value, includedSequence: 0 }));
  const [value] = values as [SyncedRecord];
  const sequence = sync.lastSequence + 1;
  switch (kind) {
    case 'pull':
      return pagePulled({ records, feedPosition: sync.feedPosition });
    case 'edit':
      return entryAdded({
        id: `entry-${sequence}`,
        sequence,
        status: 'pending',
        createdAt: TEST_NOW,
        label: value.id,
        request: { endpoint: 'deleteItem', args: { id: value.id } },
        patches: [{ collection, id: value.id, initial: value, set: value } as RecordPatch],
      });
    case 'reject':
      return entriesStored(sync.outbox.slice(-1).map(entry => ({ ...entry, status: 'rejected' })));
    case 'discard':
      return entriesRemoved(sync.outbox.slice(0, 1).map(entry => entry.id));
    case 'remove':
      return recordsRemoved(records);
    case 'signOut':
      return signedOut();
  }
}

/**
 * Runs seeded random sync actions on one collection, with partial indexing between them. After each action,
 * `assertState` receives the state and its records, read one by one without any index.
 */
export function assertForStateHistories<Name extends Collection>(
  collection: Name,
  recordArbitrary: fc.Arbitrary<RecordOf<Name>>,
  assertState: (state: RootState, records: RecordOf<Name>[]) => void,
): void {
  const stepArbitrary = fc.record({
    kind: fc.constantFrom(...stepKinds),
    firstIndex: fc.oneof(fc.nat(5), fc.nat(ID_COUNT - 1)),
    recordCount: fc.constantFrom(1, 3, 140, ID_COUNT),
    templates: fc.array(recordArbitrary, { minLength: 1, maxLength: 5 }),
    indexingStepCount: fc.nat(12),
  });
  fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 8, maxLength: 12 }), steps => {
      let state = rootReducer(undefined, signedOut());
      for (const { kind, firstIndex, recordCount, templates, indexingStepCount } of steps) {
        const values = ids
          .slice(firstIndex, firstIndex + recordCount)
          .map((id, index) => ({ ...(templates[index % templates.length] as SyncedRecord), id }));
        state = rootReducer(state, createAction(state, kind, collection, values));
        for (let step = 0; step < indexingStepCount; step++) {
          advanceIndexes(state);
        }
        assertState(
          state,
          ids.map(id => selectRecord(state, collection, id)).filter(record => record !== undefined),
        );
      }
    }),
    { seed: 1, numRuns: 25 },
  );
}
