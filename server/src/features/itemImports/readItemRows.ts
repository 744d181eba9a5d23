import { createRowParser, getCellsByField, type ParsedRow } from '../../spreadsheets/parseRows';
import { isBlank, type Cell } from '../../spreadsheets/Sheet';
import type { ItemTable } from './findItemTable';
import { itemColumns, itemRowSchema, type ItemColumn, type ItemRow } from './itemColumns';
import type { RowErrorList } from './RowErrorList';

type RowCells = Partial<Record<ItemColumn, Cell>>;

const TOTALS_LABEL = /^(tổng( cộng| số| tiền| giá trị)?|tong cong|cộng|(grand )?total) ?:?$/i;
const MAX_QUOTED_LENGTH = 60;

export function quoteCell(cell: Cell | undefined): string {
  return (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? ''))
    .trim()
    .slice(0, MAX_QUOTED_LENGTH);
}

/** False for a totals row, and for a row that holds only a row number, a photo or a component of the item above. */
function describesItem(cells: readonly Cell[], row: RowCells): boolean {
  const firstText = quoteCell(cells.find(cell => !isBlank(cell))).normalize('NFC');
  const values = [row.name, row.variantName, row.option1, row.sellPriceVnd, row.barcodes, row.stock];
  const isTotalsRow = TOTALS_LABEL.test(firstText) && isBlank(row.unit);
  return !isTotalsRow && !values.every(isBlank);
}

/** Sapo and Loyverse write a product's shared values only on the row of its first variant. */
function completeVariant(row: RowCells, productRow: RowCells): RowCells {
  if (isBlank(row.option1)) {
    return { ...row, name: row.variantName };
  }
  const { name, category, isSoldByWeight } = productRow;
  const inheritCell = (field: ItemColumn): Cell | undefined => (isBlank(row[field]) ? productRow : row)[field];
  return { ...row, name, category, isSoldByWeight, unit: inheritCell('unit'), vatRate: inheritCell('vatRate') };
}

export function isSellingUnitRow({ code, baseCode }: Pick<RowCells, 'code' | 'baseCode'>): boolean {
  return !isBlank(baseCode) && baseCode !== code;
}

/** A selling unit's stock and cost only restate those of its base row. */
function omitUnusedCells(row: RowCells): RowCells {
  return isSellingUnitRow(row) ? { ...row, stock: null, costVnd: null } : { ...row, factor: null };
}

/** Yields the valid rows, and adds the errors of the others to `rowErrors`. */
export async function* readItemRows(table: ItemTable, rowErrors: RowErrorList): AsyncGenerator<ParsedRow<ItemRow>> {
  const parseRow = await createRowParser(table, { columns: itemColumns, schema: itemRowSchema });
  let productRow: RowCells = {};

  for await (const { rowNumber, cells } of table.readRows()) {
    const row = getCellsByField(table, cells);
    if (!describesItem(cells, row)) {
      continue;
    }
    productRow = isBlank(row.name) ? productRow : row;
    const result = parseRow(cells, omitUnusedCells(row === productRow ? row : completeVariant(row, productRow)));
    if ('value' in result) {
      yield { rowNumber, value: result.value };
      continue;
    }
    for (const error of result.errors) {
      rowErrors.add({ rowNumber, ...error, value: quoteCell(cells[table.headers.indexOf(error.column ?? '')]) });
    }
  }
}
