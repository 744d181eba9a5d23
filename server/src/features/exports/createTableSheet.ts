import { formatDate, getBusinessDate, getBusinessTime } from '@tiemloc/domain';
import type { XlsxSheet, XlsxValue } from '../../documents/renderXlsx';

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

export function createTableSheet<Row>(name: string, columns: ExportColumn<Row>[], rows: readonly Row[]): XlsxSheet {
  return {
    name,
    columnWidths: columns.map(column => column.width),
    rows: [
      columns.map(({ header }) => ({ value: header, isBold: true, hasBorder: true })),
      ...rows.map(row => columns.map(column => column.getValue(row) ?? null)),
    ],
  };
}
