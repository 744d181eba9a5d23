import type { OutboxEntry } from './OutboxEntry';
import type { RecordPatch, RecordTable, ServerRecord, SyncedRecord } from './records';

function applyPatch(record: SyncedRecord, patch: RecordPatch): SyncedRecord {
  const patchedRecord: Record<string, unknown> = { ...record, ...patch.set };
  for (const [field, addend] of Object.entries<number>(patch.add ?? {})) {
    patchedRecord[field] = (patchedRecord[field] as number) + addend;
  }
  return patchedRecord as SyncedRecord;
}

/** Returns `overlay` with the patched version of each record that `entries` affect. */
export function applyEntries(
  overlay: RecordTable<SyncedRecord>,
  serverRecords: RecordTable<ServerRecord>,
  entries: readonly OutboxEntry[],
): RecordTable<SyncedRecord> {
  const changedCollections: RecordTable<SyncedRecord> = {};
  for (const { patches, sequence, status } of entries) {
    for (const patch of patches) {
      const { collection, id } = patch;
      const serverRecord = serverRecords[collection]?.[id];
      const currentRecord = (changedCollections[collection] ?? overlay[collection])?.[id] ?? serverRecord?.value;
      const isIncluded = sequence <= (serverRecord?.includedSequence ?? 0);
      // A rejected entry changes no record and no figure, but the record that it would create stays visible.
      const isWithheld = status === 'rejected' && (currentRecord !== undefined || patch.add !== undefined);
      const baseRecord = currentRecord ?? patch.initial;
      if (baseRecord && !isIncluded && !isWithheld) {
        (changedCollections[collection] ??= { ...overlay[collection] })[id] =
          status === 'rejected' ? baseRecord : applyPatch(baseRecord, patch);
      }
    }
  }
  return { ...overlay, ...changedCollections };
}
