// These functions copy only the collections that change, so that selectors over the others keep their results.
import type { RecordTable, ServerRecord } from './records';

export function mergeRecords(
  table: RecordTable<ServerRecord>,
  records: readonly ServerRecord[],
): RecordTable<ServerRecord> {
  const changedCollections: RecordTable<ServerRecord> = {};
  for (const record of records) {
    (changedCollections[record.collection] ??= { ...table[record.collection] })[record.value.id] = record;
  }
  return { ...table, ...changedCollections };
}

export function omitRecords(
  table: RecordTable<ServerRecord>,
  records: readonly ServerRecord[],
): RecordTable<ServerRecord> {
  const changedCollections: RecordTable<ServerRecord> = {};
  for (const { collection, value } of records) {
    delete (changedCollections[collection] ??= { ...table[collection] })[value.id];
  }
  return { ...table, ...changedCollections };
}
