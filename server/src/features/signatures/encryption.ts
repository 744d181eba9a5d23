import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Settings } from '../../dependencies';
import { deriveKey } from '../../deriveKey';

const KEY_PURPOSE = 'signature-secrets';

/** Returns a compact JWE, encrypted with AES-256-GCM. */
export function encryptSecret(settings: Settings, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(settings, KEY_PURPOSE));
}

export async function decryptSecret(settings: Settings, encryptedSecret: string): Promise<string> {
  const { plaintext } = await compactDecrypt(encryptedSecret, deriveKey(settings, KEY_PURPOSE));
  return Buffer.from(plaintext).toString();
}
