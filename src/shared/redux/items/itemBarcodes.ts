import { createSelector } from '@reduxjs/toolkit';
import { createBarcodeKey } from '@tiemloc/domain';
import type { Item, SellingUnit } from '../../api/generated';
import type { RootState } from '../rootReducer';
import { selectItems } from './itemSelectors';

export interface BarcodeMatch {
  item: Item;
  /** Absent when the barcode belongs to the base unit. */
  sellingUnit?: SellingUnit;
}

/** True for text that has the form of a retail barcode, from EAN-8 to ITF-14. */
export function isRetailBarcode(text: string): boolean {
  return /^\d{8,14}$/.test(text.trim());
}

const selectMatchesByBarcodeKey = createSelector([selectItems], items => {
  const matches = new Map<string, BarcodeMatch>();
  for (const item of items) {
    item.barcodes.forEach(barcode => matches.set(createBarcodeKey(barcode), { item }));
    for (const sellingUnit of item.sellingUnits) {
      sellingUnit.barcodes.forEach(barcode => matches.set(createBarcodeKey(barcode), { item, sellingUnit }));
    }
  }
  return matches;
});

export function selectBarcodeMatch(state: RootState, barcode: string): BarcodeMatch | undefined {
  return selectMatchesByBarcodeKey(state).get(createBarcodeKey(barcode));
}
