import { formatDate, getBusinessDate, getBusinessTime } from '@tiemloc/domain';
import type { XlsxCell, XlsxSheet, XlsxValue } from '../../documents/xlsx/XlsxSheet';

export interface ExportColumn<Row> {
  header: string;
  /** In characters. */
  width: number;
  getValue: (row: Row) => XlsxValue | undefined;
}

export const payMethodLabels = { cash: 'Tiền mặt', transfer: 'Chuyển khoản' };

export function createTimeColumns<Row extends { createdAt: Date }>(): ExportColumn<Row>[] {
  return [
    { header: 'Ngày', width: 12, getValue: row => formatDate(getBusinessDate(row.createdAt)) },
    { header: 'Giờ', width: 7, getValue: row => getBusinessTime(row.createdAt) },
  ];
}

function* generateRows<Row>(columns: ExportColumn<Row>[], rows: Iterable<Row>): Generator<XlsxCell[]> {
  yield columns.map(({ header }) => ({ value: header, isBold: true, hasBorder: true }));
  for (const row of rows) {
    yield columns.map(column => column.getValue(row) ?? null);
  }
}

export function createTableSheet<Row>(name: string, columns: ExportColumn<Row>[], rows: Iterable<Row>): XlsxSheet {
  return { name, columnWidths: columns.map(column => column.width), rows: generateRows(columns, rows) };
}
