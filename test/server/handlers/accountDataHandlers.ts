import type { Handlers } from '../types';

const EMPTY_ZIP_ARCHIVE = Buffer.from('PK\x05\x06'.padEnd(22, '\0'));

export const accountDataHandlers = {
  exportAccount: () => EMPTY_ZIP_ARCHIVE,

  getDeletionPolicy: () => ({ windowDays: 30 }),

  requestAccountDeletion(_args, { server, user }) {
    for (const usersByToken of [server.usersByAccessToken, server.usersByRefreshToken]) {
      usersByToken.forEach((tokenUser, token) => tokenUser === user && usersByToken.delete(token));
    }
    return {};
  },
} satisfies Handlers;
