import type { ChangedRecords } from '../api/generated';

export type Collection = keyof ChangedRecords;
export type RecordOf<Name extends Collection> = NonNullable<ChangedRecords[Name]>[number];
export type SyncedRecord = RecordOf<Collection>;

/** The server's copy of a record. */
export interface ServerRecord<Name extends Collection = Collection> {
  collection: Name;
  value: RecordOf<Name>;
  /** Outbox entries up to this sequence were settled before the pull, so `value` already includes their effects. */
  includedSequence: number;
  /** The `restoreId` of the page that returned the record. */
  restoreId?: string;
}

type NumericField<Value> = { [Field in keyof Value]: Value[Field] extends number ? Field : never }[keyof Value];

/** The expected effect of an outbox entry on one record. It is shown until the server's copy includes it. */
export type RecordPatch = {
  [Name in Collection]: {
    collection: Name;
    id: string;
    /** The starting value when the record does not exist yet. */
    initial?: RecordOf<Name>;
    set?: Partial<RecordOf<Name>>;
    /** Integers to add to numeric fields. */
    add?: Partial<Record<NumericField<RecordOf<Name>>, number>>;
  };
}[Collection];

export function isSaleRecord(record: ServerRecord): record is ServerRecord<'sales'> {
  return record.collection === 'sales';
}

export function createRecordKey(collection: Collection, id: string): string {
  return `${collection}/${id}`;
}
