import type { KeyValueStorage } from '../../services/keyValueStorage/KeyValueStorage';
import { splitIntoChunks } from './splitIntoChunks';

export class StorageError extends Error {
  override name = 'StorageError';
}

/** JSON values over a key-value store. */
export class JsonStorage {
  constructor(private readonly storage: KeyValueStorage) {}

  listKeys(): Promise<string[]> {
    return this.storage.getAllKeys();
  }

  /** Returns the values of the keys that exist. */
  async readMany<Value>(keys: readonly string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    await this.visitValues<Value>(keys, (value, key) => values.set(key, value));
    return values;
  }

  async readValues<Value>(keys: readonly string[]): Promise<Value[]> {
    const values: Value[] = [];
    await this.visitValues<Value>(keys, value => values.push(value));
    return values;
  }

  async read<Value>(key: string): Promise<Value | undefined> {
    return (await this.readMany<Value>([key])).get(key);
  }

  /** Returns the values under `keyPrefix` that satisfy `predicate`, without holding all values in memory. */
  async filterValues<Value>(keyPrefix: string, predicate: (value: Value) => boolean): Promise<Value[]> {
    const values: Value[] = [];
    for (const chunk of splitIntoChunks((await this.listKeys()).filter(key => key.startsWith(keyPrefix)))) {
      values.push(...(await this.readValues<Value>(chunk)).filter(predicate));
    }
    return values;
  }

  /** Stores all values or none. */
  async write(values: Record<string, unknown>): Promise<void> {
    const jsonByKey = Object.fromEntries(Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]));
    try {
      await this.storage.setMany(jsonByKey);
    } catch (cause) {
      throw Object.assign(new StorageError(`Failed to write ${Object.keys(values).length} keys`), { cause });
    }
  }

  async remove(keys: readonly string[]): Promise<void> {
    try {
      for (const chunk of splitIntoChunks(keys)) {
        await this.storage.removeMany(chunk);
      }
    } catch (cause) {
      throw Object.assign(new StorageError(`Failed to remove ${keys.length} keys`), { cause });
    }
  }

  clear(): Promise<void> {
    return this.storage.clear();
  }

  private async visitValues<Value>(
    keys: readonly string[],
    visitValue: (value: Value, key: string) => void,
  ): Promise<void> {
    for (const chunk of splitIntoChunks(keys)) {
      const jsonByKey = await this.storage.getMany(chunk);
      for (const key of chunk) {
        const json = jsonByKey[key];
        if (typeof json === 'string') {
          visitValue(JSON.parse(json) as Value, key);
        }
      }
    }
  }
}
