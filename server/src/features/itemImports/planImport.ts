import { createBarcodeKey, listBarcodes } from '@tiemloc/domain';
import { hash } from 'node:crypto';
import { createValidationError } from '../../http/createValidationError';
import { forEachBetweenTicks } from '../../forEachBetweenTicks';
import type { StoredItem } from './findStoredItems';
import type { RowRejection } from './groupItemRows';
import type { IdentifiedItem } from './identifyItems';
import { getImportStatus, mergeItem } from './mergeItem';
import { itemFieldsSchema, type ImportItem, type ImportPreview } from './schemas';
import { ShopItemIndex } from './ShopItemIndex';

/** Of SHA-1 in Base64. */
const HASH_LENGTH = 28;

type ImportPlan = Pick<ImportPreview, 'items' | 'rowErrors'>;

/** The rows that were accepted so far. */
interface AcceptedRows {
  rowNumbersById: Map<string, number>;
  rowNumbersByBarcode: Map<string, number>;
}

export function createAcceptedRows(): AcceptedRows {
  return { rowNumbersById: new Map(), rowNumbersByBarcode: new Map() };
}

/** A file can have 600,000 barcodes, and a hash takes a third of the memory of the longest. */
function createShortBarcodeKey(barcode: string): string {
  const key = createBarcodeKey(barcode);
  return key.length < HASH_LENGTH ? key : hash('sha1', key, 'base64');
}

function findRepeatedItem({ id, name }: ImportItem, { rowNumbersById }: AcceptedRows): RowRejection | undefined {
  const otherRowNumber = rowNumbersById.get(id);
  return otherRowNumber === undefined
    ? undefined
    : { code: 'item_repeated', message: `"${name}" is already on row ${otherRowNumber}`, value: name, otherRowNumber };
}

function findBarcodeConflict(item: ImportItem, index: ShopItemIndex, accepted: AcceptedRows): RowRejection | undefined {
  const itemKeys = new Set<string>();
  for (const value of listBarcodes(item)) {
    const key = createShortBarcodeKey(value);
    const otherItem = index.findByBarcode(value)?.item;
    const otherRowNumber = accepted.rowNumbersByBarcode.get(key);
    if (otherRowNumber !== undefined) {
      return {
        code: 'barcode_repeated',
        message: `${value} is already on row ${otherRowNumber}`,
        value,
        otherRowNumber,
      };
    }
    if (otherItem && otherItem.id !== item.id) {
      const otherItemName = otherItem.name;
      return { code: 'barcode_taken', message: `${value} belongs to "${otherItemName}"`, value, otherItemName };
    }
    if (itemKeys.has(key)) {
      return { code: 'barcode_shared', message: `${value} belongs to several units of this item`, value };
    }
    itemKeys.add(key);
  }
  return undefined;
}

/** Cells that are valid alone can exceed a limit once they are joined or merged with the stored item. */
function findExceededLimit(item: ImportItem): RowRejection | undefined {
  const { error } = itemFieldsSchema.safeParse(item);
  return error && { code: 'limit_exceeded', message: createValidationError(error).message, value: item.name };
}

/**
 * Decides for each of the file's items whether it is new, changes a stored item, or is rejected. The batches of one
 * file share `accepted`.
 */
export async function planImport(
  identifiedItems: readonly IdentifiedItem[],
  storedItems: readonly StoredItem[],
  accepted = createAcceptedRows(),
): Promise<ImportPlan> {
  const index = new ShopItemIndex();
  const sortedItems = [...storedItems].sort((a, b) => (a.item.id < b.item.id ? -1 : 1));
  await forEachBetweenTicks(sortedItems, stored => index.add(stored));
  const plan: ImportPlan = { items: [], rowErrors: [] };

  await forEachBetweenTicks(identifiedItems, identifiedItem => {
    const { rowNumber, fileItem, fingerprint } = identifiedItem;
    const { id, stored } = index.match(identifiedItem);
    const { stock = 0, costVnd = null } = fileItem;
    const fields = { id, fingerprint, ...mergeItem(fileItem, stored?.item), stock, costVnd };
    const item = { ...fields, status: getImportStatus(fields, stored), barcode: fields.barcodes[0] ?? null };
    const rejection =
      findRepeatedItem(item, accepted) ??
      (item.status === 'unchanged'
        ? undefined
        : (findExceededLimit(item) ?? findBarcodeConflict(item, index, accepted)));
    if (rejection) {
      plan.rowErrors.push({ rowNumber, column: null, ...rejection });
      return;
    }
    plan.items.push(item);
    accepted.rowNumbersById.set(id, rowNumber);
    listBarcodes(item).forEach(barcode => accepted.rowNumbersByBarcode.set(createShortBarcodeKey(barcode), rowNumber));
  });
  return plan;
}
