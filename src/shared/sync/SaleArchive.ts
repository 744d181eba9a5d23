import { getBusinessDate, type BusinessDate } from '@tiemloc/domain';
import type { JsonStorage } from './JsonStorage';
import type { ServerRecord } from './records';

const DAY_PREFIX = 'day/';
const SALE_PREFIX = 'sale/';
const createDayKey = (date: BusinessDate): string => DAY_PREFIX + date;
const createSaleKey = (id: string): string => SALE_PREFIX + id;

/** Synced sales, indexed by date. They have their own database, so that start-up never lists their keys. */
export class SaleArchive {
  constructor(private readonly storage: JsonStorage) {}

  readSale(id: string): Promise<ServerRecord<'sales'> | undefined> {
    return this.storage.read(createSaleKey(id));
  }

  /** Returns the sales that exist. */
  readSales(ids: readonly string[]): Promise<ServerRecord<'sales'>[]> {
    return this.storage.readValues(ids.map(createSaleKey));
  }

  async readDay(date: BusinessDate): Promise<ServerRecord<'sales'>[]> {
    return this.readSales((await this.storage.read<string[]>(createDayKey(date))) ?? []);
  }

  filter(predicate: (record: ServerRecord) => boolean): Promise<ServerRecord[]> {
    return this.storage.filterValues(SALE_PREFIX, predicate);
  }

  /** Idempotent. The index is written first, so an interruption leaves no sale that pruning cannot find. */
  async write(records: readonly ServerRecord<'sales'>[]): Promise<void> {
    if (records.length === 0) {
      return;
    }
    const indexEntries = records.map(({ value }) => ({
      id: value.id,
      dayKey: createDayKey(getBusinessDate(value.createdAt)),
    }));
    const idsByDayKey = await this.storage.readMany<string[]>([...new Set(indexEntries.map(entry => entry.dayKey))]);
    for (const { id, dayKey } of indexEntries) {
      const ids = idsByDayKey.get(dayKey) ?? [];
      ids.push(id);
      idsByDayKey.set(dayKey, ids);
    }
    await this.storage.write(Object.fromEntries([...idsByDayKey].map(([dayKey, ids]) => [dayKey, [...new Set(ids)]])));
    await this.storage.write(Object.fromEntries(records.map(record => [createSaleKey(record.value.id), record])));
  }

  /** The ids stay in the index, which may name sales that do not exist. */
  remove(ids: readonly string[]): Promise<void> {
    return this.storage.remove(ids.map(createSaleKey));
  }

  async removeBefore(date: BusinessDate): Promise<void> {
    const dayKeys = (await this.storage.listKeys()).filter(
      key => key.startsWith(DAY_PREFIX) && key < createDayKey(date),
    );
    const idsByDayKey = await this.storage.readMany<string[]>(dayKeys);
    await this.storage.remove([...[...idsByDayKey.values()].flat().map(createSaleKey), ...dayKeys]);
  }

  clear(): Promise<void> {
    return this.storage.clear();
  }
}
