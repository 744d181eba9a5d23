import { formatInteger, formatQuantity, type VatRate } from '@tiemloc/domain';
import type { ItemInput, SellingUnit } from '../../../shared/api/generated';
import { readPrice, readQuantity } from '../../elements/form/fieldSchemas';

export interface SellingUnitValues {
  unit: string;
  factor: string;
  price: string;
  /** Separated by commas. */
  barcodes: string;
}

export interface ProductFormValues {
  name: string;
  price: string;
  unit: string;
  /** Only for a new item. */
  openingStock: string;
  category: string;
  picture: string | null;
  vatRate: VatRate;
  /** Separated by commas. */
  barcodes: string;
  sellingUnits: SellingUnitValues[];
}

export function parseBarcodes(text: string): string[] {
  return text
    .split(',')
    .map(barcode => barcode.trim())
    .filter(barcode => barcode !== '');
}

export function formatBarcodes(barcodes: readonly string[]): string {
  return barcodes.join(', ');
}

export function convertToSellingUnitValues({ unit, factor, sellPriceVnd, barcodes }: SellingUnit): SellingUnitValues {
  return {
    unit,
    factor: formatQuantity(factor),
    price: formatInteger(sellPriceVnd),
    barcodes: formatBarcodes(barcodes),
  };
}

function convertToSellingUnit({ unit, factor, price, barcodes }: SellingUnitValues): SellingUnit {
  return { unit, factor: readQuantity(factor), sellPriceVnd: readPrice(price), barcodes: parseBarcodes(barcodes) };
}

export function convertToItemInput(values: ProductFormValues): ItemInput {
  const { name, price, unit, category, picture, vatRate, barcodes, sellingUnits } = values;
  return {
    name,
    unit,
    sellPriceVnd: readPrice(price),
    vatRate,
    category: category.normalize('NFC') || null,
    picture,
    barcodes: parseBarcodes(barcodes),
    sellingUnits: sellingUnits.map(convertToSellingUnit),
  };
}
