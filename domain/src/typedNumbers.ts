const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:([., ])\d{3})(?:\1\d{3})*$/;
const CURRENCY_SUFFIX = /\s*(?:₫|đồng|đ|vnđ|vnd|d)$/;
const SCALED_AMOUNT = /^(\d+)(?:[.,](\d{1,3}))?\s*(k|nghìn|ngàn|tr|triệu)$/;

/** Parses "11000", "11.000", "11,000", "11k" or "1,5tr" to VND. Returns null for any other form. */
export function parseTypedPrice(text: string): number | null {
  const amount = text.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim().replace(CURRENCY_SUFFIX, '');
  if (/^\d+$/.test(amount) || GROUPED_INTEGER.test(amount)) {
    return Number(amount.replace(/\D/g, ''));
  }
  const [, whole, fraction = '', scale] = SCALED_AMOUNT.exec(amount) ?? [];
  if (whole === undefined || scale === undefined) {
    return null;
  }
  const thousandths = Number(whole + fraction.padEnd(3, '0'));
  return scale.startsWith('tr') ? thousandths * 1000 : thousandths;
}

/** True for "1.500": a Vietnamese thousands separator, or the only decimal key of a phone's keypad. */
export function isAmbiguousQuantity(text: string): boolean {
  return /^[1-9]\d{0,2}\.\d{3}$/.test(text.trim());
}

/** Parses "2", "1,5" or "1.5", with at most 3 decimals. Returns null for an ambiguous or any other form. */
export function parseTypedQuantity(text: string): number | null {
  const quantity = text.trim();
  if (!/^(\d+|\d*[.,]\d{1,3})$/.test(quantity) || isAmbiguousQuantity(quantity)) {
    return null;
  }
  return Number(quantity.replace(',', '.'));
}
