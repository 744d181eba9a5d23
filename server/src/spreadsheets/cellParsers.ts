import { createSearchKey, parseTypedPrice } from '@tiemloc/domain';
import type { Cell } from './Sheet';
import { CellError } from './spreadsheetErrors';

/** Receives a cell that is not blank, and throws CellError for a value that it cannot read with certainty. */
export type CellParser<Value = unknown> = (cell: NonNullable<Cell>) => Value;

/** Excel keeps 15 significant digits. */
const MAX_EXACT_CODE = 1e15;
const CURRENCY = /^(?:₫|vnd|vnđ)\s*|\s*(?:₫|đồng|đ|vnđ|vnd|d)$/;
const GROUPED_INTEGER = /^\d{1,3}(?:[., ]\d{3})+$/;
const RETAIL_BARCODE_LENGTHS = [8, 12, 13, 14];
const PLAIN_DECIMAL = /^(\d+)(?:[.,](\d+))?$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const ONE_GROUP_OR_THREE_DECIMALS = /^-?[1-9]\d{0,2}[.,]\d{3}$/;

const TRUE_WORDS = ['1', 'true', 'yes', 'y', 'co', 'x'];
const FALSE_WORDS = ['0', 'false', 'no', 'n', 'khong'];

/** Returns NFC text with single spaces and no zero-width characters. */
export function parseText(cell: NonNullable<Cell>): string {
  if (cell instanceof Date) {
    throw new CellError('invalid_text', 'The cell holds a date; format the column as text and type the value again');
  }
  return String(cell)
    .normalize('NFC')
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Reads a barcode or a product code, whose digits a spreadsheet program may have rounded. */
export function parseCode(cell: NonNullable<Cell>): string {
  // ="0012" and '0012 are the two ways to keep leading zeros in a CSV file.
  const text = parseText(cell).replace(/^="(.*)"$|^'(\d+)$/, '$1$2');
  const isRounded = typeof cell === 'number' ? cell >= MAX_EXACT_CODE : /^\d(?:[.,]\d+)?e\+\d+$/i.test(text);
  if (isRounded) {
    throw new CellError('rounded_code', `"${text}" has lost digits; format the column as text and type the code again`);
  }
  return text;
}

/** A column that is formatted as a number writes a retail barcode with thousands separators. */
export function parseBarcode(cell: NonNullable<Cell>): string {
  const text = parseCode(cell);
  const digits = text.replace(/\D/g, '');
  return GROUPED_INTEGER.test(text) && RETAIL_BARCODE_LENGTHS.includes(digits.length) ? digits : text;
}

/** A separator before exactly three final digits is read as a thousands separator. */
function parseDecimal(text: string): number {
  const digits = text.replace(/^[-−]/, '');
  const groupedMatch = GROUPED_DECIMAL.exec(digits);
  const [whole, fraction] = groupedMatch
    ? [groupedMatch[1]?.replace(/\D/g, ''), groupedMatch[3]]
    : (PLAIN_DECIMAL.exec(digits)?.slice(1) ?? []);
  if (whole === undefined) {
    throw new CellError('invalid_number', `"${text}" is not a number`);
  }
  return Number(`${digits === text ? '' : '-'}${whole}.${fraction ?? 0}`);
}

/** Removes the binary floating-point error of a formula's result. */
function roundToExcelPrecision(value: number): number {
  return Number(value.toPrecision(15));
}

function parseAmount(cell: NonNullable<Cell>): number {
  if (typeof cell === 'number') {
    return roundToExcelPrecision(cell);
  }
  const text = parseText(cell).toLowerCase().replace(CURRENCY, '');
  return parseTypedPrice(text) ?? parseDecimal(text);
}

/** For a calculated amount, such as an average cost. */
export function parseRoundedAmountVnd(cell: NonNullable<Cell>): number {
  return Math.round(parseAmount(cell));
}

/** Reads "38.000 đ", "38,000", "38k" and "1,000,000.0". VND has no decimals, so these forms are unambiguous. */
export function parseAmountVnd(cell: NonNullable<Cell>): number {
  const amountVnd = parseAmount(cell);
  if (!Number.isInteger(amountVnd)) {
    throw new CellError('fractional_amount', `"${parseText(cell)}" is not a whole number of VND`);
  }
  return amountVnd;
}

/** Reads "1,5", "1.5" and "1.234,5". */
export function parseQuantity(cell: NonNullable<Cell>): number {
  if (typeof cell === 'number') {
    return roundToExcelPrecision(cell);
  }
  const text = parseText(cell);
  if (ONE_GROUP_OR_THREE_DECIMALS.test(text)) {
    const readings = `${text.replace(/[.,]/, '')} or ${Number(text.replace(',', '.'))}`;
    throw new CellError('ambiguous_number', `"${text}" can mean ${readings}; write it without a thousands separator`);
  }
  return parseDecimal(text);
}

export function parseFlag(cell: NonNullable<Cell>): boolean {
  const text = parseText(cell);
  const word = createSearchKey(text);
  if (!TRUE_WORDS.includes(word) && !FALSE_WORDS.includes(word)) {
    throw new CellError('invalid_flag', `"${text}" is not one of 1, 0, yes, no, có, không`);
  }
  return TRUE_WORDS.includes(word);
}
