import { InMemoryServer } from '../../test/server/InMemoryServer';
import { realBackend, type Backend } from '../support/apiClient';

export const inMemoryServer = new InMemoryServer();

/** Contract tests run against both, so that Jest's in-memory server cannot drift from the real one. */
export const backends: Record<string, Backend> = {
  'real server': realBackend,
  'in-memory server': {
    adapter: inMemoryServer.adapter,
    readSmsCode: phone => Promise.resolve(inMemoryServer.codesByPhone.get(phone) ?? ''),
  },
};
