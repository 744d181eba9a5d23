import { renderXlsx } from '../../documents/renderXlsx';
import type { StyledXlsxCell, XlsxCell } from '../../documents/xlsx/XlsxSheet';
import type { RevenueBook } from './createRevenueBook';

const SHEET_WIDTH_CHARACTERS = 90;

export function renderBookXlsx(book: RevenueBook): Promise<Buffer> {
  const { columns } = book;
  const createTextRow = (value: string, style?: Partial<StyledXlsxCell>): XlsxCell[] => [
    { value, columnSpan: columns.length, ...style },
    ...columns.slice(1).map(() => null),
  ];
  const rows: XlsxCell[][] = [
    ...book.formLines.map(line => createTextRow(line, { align: 'right' })),
    ...book.ownerLines.map(line => createTextRow(line)),
    [],
    createTextRow(book.title, { align: 'center', isBold: true }),
    ...book.subtitleLines.map(line => createTextRow(line, { align: 'center' })),
    createTextRow(book.unitLine, { align: 'right' }),
    columns.map(({ title }) => ({ value: title, align: 'center', isBold: true, hasBorder: true })),
    columns.map(({ code }) => ({ value: code, align: 'center', hasBorder: true })),
    ...book.rows.map(row =>
      columns.map(({ field, align }) => ({ value: row[field] ?? null, align, isBold: row.isBold, hasBorder: true })),
    ),
    ...book.noteLines.map(line => createTextRow(line)),
    [],
    ...book.signatureLines.map(line => createTextRow(line, { align: 'right' })),
  ];
  const columnWidths = columns.map(column => (SHEET_WIDTH_CHARACTERS * column.widthPercent) / 100);
  return renderXlsx([{ name: book.form, columnWidths, rows }]);
}
