import { RecordMap } from './RecordMap';
import type { Collection, ServerRecord } from './records';

/** The server's copies by collection. */
export type RecordTable = Partial<Record<Collection, RecordMap>>;

/** Replaces only the collections that change, so that selectors over the others keep their results. */
function updateTable(table: RecordTable, records: readonly ServerRecord[], method: 'merge' | 'omit'): RecordTable {
  const recordsByCollection: Partial<Record<Collection, ServerRecord[]>> = {};
  records.forEach(record => (recordsByCollection[record.collection] ??= []).push(record));
  const nextTable = { ...table };
  for (const collection of Object.keys(recordsByCollection) as Collection[]) {
    nextTable[collection] = (table[collection] ?? new RecordMap())[method](recordsByCollection[collection] ?? []);
  }
  return nextTable;
}

export function mergeRecords(table: RecordTable, records: readonly ServerRecord[]): RecordTable {
  return updateTable(table, records, 'merge');
}

export function omitRecords(table: RecordTable, records: readonly ServerRecord[]): RecordTable {
  return updateTable(table, records, 'omit');
}
