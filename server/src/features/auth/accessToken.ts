import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { subtle } from 'node:crypto';
import { createMemoizedFunction } from '../../createMemoizedFunction';
import type { Dependencies, Settings } from '../../dependencies';
import { deriveKey } from '../../deriveKey';

const ACCESS_TOKEN_LIFETIME_MS = 60 * 60 * 1000;
const ALGORITHM = 'HS256';
const KEY_PURPOSE = 'access-token';
const MAX_CACHED_TOKENS = 5000;

interface Claims {
  /** The session id. */
  sub: string;
  /** The expiry, in seconds since 1970. */
  exp: number;
}

/** Given raw bytes, jose would import the key on every request. */
const getSigningKey = createMemoizedFunction((settings: Settings) =>
  subtle.importKey('raw', deriveKey(settings, KEY_PURPOSE), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

/** A device sends one token for an hour. Verifying its signature again would add 7% to a checkout's CPU time. */
const getClaimsCache = createMemoizedFunction<Settings, LRUCache<string, Claims>>(
  () => new LRUCache({ max: MAX_CACHED_TOKENS }),
);

export async function signAccessToken({ settings, clock }: Dependencies, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(sessionId)
    .setExpirationTime(new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getSigningKey(settings));
}

async function readClaims({ settings, clock }: Dependencies, accessToken: string): Promise<Claims | undefined> {
  try {
    const { payload } = await jwtVerify<Claims>(accessToken, await getSigningKey(settings), {
      algorithms: [ALGORITHM],
      currentDate: clock.now(),
    });
    getClaimsCache(settings).set(accessToken, payload);
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}

/** Returns the session id, or undefined when `accessToken` is malformed, forged or expired. */
export async function verifyAccessToken(dependencies: Dependencies, accessToken: string): Promise<string | undefined> {
  const { settings, clock } = dependencies;
  const claims = getClaimsCache(settings).get(accessToken) ?? (await readClaims(dependencies, accessToken));
  return claims && clock.now().getTime() < claims.exp * 1000 ? claims.sub : undefined;
}
