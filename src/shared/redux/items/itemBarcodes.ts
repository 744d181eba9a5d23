import { createBarcodeKey, listBarcodes } from '@tiemloc/domain';
import type { Item, SellingUnit } from '../../api/generated';
import { createGroupsSelector } from '../../sync/createGroupsSelector';
import { selectVisibleRecords } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

export interface BarcodeMatch {
  item: Item;
  /** Absent when the barcode belongs to the base unit. */
  sellingUnit?: SellingUnit;
}

/** True for text that has the form of a retail barcode, from EAN-8 to ITF-14. */
export function isRetailBarcode(text: string): boolean {
  return /^\d{8,14}$/.test(text.trim());
}

function listBarcodeKeys(item: Item): string[] {
  return item.deleted ? [] : listBarcodes(item).map(createBarcodeKey);
}

export const selectItemsByBarcodeKey = createGroupsSelector('items', listBarcodeKeys);

/** Has several items only when phones that were offline gave them the same barcode. */
export function selectItemsWithBarcode(state: RootState, barcode: string): readonly Item[] {
  return selectItemsByBarcodeKey(state).byKey.get(createBarcodeKey(barcode)) ?? [];
}

/** One pass over the items, which takes a small part of the time that indexing them does. */
function filterItemsByBarcodeKey(state: RootState, key: string): Item[] {
  // A barcode equals its key but for a leading 0. Testing that first avoids creating every item's keys.
  const shortKey = key.slice(1);
  const isCandidate = (barcode: string): boolean => {
    const trimmedBarcode = barcode.trim();
    return trimmedBarcode === key || trimmedBarcode === shortKey;
  };
  const hasCandidate = (unit: SellingUnit): boolean => unit.barcodes.some(isCandidate);
  const candidates = selectVisibleRecords(state, 'items').filterValues(record => {
    const { barcodes, sellingUnits } = record as Item;
    return barcodes.some(isCandidate) || sellingUnits.some(hasCandidate);
  }) as Item[];
  return candidates.filter(item => listBarcodeKeys(item).includes(key));
}

/** A scan cannot wait, so it reads the items themselves while the index is being built. */
export function selectBarcodeMatch(state: RootState, barcode: string): BarcodeMatch | undefined {
  const key = createBarcodeKey(barcode);
  // One step applies an edit, so only a second one shows a longer update.
  const isIndexing = selectItemsByBarcodeKey.advance(state) && selectItemsByBarcodeKey.advance(state);
  const item = (isIndexing ? filterItemsByBarcodeKey(state, key) : selectItemsWithBarcode(state, barcode)).at(-1);
  return (
    item && { item, sellingUnit: item.sellingUnits.find(unit => unit.barcodes.map(createBarcodeKey).includes(key)) }
  );
}
