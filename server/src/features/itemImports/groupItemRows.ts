import { forEachBetweenTicks } from '../../forEachBetweenTicks';
import type { ParsedRow } from '../../spreadsheets/parseRows';
import type { SellingUnit } from '../items/schemas';
import type { ItemRow } from './itemColumns';
import { isSellingUnitRow } from './readItemRows';
import type { ImportRowError } from './schemas';

/** An item as the file describes it. A field is undefined when its cell is blank. */
export interface FileItem extends Pick<
  ItemRow,
  'code' | 'name' | 'unit' | 'sellPriceVnd' | 'vatRate' | 'category' | 'barcodes' | 'stock' | 'costVnd'
> {
  sellingUnits: SellingUnit[];
}

export type RowRejection = Omit<ImportRowError, 'rowNumber' | 'column'>;

export function isSameUnit(first: string | undefined, second: string | undefined): boolean {
  return first?.toLowerCase() === second?.toLowerCase();
}

function createFileItem(row: ItemRow): FileItem {
  const { code, sellPriceVnd, vatRate, category, barcodes, stock, costVnd } = row;
  const name = [row.name, row.attributes, row.option1, row.option2, row.option3].filter(Boolean).join(' - ');
  const unit = row.unit ?? (row.isSoldByWeight ? 'kg' : undefined);
  return { code, name, unit, sellPriceVnd, vatRate, category, barcodes, stock, costVnd, sellingUnits: [] };
}

function addSellingUnit(baseItem: FileItem | null | undefined, row: ItemRow): RowRejection | undefined {
  const { baseCode, unit, factor, sellPriceVnd, barcodes } = row;
  if (!baseItem) {
    return { code: 'base_row_missing', message: `Expected one valid row with the code "${baseCode}"`, value: baseCode };
  }
  if (unit === undefined || factor === undefined) {
    return { code: 'selling_unit_incomplete', message: 'A selling unit needs both a unit and a factor' };
  }
  if ([baseItem, ...baseItem.sellingUnits].some(other => isSameUnit(other.unit, unit))) {
    return { code: 'unit_repeated', message: `The item already has the unit "${unit}"`, value: unit };
  }
  baseItem.sellingUnits.push({ unit, factor, sellPriceVnd, barcodes });
  return undefined;
}

/** Makes an item of each base row, and attaches each selling-unit row to the base row whose code it names. */
export async function groupItemRows(
  rows: readonly ParsedRow<ItemRow>[],
): Promise<{ fileItems: ParsedRow<FileItem>[]; rowErrors: ImportRowError[] }> {
  const fileItems: ParsedRow<FileItem>[] = [];
  const rowErrors: ImportRowError[] = [];
  const sellingUnitRows: ParsedRow<ItemRow>[] = [];
  // Null marks a code that several rows use.
  const itemsByCode = new Map<string | undefined, FileItem | null>();

  await forEachBetweenTicks(rows, ({ rowNumber, value }) => {
    if (isSellingUnitRow(value)) {
      sellingUnitRows.push({ rowNumber, value });
      return;
    }
    const item = createFileItem(value);
    fileItems.push({ rowNumber, value: item });
    itemsByCode.set(item.code, itemsByCode.has(item.code) ? null : item);
  });
  await forEachBetweenTicks(sellingUnitRows, ({ rowNumber, value }) => {
    const rejection = addSellingUnit(itemsByCode.get(value.baseCode), value);
    if (rejection) {
      rowErrors.push({ rowNumber, column: null, ...rejection });
    }
  });
  return { fileItems, rowErrors };
}
