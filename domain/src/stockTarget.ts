/** The shop item that takes a catalog product into stock. One product unit is `factor` base units of the item. */
export interface StockTarget {
  itemId: string;
  factor: number;
}

interface BarcodedItem {
  id: string;
  barcodes: readonly string[];
  sellingUnits: readonly { factor: number; barcodes: readonly string[] }[];
}

/** Lists the barcodes of the base unit and of every selling unit. */
export function listBarcodes(item: Omit<BarcodedItem, 'id'>): string[] {
  return [item, ...item.sellingUnits].flatMap(unit => unit.barcodes);
}

function findBarcodeTarget(barcode: string, items: readonly BarcodedItem[]): StockTarget | null {
  for (const { id, barcodes, sellingUnits } of items) {
    const unit = [{ factor: 1, barcodes }, ...sellingUnits].find(candidate => candidate.barcodes.includes(barcode));
    if (unit) {
      return { itemId: id, factor: unit.factor };
    }
  }
  return null;
}

/** Tries the stored link, then the barcode. `items` excludes deleted ones. Null means that a new item is needed. */
export function findStockTarget(
  link: StockTarget | undefined,
  barcode: string | null,
  items: readonly BarcodedItem[],
): StockTarget | null {
  if (link && items.some(item => item.id === link.itemId)) {
    return { itemId: link.itemId, factor: link.factor };
  }
  return barcode === null ? null : findBarcodeTarget(barcode, items);
}
