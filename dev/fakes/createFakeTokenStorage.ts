import type { KeyValueStorage } from '../../src/services/keyValueStorage/KeyValueStorage';
import type { TokenStorage } from '../../src/services/tokenStorage/TokenStorage';
import { JsonStorage } from '../../src/shared/sync/JsonStorage';

const KEY = 'credentials';

/** Keeps the tokens unencrypted in `keyValueStorage`. */
export function createFakeTokenStorage(keyValueStorage: KeyValueStorage): TokenStorage {
  const storage = new JsonStorage(keyValueStorage);
  return {
    load: async () => (await storage.read(KEY)) ?? null,
    save: credentials => storage.write({ [KEY]: credentials }),
    clear: () => storage.clear(),
  };
}
