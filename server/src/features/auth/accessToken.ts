import { errors, jwtVerify, SignJWT } from 'jose';
import { subtle } from 'node:crypto';
import { createMemoizedFunction } from '../../createMemoizedFunction';
import type { Dependencies, Settings } from '../../dependencies';
import { deriveKey } from '../../deriveKey';

const ACCESS_TOKEN_LIFETIME_MS = 60 * 60 * 1000;
const ALGORITHM = 'HS256';
const KEY_PURPOSE = 'access-token';

/** Given raw bytes, jose would import the key on every request. */
const getSigningKey = createMemoizedFunction((settings: Settings) =>
  subtle.importKey('raw', deriveKey(settings, KEY_PURPOSE), { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]),
);

export async function signAccessToken({ settings, clock }: Dependencies, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(sessionId)
    .setExpirationTime(new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(await getSigningKey(settings));
}

/** Returns the session id, or undefined when `accessToken` is malformed, forged or expired. */
export async function verifyAccessToken(
  { settings, clock }: Dependencies,
  accessToken: string,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(accessToken, await getSigningKey(settings), {
      algorithms: [ALGORITHM],
      currentDate: clock.now(),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
