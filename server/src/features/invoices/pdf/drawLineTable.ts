import {
  calculateInvoiceTotals,
  calculateSum,
  calculateTotalsByVatRate,
  formatInteger,
  formatQuantity,
  type InvoiceLine,
} from '@tiemloc/domain';
import type { InvoiceDocument } from '../InvoiceDocument';
import { colors, getContentBox, reserveHeight } from './layout';

interface Cell {
  text: string;
  width: number;
  align: 'left' | 'center' | 'right';
}

interface Column extends Omit<Cell, 'text'> {
  heading: string;
  formatCell: (line: InvoiceLine, index: number) => string;
}

const FONT_SIZE = 8.5;
const PADDING = 4;
const AMOUNT_WIDTH = 88;

function formatUnitPrice({ unitPriceVnd }: InvoiceLine): string {
  const [integerDigits, decimalDigits] = String(unitPriceVnd).split('.');
  return [formatInteger(Number(integerDigits)), decimalDigits].filter(Boolean).join(',');
}

function createColumns({ form, content }: InvoiceDocument, tableWidth: number): Column[] {
  const columns: Column[] = [
    { heading: 'STT', width: 28, align: 'center', formatCell: (_line, index) => String(index + 1) },
    { heading: 'Đơn vị tính', width: 44, align: 'center', formatCell: line => line.unit ?? '' },
    { heading: 'Số lượng', width: 44, align: 'right', formatCell: line => formatQuantity(line.qty) },
    { heading: 'Đơn giá', width: 90, align: 'right', formatCell: formatUnitPrice },
  ];
  if (content.lines.some(line => line.discountVnd !== 0)) {
    columns.push({
      heading: 'Chiết khấu',
      width: 60,
      align: 'right',
      formatCell: line => formatInteger(line.discountVnd),
    });
  }
  if (form === 'vat') {
    columns.push({ heading: 'Thuế suất', width: 36, align: 'center', formatCell: line => `${line.vatRate}%` });
  }
  columns.push({
    heading: 'Thành tiền',
    width: AMOUNT_WIDTH,
    align: 'right',
    formatCell: line => formatInteger(line.amountVnd),
  });
  const nameWidth = tableWidth - calculateSum(columns.map(column => column.width));
  const nameColumn: Column = {
    heading: 'Tên hàng hóa, dịch vụ',
    width: nameWidth,
    align: 'left',
    formatCell: line => line.name,
  };
  return columns.toSpliced(1, 0, nameColumn);
}

function measureRow(pdf: PDFKit.PDFDocument, cells: Cell[], font: string): number {
  pdf.font(font).fontSize(FONT_SIZE);
  return (
    2 * PADDING + Math.max(...cells.map(({ text, width }) => pdf.heightOfString(text, { width: width - 2 * PADDING })))
  );
}

function drawRow(pdf: PDFKit.PDFDocument, cells: Cell[], font: string, fill = 'white'): void {
  const height = measureRow(pdf, cells, font);
  reserveHeight(pdf, height);
  const top = pdf.y;
  let left = getContentBox(pdf).left;
  for (const { text, width, align } of cells) {
    pdf.rect(left, top, width, height).lineWidth(0.5).fillAndStroke(fill, colors.accent);
    pdf.fillColor(colors.text).text(text, left + PADDING, top + PADDING, { width: width - 2 * PADDING, align });
    left += width;
  }
  pdf.y = top + height;
}

function drawTotals(pdf: PDFKit.PDFDocument, { form, content }: InvoiceDocument): void {
  const createCells = (label: string, amountVnd: number): Cell[] => [
    { text: label, width: getContentBox(pdf).width - AMOUNT_WIDTH, align: 'right' },
    { text: formatInteger(amountVnd), width: AMOUNT_WIDTH, align: 'right' },
  ];
  const totals = calculateInvoiceTotals(content.lines);
  if (form === 'vat') {
    drawRow(pdf, createCells('Cộng tiền hàng chưa có thuế GTGT', totals.amountVnd), 'regular');
    for (const { vatRate, amountVnd, vatVnd } of calculateTotalsByVatRate(content.lines)) {
      drawRow(pdf, createCells(`Thuế GTGT ${vatRate}% của ${formatInteger(amountVnd)}`, vatVnd), 'regular');
    }
    drawRow(pdf, createCells('Tổng tiền thuế GTGT', totals.vatVnd), 'regular');
  }
  drawRow(pdf, createCells('Tổng tiền thanh toán', totals.totalVnd), 'bold', colors.fill);
}

/** Draws the lines and their totals, and repeats the headings on each page of lines. */
export function drawLineTable(pdf: PDFKit.PDFDocument, document: InvoiceDocument): void {
  const columns = createColumns(document, getContentBox(pdf).width);
  const headings = columns.map(({ heading, width }): Cell => ({ text: heading, width, align: 'center' }));
  drawRow(pdf, headings, 'bold', colors.fill);
  for (const [index, line] of document.content.lines.entries()) {
    const cells = columns.map(column => ({
      ...column,
      text: column.formatCell(line, index).replace(/\p{Control}/gu, ' '),
    }));
    if (reserveHeight(pdf, measureRow(pdf, cells, 'regular'))) {
      drawRow(pdf, headings, 'bold', colors.fill);
    }
    drawRow(pdf, cells, 'regular');
  }
  drawTotals(pdf, document);
}
