import { createHmac } from 'node:crypto';
import type { Settings } from './dependencies';

/** Derives an independent 256-bit key for `purpose` from the root secret. */
export function deriveKey(settings: Settings, purpose: string): Buffer {
  return createHmac('sha256', settings.secret).update(purpose).digest();
}

export function createKeyedHash(settings: Settings, purpose: string, text: string): string {
  return createHmac('sha256', deriveKey(settings, purpose)).update(text).digest('base64url');
}
