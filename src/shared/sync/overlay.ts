import type { OutboxEntry } from './OutboxEntry';
import type { RecordPatch, RecordTable, ServerRecord, SyncedRecord } from './records';

function applyPatch(record: SyncedRecord, patch: RecordPatch): SyncedRecord {
  const patchedRecord: Record<string, unknown> = { ...record, ...patch.set };
  for (const [field, addend] of Object.entries<number>(patch.add ?? {})) {
    patchedRecord[field] = (patchedRecord[field] as number) + addend;
  }
  return patchedRecord as SyncedRecord;
}

/** Writes the patched version of each record that `entry` affects into `overlay`. */
export function applyEntry(
  overlay: RecordTable<SyncedRecord>,
  serverRecords: RecordTable<ServerRecord>,
  entry: OutboxEntry,
): void {
  for (const patch of entry.patches) {
    const serverRecord = serverRecords[patch.collection]?.[patch.id];
    const currentRecord = overlay[patch.collection]?.[patch.id] ?? serverRecord?.value;
    const isIncluded = entry.sequence <= (serverRecord?.includedSequence ?? 0);
    // A rejected entry changes no record and no figure, but the record that it would create stays visible.
    const isWithheld = entry.status === 'rejected' && (currentRecord !== undefined || patch.add !== undefined);
    const baseRecord = currentRecord ?? patch.initial;
    if (baseRecord && !isIncluded && !isWithheld) {
      (overlay[patch.collection] ??= {})[patch.id] =
        entry.status === 'rejected' ? baseRecord : applyPatch(baseRecord, patch);
    }
  }
}

export function buildOverlay(
  serverRecords: RecordTable<ServerRecord>,
  outbox: readonly OutboxEntry[],
): RecordTable<SyncedRecord> {
  const overlay: RecordTable<SyncedRecord> = {};
  for (const entry of outbox) {
    applyEntry(overlay, serverRecords, entry);
  }
  return overlay;
}
