import { errors, jwtVerify, SignJWT } from 'jose';
import type { Dependencies } from '../../dependencies';
import { deriveKey } from '../../deriveKey';

const ACCESS_TOKEN_LIFETIME_MS = 60 * 60 * 1000;
const ALGORITHM = 'HS256';
const KEY_PURPOSE = 'access-token';

export function signAccessToken({ settings, clock }: Dependencies, sessionId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(sessionId)
    .setExpirationTime(new Date(clock.now().getTime() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(deriveKey(settings, KEY_PURPOSE));
}

/** Returns the session id, or undefined when `accessToken` is malformed, forged or expired. */
export async function verifyAccessToken(
  { settings, clock }: Dependencies,
  accessToken: string,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(accessToken, deriveKey(settings, KEY_PURPOSE), {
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
