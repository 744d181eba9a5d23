import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import type { ProductInput } from '../../src/features/catalog/schemas';
import { createBarcode } from '../seed/createBarcode';
import { demoItems, type DemoItem } from '../seed/demoItems';
import { createPictureUrl } from './pictureRoutes';

/** An article that several suppliers offer, with its usual wholesale price. */
export type DemoGood = Pick<
  ProductInput,
  'name' | 'category' | 'unit' | 'packName' | 'packSize' | 'priceVnd' | 'barcode' | 'imageUrl'
>;

type ProductLine = Record<'category' | 'name' | 'variants' | 'sizes and prices' | 'unit' | 'pack' | 'picture', string>;

const catalogCategoryByShopCategory: Record<string, string> = { 'Đồ khô': 'Mì, gạo' };

/** The first page of the catalog, in order. It also decides the order and the pictures of the categories. */
const BESTSELLER_NAMES = [
  'Coca-Cola lon 320ml',
  'Mì Hảo Hảo tôm chua cay 75g',
  'Sữa tươi Vinamilk có đường 180ml',
  'Bia Saigon Lager lon 330ml',
  'Giỏ quà Tết An Khang',
  'Bánh Oreo nhân kem vani 119g',
  'Tương ớt Chin-su 250g',
  'Gạo ST25 Sóc Trăng túi 5kg',
  'Dầu gội Sunsilk óng mượt rạng ngời 170g',
  'Nước mắm Nam Ngư Đệ Nhị 900ml',
  'Trứng vịt Ba Huân hộp 10 quả',
  'Dầu ăn Tường An Cooking Oil 1 lít',
];

function choosePack({ input, costVnd }: DemoItem): Pick<DemoGood, 'packName' | 'packSize'> {
  const carton = input.sellingUnits.find(({ unit }) => unit === 'thùng');
  const packSizeByPrice = costVnd > 100_000 ? 4 : costVnd > 20_000 ? 12 : 24;
  return { packName: input.unit === 'kg' ? 'bao' : 'thùng', packSize: carton?.factor ?? packSizeByPrice };
}

function convertShopItem(item: DemoItem): DemoGood {
  const { name, category, unit, picture, barcodes } = item.input;
  const shopCategory = picture === 'gift' ? 'Hàng Tết' : (category ?? '');
  return {
    name,
    category: catalogCategoryByShopCategory[shopCategory] ?? shopCategory,
    unit,
    ...choosePack(item),
    priceVnd: item.costVnd,
    barcode: barcodes[0] ?? null,
    imageUrl: picture === null ? null : createPictureUrl(picture),
  };
}

/** Returns one good for each combination of the line's variants and sizes. */
function expandProductLine(line: ProductLine): DemoGood[] {
  const [packName = '', packSize] = line.pack.split(' ');
  return line.variants.split('|').flatMap(variant =>
    line['sizes and prices'].split('|').map(sizeAndPrice => {
      const [size, priceVnd] = sizeAndPrice.split('=');
      const name = `${line.name} ${variant} ${size}`;
      return {
        name,
        category: line.category,
        unit: line.unit,
        packName,
        packSize: Number(packSize),
        priceVnd: Number(priceVnd),
        barcode: createBarcode(name),
        imageUrl: createPictureUrl(line.picture),
      };
    }),
  );
}

function getShopItemRank({ input, saleFrequency }: DemoItem): number {
  const index = BESTSELLER_NAMES.indexOf(input.name);
  return index === -1 ? 100 - saleFrequency : index;
}

const productLines = parse<ProductLine>(readFileSync(new URL('productLines.csv', import.meta.url)), {
  columns: true,
  delimiter: ';',
});

/** Most popular first: the demo shop's packaged items, then the product lines, interleaved by barcode. */
export const demoGoods: DemoGood[] = [
  ...demoItems
    .filter(item => item.input.barcodes.length > 0)
    .sort((a, b) => getShopItemRank(a) - getShopItemRank(b))
    .map(convertShopItem),
  ...productLines.flatMap(expandProductLine).sort((a, b) => Number(a.barcode) - Number(b.barcode)),
];
