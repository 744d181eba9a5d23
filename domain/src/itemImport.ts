import { limits } from './limits';

export const itemImportLimits = { maxFileBytes: limits.bodyBytes, maxRowCount: 30_000, itemsPerBatch: 500 } as const;

/** The fields whose column the owner can choose, in display order. */
export const importFields = [
  'name',
  'sellPriceVnd',
  'unit',
  'stock',
  'costVnd',
  'barcodes',
  'category',
  'vatRate',
  'code',
  'baseCode',
  'factor',
] as const;
export type ImportField = (typeof importFields)[number];

export const requiredImportFields: readonly ImportField[] = ['name', 'sellPriceVnd'];

/** The column index of a field that is not imported. */
export const NO_COLUMN = -1;

/** Returns a spreadsheet program's name for a zero-based column index: 0 → "A", 26 → "AA". */
export function formatColumnName(index: number): string {
  return (index < 26 ? '' : formatColumnName(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}
