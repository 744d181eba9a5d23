import { limits, listBarcodes } from '@tiemloc/domain';
import { forEachBetweenTicks } from '../../forEachBetweenTicks';
import type { ParsedRow } from '../../spreadsheets/parseRows';
import type { SellingUnit } from '../items/schemas';
import { CompressedList } from './CompressedList';
import type { ItemRow } from './itemColumns';
import { isSellingUnitRow } from './readItemRows';
import type { RowErrorList } from './RowErrorList';
import type { ImportRowError } from './schemas';

/** A batch's time and memory grow with the number of its items and barcodes, which are the keys of its queries. */
const KEYS_PER_BATCH = 2000;

/** An item as the file describes it. A field is undefined when its cell is blank. */
export interface FileItem extends Pick<
  ItemRow,
  'code' | 'name' | 'unit' | 'sellPriceVnd' | 'vatRate' | 'category' | 'barcodes' | 'stock' | 'costVnd'
> {
  sellingUnits: SellingUnit[];
}

type ItemUnits = Pick<FileItem, 'unit' | 'sellingUnits'>;

/** Null marks a code that several rows use. */
type UnitsByCode = Map<string | undefined, ItemUnits | null>;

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

function addSellingUnit(baseItem: ItemUnits | null | undefined, row: ItemRow): RowRejection | undefined {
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
  // One unit beyond the limit is enough for the plan to reject the item.
  if (baseItem.sellingUnits.length <= limits.sellingUnitsPerItem) {
    baseItem.sellingUnits.push({ unit, factor, sellPriceVnd, barcodes });
  }
  return undefined;
}

function* generateItemBatches(
  baseItems: CompressedList<ParsedRow<FileItem>>,
  unitsByCode: UnitsByCode,
): Generator<ParsedRow<FileItem>[]> {
  let batch: ParsedRow<FileItem>[] = [];
  let keyCount = 0;
  for (const { rowNumber, value: item } of baseItems.readValues()) {
    item.sellingUnits = unitsByCode.get(item.code)?.sellingUnits ?? [];
    // The units are freed with their batch.
    unitsByCode.delete(item.code);
    batch.push({ rowNumber, value: item });
    keyCount += 1 + listBarcodes(item).length;
    if (keyCount >= KEYS_PER_BATCH) {
      yield batch;
      batch = [];
      keyCount = 0;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/**
 * Makes an item of each base row, and attaches each selling-unit row to the base row whose code it names. Returns
 * the items in batches, which can be iterated once.
 */
export async function groupItemRows(
  rows: AsyncIterable<ParsedRow<ItemRow>>,
  rowErrors: RowErrorList,
): Promise<Iterable<ParsedRow<FileItem>[]>> {
  const baseItems = new CompressedList<ParsedRow<FileItem>>();
  const sellingUnitRows = new CompressedList<ParsedRow<ItemRow>>();
  const unitsByCode: UnitsByCode = new Map();

  for await (const { rowNumber, value } of rows) {
    if (isSellingUnitRow(value)) {
      sellingUnitRows.push({ rowNumber, value });
      continue;
    }
    const item = createFileItem(value);
    baseItems.push({ rowNumber, value: item });
    unitsByCode.set(item.code, unitsByCode.has(item.code) ? null : { unit: item.unit, sellingUnits: [] });
  }
  await forEachBetweenTicks(sellingUnitRows.readValues(), ({ rowNumber, value }) => {
    const rejection = addSellingUnit(unitsByCode.get(value.baseCode), value);
    if (rejection) {
      rowErrors.add({ rowNumber, column: null, ...rejection });
    }
  });
  return generateItemBatches(baseItems, unitsByCode);
}
