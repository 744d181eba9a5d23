import type { FeedPosition } from './FeedPosition';
import type { JsonStorage } from './JsonStorage';
import { createRecordKey, isSaleRecord, type ServerRecord } from './records';
import type { SaleArchive } from './SaleArchive';

export const RECORD_PREFIX = 'record/';

function createStorageKey({ collection, value }: ServerRecord): string {
  return RECORD_PREFIX + createRecordKey(collection, value.id);
}

/** Sales go to the archive, and all other records to the shop's main database. */
function partitionRecords(records: readonly ServerRecord[]): {
  sales: ServerRecord<'sales'>[];
  others: ServerRecord[];
} {
  return { sales: records.filter(isSaleRecord), others: records.filter(record => !isSaleRecord(record)) };
}

/** The server's copies of one shop's records, and the feed position that they belong to. */
export class RecordStorage {
  constructor(
    private readonly storage: JsonStorage,
    private readonly sales: SaleArchive,
  ) {}

  /** The position is written last, so an interrupted page is pulled again. */
  async writePage(records: readonly ServerRecord[], feedPosition: FeedPosition): Promise<void> {
    const { sales, others } = partitionRecords(records);
    await this.sales.write(sales);
    const recordsByKey = Object.fromEntries(others.map(record => [createStorageKey(record), record]));
    await this.storage.write({ ...recordsByKey, feedPosition });
  }

  /** Returns the records of the keys that exist. */
  read(storageKeys: readonly string[]): Promise<ServerRecord[]> {
    return this.storage.readValues(storageKeys);
  }

  /** Returns the stored copy of each of `records` that has one. */
  async readCopies(records: readonly ServerRecord[]): Promise<ServerRecord[]> {
    const { sales, others } = partitionRecords(records);
    const otherCopies = await this.read(others.map(createStorageKey));
    return [...otherCopies, ...(await this.sales.readSales(sales.map(sale => sale.value.id)))];
  }

  async filter(predicate: (record: ServerRecord) => boolean): Promise<ServerRecord[]> {
    return [...(await this.storage.filterValues(RECORD_PREFIX, predicate)), ...(await this.sales.filter(predicate))];
  }

  async remove(records: readonly ServerRecord[]): Promise<void> {
    const { sales, others } = partitionRecords(records);
    await this.sales.remove(sales.map(sale => sale.value.id));
    await this.storage.remove(others.map(createStorageKey));
  }
}
