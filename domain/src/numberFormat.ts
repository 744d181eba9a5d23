import { convertToThousandths } from './quantity';

const MINUS_SIGN = '−';

/** Formats an integer with Vietnamese digit grouping: 1250000 → "1.250.000". */
export function formatInteger(value: number): string {
  const digits = String(Math.abs(value)).replace(/\B(?=(\d{3})+$)/g, '.');
  return value < 0 ? MINUS_SIGN + digits : digits;
}

/** A no-break space keeps the currency sign on the amount's line. */
export function formatVnd(amountVnd: number): string {
  return `${formatInteger(amountVnd)}\u00a0₫`;
}

/** Formats with a decimal comma and no grouping, so that parseTypedQuantity reads the result back. */
export function formatQuantity(qty: number): string {
  const text = String(Math.abs(convertToThousandths(qty)) / 1000).replace('.', ',');
  return qty < 0 ? MINUS_SIGN + text : text;
}
