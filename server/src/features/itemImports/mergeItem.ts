import { createBarcodeKey } from '@tiemloc/domain';
import type { SellingUnit } from '../items/schemas';
import type { StoredItem } from './findStoredItems';
import { isSameUnit, type FileItem } from './groupItemRows';
import type { ImportItem, ItemFields } from './schemas';

const DEFAULT_UNIT = 'cái';

type StockFields = Pick<ImportItem, 'stock' | 'costVnd'>;

function mergeBarcodes(storedBarcodes: string[] = [], fileBarcodes: string[]): string[] {
  return [...storedBarcodes, ...fileBarcodes].filter(
    (barcode, index, all) => all.findIndex(other => createBarcodeKey(other) === createBarcodeKey(barcode)) === index,
  );
}

function mergeSellingUnits(storedUnits: SellingUnit[] = [], fileUnits: SellingUnit[]): SellingUnit[] {
  const updatedUnits = storedUnits.map(storedUnit => {
    const fileUnit = fileUnits.find(({ unit }) => isSameUnit(unit, storedUnit.unit));
    return fileUnit ? { ...fileUnit, barcodes: mergeBarcodes(storedUnit.barcodes, fileUnit.barcodes) } : storedUnit;
  });
  return [...updatedUnits, ...fileUnits.filter(({ unit }) => !storedUnits.some(other => isSameUnit(other.unit, unit)))];
}

/** A file adds and overwrites, and never removes: a blank cell keeps the stored value. */
export function mergeItem(fileItem: FileItem, item: ItemFields | undefined): ItemFields {
  return {
    name: fileItem.name,
    unit: fileItem.unit ?? item?.unit ?? DEFAULT_UNIT,
    sellPriceVnd: fileItem.sellPriceVnd,
    vatRate: fileItem.vatRate ?? item?.vatRate ?? 0,
    category: fileItem.category ?? item?.category ?? null,
    barcodes: mergeBarcodes(item?.barcodes, fileItem.barcodes),
    sellingUnits: mergeSellingUnits(item?.sellingUnits, fileItem.sellingUnits),
  };
}

/** Runs of white space are collapsed, as the spreadsheet reader collapses them. */
function serializeFields({ name, unit, sellPriceVnd, vatRate, category, barcodes, sellingUnits }: ItemFields): string {
  const unitValues = sellingUnits.map(other => [other.unit, other.factor, other.sellPriceVnd, other.barcodes]);
  return JSON.stringify([name, unit, sellPriceVnd, vatRate, category, barcodes, unitValues]).replace(/\s+/g, ' ');
}

/** A file is older than the shop's own records, so its stock serves only as opening stock. */
export function setsOpeningStock({ stock }: StockFields, stored: StoredItem | undefined): boolean {
  return stock !== 0 && !stored?.hasStockMovements;
}

export function setsOpeningCost({ costVnd }: StockFields, stored: StoredItem | undefined): boolean {
  return costVnd !== null && (stored?.costVnd ?? null) === null;
}

export function getImportStatus(
  item: Omit<ImportItem, 'status'>,
  stored: StoredItem | undefined,
): ImportItem['status'] {
  if (!stored) {
    return 'new';
  }
  const hasChanges =
    serializeFields(item) !== serializeFields(stored.item) ||
    setsOpeningStock(item, stored) ||
    setsOpeningCost(item, stored);
  return hasChanges && item.fingerprint !== stored.fingerprint ? 'updated' : 'unchanged';
}
