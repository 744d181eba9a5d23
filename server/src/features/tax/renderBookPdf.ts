import { formatInteger } from '@tiemloc/domain';
import { setImmediate } from 'node:timers/promises';
import { renderPdf } from '../../documents/renderPdf';
import type { BookColumn, RevenueBook } from './createRevenueBook';

// Lengths are in points.
const LEFT = 40;
const WIDTH = 515;
const SIDE_BLOCK_WIDTH = 210;
const ROW_HEIGHT = 19;
const CELL_PADDING = 4;
const FONT_SIZE = 9;
const TITLE_FONT_SIZE = 14;
/** The notes, the signature lines and the space for a signature. */
const FOOTER_HEIGHT = 150;

type Document = PDFKit.PDFDocument;

function drawLines(document: Document, lines: string[], x: number, options: PDFKit.Mixins.TextOptions): void {
  for (const line of lines) {
    document.text(line, x, document.y, { lineGap: 2, ...options });
  }
}

function drawHeading(document: Document, book: RevenueBook): void {
  const top = document.y;
  document.font('regular').fontSize(FONT_SIZE);
  drawLines(document, book.formLines, LEFT + WIDTH - SIDE_BLOCK_WIDTH, { width: SIDE_BLOCK_WIDTH, align: 'center' });
  document.y = top;
  drawLines(document, book.ownerLines, LEFT, { width: WIDTH - SIDE_BLOCK_WIDTH });
  document.moveDown(1.5).font('bold').fontSize(TITLE_FONT_SIZE);
  drawLines(document, [book.title], LEFT, { width: WIDTH, align: 'center' });
  document.font('regular').fontSize(FONT_SIZE);
  drawLines(document, book.subtitleLines, LEFT, { width: WIDTH, align: 'center' });
  document.font('italic');
  drawLines(document, [book.unitLine], LEFT, { width: WIDTH, align: 'right' });
  document.moveDown(0.3);
}

/** Rows hold no text from users, so each fits on one line. */
function drawRow(document: Document, cells: (BookColumn & { text: string })[]): void {
  const top = document.y;
  let x = LEFT;
  for (const { text, align, widthPercent } of cells) {
    const width = (WIDTH * widthPercent) / 100;
    document.lineWidth(0.5).rect(x, top, width, ROW_HEIGHT).stroke();
    document.text(text, x + CELL_PADDING, top + CELL_PADDING, { width: width - 2 * CELL_PADDING, align });
    x += width;
  }
  document.y = top + ROW_HEIGHT;
}

function drawColumnTitles(document: Document, columns: BookColumn[]): void {
  drawRow(
    document.font('bold'),
    columns.map(column => ({ ...column, text: column.title, align: 'center' })),
  );
  drawRow(
    document.font('regular'),
    columns.map(column => ({ ...column, text: column.code, align: 'center' })),
  );
}

function formatCell(value: string | number = ''): string {
  return typeof value === 'number' ? formatInteger(value) : value;
}

async function drawTable(document: Document, { columns, rows }: RevenueBook): Promise<void> {
  drawColumnTitles(document, columns);
  for (const [index, row] of rows.entries()) {
    // Other requests run between rows.
    await setImmediate();
    // The signature shares its page with the last row.
    const requiredHeight = ROW_HEIGHT + (index === rows.length - 1 ? FOOTER_HEIGHT : 0);
    if (document.y + requiredHeight > document.page.maxY()) {
      drawColumnTitles(document.addPage(), columns);
    }
    document.font(row.isBold ? 'bold' : 'regular');
    drawRow(
      document,
      columns.map(column => ({ ...column, text: formatCell(row[column.field]) })),
    );
  }
}

function drawFooter(document: Document, book: RevenueBook): void {
  drawLines(document.moveDown(0.5).font('italic'), book.noteLines, LEFT, { width: WIDTH });
  document.moveDown().font('regular');
  drawLines(document, book.signatureLines, LEFT + WIDTH - SIDE_BLOCK_WIDTH, {
    width: SIDE_BLOCK_WIDTH,
    align: 'center',
  });
}

export function renderBookPdf(book: RevenueBook): Promise<Buffer> {
  return renderPdf(book.form, async document => {
    drawHeading(document, book);
    await drawTable(document, book);
    drawFooter(document, book);
  });
}
