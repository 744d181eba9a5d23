import { createBarcodeKey, listBarcodes } from '@tiemloc/domain';
import type { Item, SellingUnit } from '../../api/generated';
import { createGroupsSelector } from '../../sync/createGroupsSelector';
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

export const selectItemsByBarcodeKey = createGroupsSelector('items', item =>
  item.deleted ? [] : listBarcodes(item).map(createBarcodeKey),
);

/** Has several items only when phones that were offline gave them the same barcode. */
export function selectItemsWithBarcode(state: RootState, barcode: string): readonly Item[] {
  return selectItemsByBarcodeKey(state).byKey.get(createBarcodeKey(barcode)) ?? [];
}

export function selectBarcodeMatch(state: RootState, barcode: string): BarcodeMatch | undefined {
  const item = selectItemsWithBarcode(state, barcode).at(-1);
  const key = createBarcodeKey(barcode);
  return (
    item && { item, sellingUnit: item.sellingUnits.find(unit => unit.barcodes.map(createBarcodeKey).includes(key)) }
  );
}
