import type { Dependencies } from '../../dependencies';
import { CatalogStorage } from '../redux/catalog/CatalogStorage';
import { initialFeedPosition, type FeedPosition } from './FeedPosition';
import { JsonStorage } from './JsonStorage';
import type { OutboxEntry } from './OutboxEntry';
import { createRecordKey, type ServerRecord } from './records';
import { RECORD_PREFIX, RecordStorage } from './RecordStorage';
import { SaleArchive } from './SaleArchive';

/** docs/sync.md describes the format. A change to it needs a new version and a migration in `load`. */
const FORMAT_VERSION = 1;

const DEBT_ENTRY_PREFIX = RECORD_PREFIX + createRecordKey('debtEntries', '');
const OUTBOX_PREFIX = 'outbox/';
const LOCAL_PREFIX = 'local/';

/** Device-only state by slice name. */
export type LocalSlices = Record<string, unknown>;

export interface ShopSnapshot {
  records: ServerRecord[];
  /** The storage keys of the debt entries, which `records` omits. */
  debtEntryKeys: string[];
  outbox: OutboxEntry[];
  lastSequence: number;
  feedPosition: FeedPosition;
  localSlices: LocalSlices;
}

export class UnsupportedFormatError extends Error {
  override name = 'UnsupportedFormatError';
}

function prefixLocalSlices(localSlices: LocalSlices): Record<string, unknown> {
  return Object.fromEntries(Object.entries(localSlices).map(([name, state]) => [LOCAL_PREFIX + name, state]));
}

/** One shop's data on the device. */
export class ShopStorage {
  readonly sales: SaleArchive;
  readonly records: RecordStorage;
  readonly catalog: CatalogStorage;
  private readonly storage: JsonStorage;

  constructor(openStorage: Dependencies['openStorage'], shopId: string) {
    this.storage = new JsonStorage(openStorage(`shop-${shopId}`));
    this.sales = new SaleArchive(new JsonStorage(openStorage(`shop-${shopId}-sales`)));
    this.records = new RecordStorage(this.storage, this.sales);
    this.catalog = new CatalogStorage(new JsonStorage(openStorage(`shop-${shopId}-catalog`)));
  }

  /** Reads everything but synced sales and debt entries. A failed read throws, and nothing is written. */
  async load(): Promise<ShopSnapshot> {
    const keys = await this.storage.listKeys();
    const records = await this.records.read(
      keys.filter(key => !key.startsWith(DEBT_ENTRY_PREFIX) && key.startsWith(RECORD_PREFIX)),
    );
    const values = await this.storage.readMany<unknown>(keys.filter(key => !key.startsWith(RECORD_PREFIX)));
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
      records,
      debtEntryKeys: keys.filter(key => key.startsWith(DEBT_ENTRY_PREFIX)),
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

  async clear(): Promise<void> {
    await this.storage.clear();
    await this.sales.clear();
    await this.catalog.clear();
  }
}
