import type { ItemInput } from '../../src/features/items/schemas';
import { createBarcode } from './createBarcode';
import { itemRowsByCategory, lowStockByName, sellingUnitRowsByName, type DemoItemRow } from './demoItemRows';
import { createSeededId, SeededRandom } from './seededRandom';

const FRESH_CATEGORY = 'Đồ tươi';

export interface DemoItem {
  id: string;
  input: Required<ItemInput>;
  costVnd: number;
  stock: number;
  saleFrequency: number;
  maxQty: number;
}

function createDemoItem(category: string, row: DemoItemRow): DemoItem {
  const [name, unit, sellPriceVnd, picture, saleFrequency, maxQty] = row;
  const random = new SeededRandom(name);
  const isUnpackaged = unit === 'kg' || (category === FRESH_CATEGORY && !['hộp', 'gói'].includes(unit));
  const sellingUnits = (sellingUnitRowsByName[name] ?? []).map(([sellingUnit, factor, priceVnd]) => ({
    unit: sellingUnit,
    factor,
    sellPriceVnd: priceVnd,
    barcodes: isUnpackaged ? [] : [createBarcode(`${name}/${sellingUnit}`)],
  }));
  return {
    id: createSeededId(`item/${name}`),
    input: {
      name,
      unit,
      sellPriceVnd,
      vatRate: picture === 'beer' ? 10 : isUnpackaged ? 5 : 8,
      category,
      picture,
      barcodes: isUnpackaged ? [] : [createBarcode(name)],
      sellingUnits,
    },
    costVnd: Math.round((sellPriceVnd * random.getInteger(76, 84)) / 100 / 100) * 100,
    stock: lowStockByName[name] ?? random.getInteger(12, 30) + saleFrequency * maxQty,
    saleFrequency,
    maxQty,
  };
}

export const demoItems: DemoItem[] = Object.entries(itemRowsByCategory).flatMap(([category, rows]) =>
  rows.map(row => createDemoItem(category, row)),
);
