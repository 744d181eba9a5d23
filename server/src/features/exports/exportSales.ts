import { addDays, calculateSaleTotals, getStartOfDay, type DateRange, type ReturnLine } from '@tiemloc/domain';
import { and, eq, getTableColumns, gte, lt, type SQL } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { renderXlsx } from '../../documents/renderXlsx';
import { customers } from '../customers/tables';
import { saleReturns } from '../returns/tables';
import type { SaleLine } from '../sales/schemas';
import { sales, type SaleRow } from '../sales/tables';
import { createTableSheet, createTimeColumns, payMethodLabels, type ExportColumn } from './createTableSheet';

type ExportedSale = SaleRow & { customerName: string | null };
type ExportedLine = SaleLine & Pick<SaleRow, 'createdAt' | 'receiptNumber'> & { netVnd: number | undefined };

const saleColumns: ExportColumn<ExportedSale>[] = [
  ...createTimeColumns(),
  { header: 'Số phiếu', width: 12, getValue: sale => sale.receiptNumber },
  { header: 'Khách hàng', width: 24, getValue: sale => sale.customerName },
  { header: 'Giảm giá', width: 14, getValue: sale => sale.discountVnd },
  { header: 'Tổng tiền', width: 16, getValue: sale => sale.totalVnd },
  { header: 'Ghi nợ', width: 14, getValue: sale => sale.creditVnd },
  {
    header: 'Trả bằng',
    width: 14,
    getValue: sale => (sale.creditVnd < sale.totalVnd ? payMethodLabels[sale.payMethod] : null),
  },
];

const lineColumns: ExportColumn<ExportedLine>[] = [
  ...createTimeColumns(),
  { header: 'Số phiếu', width: 12, getValue: line => line.receiptNumber },
  { header: 'Tên hàng', width: 40, getValue: line => line.name },
  { header: 'ĐVT', width: 10, getValue: line => line.unit },
  { header: 'Số lượng', width: 10, getValue: line => line.qty },
  { header: 'Đơn giá', width: 14, getValue: line => line.unitPriceVnd },
  { header: 'Thành tiền sau giảm giá', width: 24, getValue: line => line.netVnd },
];

const voidedSaleColumns: ExportColumn<ExportedSale>[] = [
  ...saleColumns,
  { header: 'Lý do hủy', width: 40, getValue: sale => sale.voidReason },
];

const returnColumns: ExportColumn<ReturnLine & Pick<SaleRow, 'createdAt' | 'receiptNumber'>>[] = [
  ...createTimeColumns(),
  { header: 'Số phiếu', width: 12, getValue: line => line.receiptNumber },
  { header: 'Tên hàng', width: 40, getValue: line => line.name },
  { header: 'ĐVT', width: 10, getValue: line => line.unit },
  { header: 'Số lượng', width: 10, getValue: line => line.qty },
  { header: 'Tiền trả lại', width: 16, getValue: line => line.refundVnd },
];

function matchShopAndRange(
  table: typeof sales | typeof saleReturns,
  shopId: string,
  range: DateRange,
): SQL | undefined {
  return and(
    eq(table.shopId, shopId),
    gte(table.createdAt, getStartOfDay(range.from)),
    lt(table.createdAt, getStartOfDay(addDays(range.to, 1))),
  );
}

function* generateLines(exportedSales: readonly SaleRow[]): Generator<ExportedLine> {
  for (const sale of exportedSales) {
    const { createdAt, receiptNumber } = sale;
    const lineTotals = calculateSaleTotals(sale).lines;
    yield* sale.lines.map((line, index) => ({ createdAt, receiptNumber, netVnd: lineTotals[index]?.netVnd, ...line }));
  }
}

/** Voided sales have a sheet of their own, so that summing a column gives the amount sold. */
export async function exportSales({ database }: Dependencies, shopId: string, range: DateRange): Promise<Buffer> {
  const rows = await database
    .select({ ...getTableColumns(sales), customerName: customers.name })
    .from(sales)
    .leftJoin(customers, and(eq(customers.shopId, sales.shopId), eq(customers.id, sales.customerId)))
    .where(matchShopAndRange(sales, shopId, range))
    .orderBy(sales.createdAt, sales.id);
  const returns = await database
    .select()
    .from(saleReturns)
    .where(matchShopAndRange(saleReturns, shopId, range))
    .orderBy(saleReturns.createdAt, saleReturns.id);
  const returnLines = returns.flatMap(({ lines, createdAt, receiptNumber }) =>
    lines.map(line => ({ ...line, createdAt, receiptNumber })),
  );
  const completedSales = rows.filter(sale => sale.status === 'completed');
  const voidedSales = rows.filter(sale => sale.status === 'voided');
  return renderXlsx([
    createTableSheet('Đơn bán', saleColumns, completedSales),
    createTableSheet('Chi tiết', lineColumns, generateLines(completedSales)),
    createTableSheet('Trả hàng', returnColumns, returnLines),
    createTableSheet('Đơn đã hủy', voidedSaleColumns, voidedSales),
  ]);
}
