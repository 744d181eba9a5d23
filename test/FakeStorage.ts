import type { KeyValueStorage } from '../src/services/keyValueStorage/KeyValueStorage';

const MAX_KEYS_PER_CALL = 998;

/** A device's databases in memory, with AsyncStorage's key limit and failures on demand. */
export class FakeStorage {
  failsReads = false;
  failsWrites = false;
  /** Called once for each write. Replace it to fail single writes. */
  shouldFailWrite = (): boolean => this.failsWrites;
  /** Called before each read of values. Replace it to delay or fail single reads. */
  beforeRead: (keys: string[]) => Promise<void> = () => Promise.resolve();
  readonly databases = new Map<string, Map<string, string>>();

  readonly open = (databaseName: string): KeyValueStorage => {
    const values = this.databases.get(databaseName) ?? new Map<string, string>();
    this.databases.set(databaseName, values);
    return {
      getAllKeys: () => this.run('read', [], () => [...values.keys()]),
      getMany: async keys => {
        await this.beforeRead(keys);
        return this.run('read', keys, () => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])));
      },
      setMany: entries =>
        this.run('write', Object.keys(entries), () =>
          Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
        ),
      removeMany: keys => this.run('write', keys, () => keys.forEach(key => values.delete(key))),
      clear: () => this.run('write', [], () => values.clear()),
    };
  };

  private run<Result>(kind: 'read' | 'write', keys: string[], operation: () => Result): Promise<Result> {
    if (keys.length > MAX_KEYS_PER_CALL) {
      return Promise.reject(new Error(`${keys.length} keys exceed the limit of ${MAX_KEYS_PER_CALL}`));
    }
    const shouldFail = kind === 'read' ? this.failsReads : this.shouldFailWrite();
    return shouldFail ? Promise.reject(new Error(`Simulated ${kind} failure`)) : Promise.resolve(operation());
  }
}
