import { CellType, type CellStore, type StoredCell } from '../store/CellStore';
import { decodeString, type CellContent } from './CellContent';
import type { Attributes } from './parseXml';

const DAY_MS = 24 * 60 * 60 * 1000;
/** The serial number of 1 January 1970 in each date system. */
const UNIX_EPOCH_SERIAL_1900 = 25_569;
const UNIX_EPOCH_SERIAL_1904 = 24_107;
/** 31 December 9999 is Excel's last date. A barcode in a cell with a date format is far beyond it. */
const YEAR_10000_SERIAL = 2_958_466;

/** What the worksheets of a workbook share. */
export interface WorkbookContext {
  /** Its texts start with the shared strings. */
  store: CellStore;
  sharedStringCount: number;
  dateStyleIndexes: ReadonlySet<number>;
  uses1904Dates: boolean;
}

function createCell(type: CellType, value: number): StoredCell {
  if (Number.isNaN(value)) {
    throw new Error(`The value of a ${CellType[type]} cell is invalid`);
  }
  return { type, value };
}

function convertString(escapedText: string, { store }: WorkbookContext): StoredCell | undefined {
  const text = decodeString(escapedText);
  return text === '' ? undefined : createCell(CellType.Text, store.texts.add(text));
}

function convertSharedString(index: number, { store, sharedStringCount }: WorkbookContext): StoredCell | undefined {
  if (!Number.isInteger(index) || index < 0 || index >= sharedStringCount) {
    throw new Error(`The workbook has no shared string ${index}`);
  }
  return store.texts.getByteLength(index) === 0 ? undefined : createCell(CellType.Text, index);
}

function convertNumber(value: number, styleIndex: number, context: WorkbookContext): StoredCell {
  const epochSerial = context.uses1904Dates ? UNIX_EPOCH_SERIAL_1904 : UNIX_EPOCH_SERIAL_1900;
  return context.dateStyleIndexes.has(styleIndex) && Math.abs(value) < YEAR_10000_SERIAL
    ? createCell(CellType.Date, Math.floor((value - epochSerial) * DAY_MS))
    : createCell(CellType.Number, value);
}

/** Returns undefined for an empty cell and for an error such as #N/A. A formula yields its cached value. */
export function convertCell(
  { t: type, s: styleIndex }: Attributes,
  { value, text }: CellContent,
  context: WorkbookContext,
): StoredCell | undefined {
  if (type === 'inlineStr') {
    return convertString(text, context);
  }
  if (value === '') {
    return undefined;
  }
  switch (type || 'n') {
    case 'n':
      return convertNumber(Number(value), Number(styleIndex), context);
    case 's':
      return convertSharedString(Number(value), context);
    case 'str':
      return convertString(value, context);
    case 'b':
      return createCell(CellType.Boolean, value === '0' || value === '1' ? Number(value) : NaN);
    case 'd':
      return createCell(CellType.Date, Date.parse(value));
    case 'e':
      return undefined;
    default:
      throw new Error(`The cell type "${type}" is unknown`);
  }
}
