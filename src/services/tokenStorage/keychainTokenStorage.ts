import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { Credentials, TokenStorage } from './TokenStorage';

const SERVICE = 'vn.tiemloc.app.session';

export const keychainTokenStorage: TokenStorage = {
  async load() {
    const entry = await getGenericPassword({ service: SERVICE });
    return entry ? (JSON.parse(entry.password) as Credentials) : null;
  },

  async save(credentials) {
    const result = await setGenericPassword(credentials.userId, JSON.stringify(credentials), {
      service: SERVICE,
      // Readable while the screen is locked, and excluded from backups: a restored phone must get its own session.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the credentials of service ${SERVICE}`);
    }
  },

  async clear() {
    await resetGenericPassword({ service: SERVICE });
  },
};
