import { createReceiptPrefix, normalizePhone } from '@tiemloc/domain';
import { randomInt, randomUUID } from 'node:crypto';
import type { Tokens } from '../../../src/shared/api/generated';
import type { InMemoryServer } from '../InMemoryServer';
import { ShopData } from '../ShopData';
import { HttpError, type Handlers, type User } from '../types';

function parsePhone(text: string): string {
  const phone = normalizePhone(text);
  if (phone === null) {
    throw new HttpError(400, 'validation_failed');
  }
  return phone;
}

function issueTokens(server: InMemoryServer, user: User): Tokens {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
  server.usersByAccessToken.set(tokens.accessToken, user);
  server.usersByRefreshToken.set(tokens.refreshToken, user);
  return tokens;
}

export const accountHandlers = {
  requestCode({ codeRequest }, { server }) {
    server.codesByPhone.set(parsePhone(codeRequest.phone), String(randomInt(100_000, 1_000_000)));
    return {};
  },

  verifyCode({ codeVerification }, { server }) {
    const phone = parsePhone(codeVerification.phone);
    if (server.codesByPhone.get(phone) !== codeVerification.code) {
      throw new HttpError(401, 'code_invalid');
    }
    server.codesByPhone.delete(phone);
    const user = server.usersByPhone.get(phone) ?? { id: randomUUID(), phone, signInCount: 0 };
    server.usersByPhone.set(phone, user);
    user.signInCount += 1;
    return {
      ...issueTokens(server, user),
      user: { id: user.id, phone },
      receiptPrefix: createReceiptPrefix(user.signInCount),
      shop: user.shop?.details,
    };
  },

  refreshTokens({ refreshRequest }, { server }) {
    const user = server.usersByRefreshToken.get(refreshRequest.refreshToken);
    if (!user) {
      throw new HttpError(401, 'unauthorized');
    }
    return issueTokens(server, user);
  },

  signOut: () => ({}),

  createShop({ shopInput }, { user }) {
    user.shop ??= new ShopData({
      id: randomUUID(),
      ownerId: user.id,
      taxCode: null,
      bankAccount: null,
      taxRegime: 'household',
      activityGroup: 'goods',
      autoIssuesInvoices: false,
      tier: 'Member',
      stampCount: 0,
      lifetimeStamps: 0,
      ...shopInput,
    });
    return user.shop.details;
  },

  updateShop: ({ shopUpdate }, { shop }) => shop.put('shops', { ...shop.details, ...shopUpdate }),
} satisfies Handlers;
