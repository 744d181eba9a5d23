const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ'; // I and O are excluded because they resemble 1 and 0.

/** Maps an account's nth sign-in (from 1) to a unique prefix: A to Z, then AA, AB and so on. */
export function createReceiptPrefix(signInNumber: number): string {
  if (signInNumber === 0) {
    return '';
  }
  const index = signInNumber - 1;
  return createReceiptPrefix(Math.floor(index / ALPHABET.length)) + ALPHABET.charAt(index % ALPHABET.length);
}

export function formatReceiptNumber(prefix: string, counter: number): string {
  return prefix + String(counter).padStart(4, '0');
}
