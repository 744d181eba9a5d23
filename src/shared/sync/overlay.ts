import type { OutboxEntry } from './OutboxEntry';
import type { Collection, RecordPatch, SyncedRecord } from './records';
import type { RecordTable } from './recordTables';

/** Patched records by collection, then by id. */
export type Overlay = Partial<Record<Collection, Record<string, SyncedRecord>>>;

function applyPatch(record: SyncedRecord, patch: RecordPatch): SyncedRecord {
  const patchedRecord: Record<string, unknown> = { ...record, ...patch.set };
  for (const [field, addend] of Object.entries<number>(patch.add ?? {})) {
    patchedRecord[field] = (patchedRecord[field] as number) + addend;
  }
  return patchedRecord as SyncedRecord;
}

/** Returns `overlay` with the patched version of each record that `entries` affect. */
export function applyEntries(overlay: Overlay, serverRecords: RecordTable, entries: readonly OutboxEntry[]): Overlay {
  const changedCollections: Overlay = {};
  for (const { patches, sequence, status } of entries) {
    for (const patch of patches) {
      const { collection, id } = patch;
      const serverRecord = serverRecords[collection]?.get(id);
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
