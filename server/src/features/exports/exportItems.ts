import { convertFromThousandths } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { renderXlsx } from '../../documents/renderXlsx';
import type { ItemRow } from '../itemImports/itemColumns';
import type { Item } from '../items/schemas';
import { items } from '../items/tables';
import { stockLevels } from '../stock/tables';
import { createTableSheet, type ExportColumn } from './createTableSheet';

/** The import recognizes each of these headers. */
const columns: ExportColumn<ItemRow>[] = [
  { header: 'Tên hàng', width: 40, getValue: row => row.name },
  { header: 'ĐVT', width: 10, getValue: row => row.unit },
  { header: 'Giá bán', width: 14, getValue: row => row.sellPriceVnd },
  { header: 'Giá vốn', width: 14, getValue: row => row.costVnd },
  { header: 'Tồn kho', width: 10, getValue: row => row.stock },
  { header: 'Mã vạch', width: 18, getValue: row => row.barcodes.join(', ') || null },
  { header: 'Nhóm hàng', width: 20, getValue: row => row.category },
  { header: 'Thuế GTGT (%)', width: 14, getValue: row => row.vatRate },
  { header: 'Quy đổi', width: 9, getValue: row => row.factor },
  { header: 'Mã hàng', width: 38, getValue: row => row.code },
  { header: 'Mã ĐVT Cơ bản', width: 38, getValue: row => row.baseCode },
];

interface StoredItem {
  item: Item;
  stockThousandths: number | null;
  costVnd: number | null;
}

/** A selling unit is its own row below its item, as in KiotViet's files. The code is the item's id. */
function* generateItemRows(storedItems: readonly StoredItem[]): Generator<ItemRow> {
  for (const { item, stockThousandths, costVnd } of storedItems) {
    yield {
      ...item,
      code: item.id,
      category: item.category ?? undefined,
      stock: convertFromThousandths(stockThousandths ?? 0),
      costVnd: costVnd ?? undefined,
    };
    yield* item.sellingUnits.map(sellingUnit => ({ ...sellingUnit, name: item.name, baseCode: item.id }));
  }
}

export async function exportItems({ database }: Dependencies, shopId: string): Promise<Buffer> {
  const storedItems = await database
    .select({ item: items, stockThousandths: stockLevels.stockThousandths, costVnd: stockLevels.costVnd })
    .from(items)
    .leftJoin(stockLevels, and(eq(stockLevels.shopId, items.shopId), eq(stockLevels.itemId, items.id)))
    .where(and(eq(items.shopId, shopId), eq(items.deleted, false)))
    .orderBy(items.name, items.id);
  return renderXlsx([createTableSheet('Hàng hóa', columns, generateItemRows(storedItems))]);
}
