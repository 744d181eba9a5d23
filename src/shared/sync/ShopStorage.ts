import type { Dependencies } from '../../dependencies';
import { CatalogStorage } from '../redux/catalog/CatalogStorage';
import { initialFeedPosition, type FeedPosition } from './FeedPosition';
import { JsonStorage } from './JsonStorage';
import type { OutboxEntry } from './OutboxEntry';
import { createRecordKey, isSaleRecord, type ServerRecord } from './records';
import { SaleArchive } from './SaleArchive';

/** docs/sync.md describes the format. A change to it needs a new version and a migration in `load`. */
const FORMAT_VERSION = 1;

const RECORD_PREFIX = 'record/';
const OUTBOX_PREFIX = 'outbox/';
const LOCAL_PREFIX = 'local/';

/** Device-only state by slice name. */
export type LocalSlices = Record<string, unknown>;

export interface ShopSnapshot {
  records: ServerRecord[];
  outbox: OutboxEntry[];
  lastSequence: number;
  feedPosition: FeedPosition;
  localSlices: LocalSlices;
}

export class UnsupportedFormatError extends Error {
  override name = 'UnsupportedFormatError';
}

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

function prefixLocalSlices(localSlices: LocalSlices): Record<string, unknown> {
  return Object.fromEntries(Object.entries(localSlices).map(([name, state]) => [LOCAL_PREFIX + name, state]));
}

/** One shop's data on the device. */
export class ShopStorage {
  readonly sales: SaleArchive;
  readonly catalog: CatalogStorage;
  private readonly storage: JsonStorage;

  constructor(openStorage: Dependencies['openStorage'], shopId: string) {
    this.storage = new JsonStorage(openStorage(`shop-${shopId}`));
    this.sales = new SaleArchive(new JsonStorage(openStorage(`shop-${shopId}-sales`)));
    this.catalog = new CatalogStorage(new JsonStorage(openStorage(`shop-${shopId}-catalog`)));
  }

  /** Reads everything but synced sales. A failed read throws, and nothing is written. */
  async load(): Promise<ShopSnapshot> {
    const values = await this.storage.readMany<unknown>(await this.storage.listKeys());
    const formatVersion = values.get('formatVersion');
    if (formatVersion === undefined) {
      await this.storage.write({ formatVersion: FORMAT_VERSION });
    } else if (formatVersion !== FORMAT_VERSION) {
      throw new UnsupportedFormatError(
        `formatVersion is ${JSON.stringify(formatVersion)}; this release reads ${FORMAT_VERSION}`,
      );
    }
    const pairs = [...values];
    const listPairs = (prefix: string): [string, unknown][] => pairs.filter(([key]) => key.startsWith(prefix));
    return {
      records: listPairs(RECORD_PREFIX).map(([, record]) => record as ServerRecord),
      outbox: listPairs(OUTBOX_PREFIX)
        .map(([, entry]) => entry as OutboxEntry)
        .sort((a, b) => a.sequence - b.sequence),
      lastSequence: (values.get('lastSequence') as number | undefined) ?? 0,
      feedPosition: (values.get('feedPosition') as FeedPosition | undefined) ?? initialFeedPosition,
      localSlices: Object.fromEntries(
        listPairs(LOCAL_PREFIX).map(([key, state]) => [key.slice(LOCAL_PREFIX.length), state]),
      ),
    };
  }

  /** Stores the entries, the sequence counter and the local state that changes with them, atomically. */
  writeEntries(entries: readonly OutboxEntry[], lastSequence: number, localSlices: LocalSlices = {}): Promise<void> {
    return this.storage.write({
      ...Object.fromEntries(entries.map(entry => [OUTBOX_PREFIX + entry.id, entry])),
      lastSequence,
      ...prefixLocalSlices(localSlices),
    });
  }

  removeEntries(ids: readonly string[]): Promise<void> {
    return this.storage.remove(ids.map(id => OUTBOX_PREFIX + id));
  }

  writeLocalSlices(localSlices: LocalSlices): Promise<void> {
    return this.storage.write(prefixLocalSlices(localSlices));
  }

  /** The position is written last, so an interrupted page is pulled again. */
  async writePage(records: readonly ServerRecord[], feedPosition: FeedPosition): Promise<void> {
    const { sales, others } = partitionRecords(records);
    await this.sales.write(sales);
    const recordsByKey = Object.fromEntries(others.map(record => [createStorageKey(record), record]));
    await this.storage.write({ ...recordsByKey, feedPosition });
  }

  /** Returns the stored copy of each of `records` that has one. */
  async readCopies(records: readonly ServerRecord[]): Promise<ServerRecord[]> {
    const { sales, others } = partitionRecords(records);
    const otherCopies = await this.storage.readMany<ServerRecord>(others.map(createStorageKey));
    return [...otherCopies.values(), ...(await this.sales.readSales(sales.map(sale => sale.value.id)))];
  }

  async filterRecords(predicate: (record: ServerRecord) => boolean): Promise<ServerRecord[]> {
    return [...(await this.storage.filterValues(RECORD_PREFIX, predicate)), ...(await this.sales.filter(predicate))];
  }

  async removeRecords(records: readonly ServerRecord[]): Promise<void> {
    const { sales, others } = partitionRecords(records);
    await this.sales.remove(sales.map(sale => sale.value.id));
    await this.storage.remove(others.map(createStorageKey));
  }

  async clear(): Promise<void> {
    await this.storage.clear();
    await this.sales.clear();
    await this.catalog.clear();
  }
}
