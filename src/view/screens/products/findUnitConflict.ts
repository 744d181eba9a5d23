import { createBarcodeKey } from '@tiemloc/domain';
import type { TFunction } from 'i18next';
import type { Item } from '../../../shared/api/generated';
import { parseBarcodes, type ProductFormValues } from './ProductFormValues';

interface FieldError {
  path: string;
  message: string;
}

/** Finds the first unit name or barcode that the form repeats, or a barcode that another item already has. */
export function findUnitConflict(
  t: TFunction,
  values: ProductFormValues,
  findOtherItem: (barcode: string) => Item | undefined,
): FieldError | undefined {
  const unitNames = new Set<string>();
  const barcodeKeys = new Set<string>();
  for (const [index, { unit, barcodes }] of [values, ...values.sellingUnits].entries()) {
    const pathPrefix = index === 0 ? '' : `sellingUnits.${index - 1}.`;
    const unitName = unit.normalize('NFC').toLowerCase();
    if (unitNames.has(unitName)) {
      return { path: `${pathPrefix}unit`, message: t('products.unitRepeated', { unit }) };
    }
    unitNames.add(unitName);

    for (const barcode of parseBarcodes(barcodes)) {
      const path = `${pathPrefix}barcodes`;
      const otherItem = findOtherItem(barcode);
      if (otherItem) {
        return { path, message: t('products.barcodeTaken', { barcode, name: otherItem.name }) };
      }
      if (barcodeKeys.has(createBarcodeKey(barcode))) {
        return { path, message: t('products.barcodeRepeated', { barcode }) };
      }
      barcodeKeys.add(createBarcodeKey(barcode));
    }
  }
  return undefined;
}
