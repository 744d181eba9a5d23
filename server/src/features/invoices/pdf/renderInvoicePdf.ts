import { calculateInvoiceTotals, formatDate, formatInvoiceNumber, getBusinessDate } from '@tiemloc/domain';
import { renderPdf } from '../../../documents/renderPdf';
import {
  CONSUMER_BUYER_NAME,
  formatAdjustmentNote,
  formatAmountInWords,
  formatLongDate,
  formDigits,
  formTitles,
  type InvoiceDocument,
} from '../InvoiceDocument';
import { drawLineTable } from './drawLineTable';
import { BODY_FONT_SIZE, colors, drawDivider, drawField, getContentBox, reserveHeight } from './layout';

export interface PrintedInvoice extends InvoiceDocument {
  authorityCode: string;
  issuedAt: Date;
  isCancelled: boolean;
}

const FRAME_INSET = 22;
const NUMBER_BLOCK_WIDTH = 96;
const SIGNATURE_BLOCK_HEIGHT = 150;

function drawFrame(pdf: PDFKit.PDFDocument): void {
  for (const [inset, lineWidth] of [
    [FRAME_INSET, 2],
    [FRAME_INSET + 4, 0.5],
  ] as const) {
    pdf.rect(inset, inset, pdf.page.width - 2 * inset, pdf.page.height - 2 * inset);
    pdf.lineWidth(lineWidth).stroke(colors.accent);
  }
}

function drawHeading(pdf: PDFKit.PDFDocument, invoice: PrintedInvoice): void {
  const { left, width } = getContentBox(pdf);
  const top = pdf.y;
  const numberLeft = left + width - NUMBER_BLOCK_WIDTH;
  pdf.font('regular').fontSize(BODY_FONT_SIZE).fillColor(colors.text);
  pdf.text(`Mẫu số: ${formDigits[invoice.form]}\nKý hiệu: ${invoice.series}`, numberLeft, top + 4, { lineGap: 2 });
  pdf
    .font('bold')
    .fontSize(11)
    .fillColor(colors.red)
    .text(`Số: ${formatInvoiceNumber(invoice.number)}`);

  const centered = { width, align: 'center', lineGap: 3 } as const;
  pdf.fontSize(18).fillColor(colors.accent).text(formTitles[invoice.form].toUpperCase(), left, top, centered);
  pdf.font('italic').fontSize(BODY_FONT_SIZE).fillColor(colors.text);
  pdf.text('(Bản thể hiện của hóa đơn điện tử)', centered);
  pdf.text(`Lập ${formatLongDate(invoice.date)}`, centered);
  pdf.font('regular').text(`Mã của cơ quan thuế: ${invoice.authorityCode}`, centered);
  pdf.font('bold').fillColor(colors.red);
  if (invoice.content.adjustment) {
    pdf.text(formatAdjustmentNote(invoice.content.adjustment), centered);
  }
  if (invoice.isCancelled) {
    pdf.text('HÓA ĐƠN ĐÃ HỦY BẰNG HÓA ĐƠN ĐIỀU CHỈNH GIẢM TOÀN BỘ', centered);
  }
}

function drawParties(pdf: PDFKit.PDFDocument, { sellerTaxCode, content }: PrintedInvoice): void {
  drawDivider(pdf);
  drawField(pdf, 'Đơn vị bán hàng', content.sellerName, 'bold');
  drawField(pdf, 'Mã số thuế', sellerTaxCode, 'bold');
  drawField(pdf, 'Địa chỉ', content.sellerAddress);
  drawDivider(pdf);
  drawField(pdf, 'Người mua hàng', content.buyer?.name ?? CONSUMER_BUYER_NAME, 'bold');
  drawField(pdf, 'Mã số thuế', content.buyer?.taxCode ?? null, 'bold');
  drawField(pdf, 'Địa chỉ', content.buyer?.address ?? null);
  drawField(pdf, 'Hình thức thanh toán', content.paymentMethod);
  drawField(pdf, 'Đồng tiền thanh toán', 'VND');
  pdf.y += 8;
}

function drawSignatures(pdf: PDFKit.PDFDocument, { content, issuedAt }: PrintedInvoice): void {
  reserveHeight(pdf, SIGNATURE_BLOCK_HEIGHT);
  const { left, width } = getContentBox(pdf);
  const top = pdf.y + 14;
  const column = { width: width / 2, align: 'center' } as const;
  pdf.font('bold').fontSize(BODY_FONT_SIZE).fillColor(colors.text);
  pdf.text('Người mua hàng', left, top, column).text('Người bán hàng', left + column.width, top, column);

  const stamp = { left: left + column.width + 24, top: pdf.y + 8, width: column.width - 48 };
  const stampText = { width: stamp.width - 16, lineGap: 1 };
  pdf
    .fontSize(8.5)
    .fillColor(colors.green)
    .text('Đã ký số', stamp.left + 8, stamp.top + 6, stampText);
  pdf.font('regular').text(`Ký bởi: ${content.sellerName}`, stampText);
  pdf.text(`Cấp mã ngày: ${formatDate(getBusinessDate(issuedAt))}`, stampText);
  pdf
    .roundedRect(stamp.left, stamp.top, stamp.width, pdf.y - stamp.top + 6, 4)
    .lineWidth(1)
    .stroke(colors.green);

  pdf.font('italic').fontSize(8).fillColor(colors.muted);
  pdf.text('(Cần kiểm tra, đối chiếu khi lập, giao, nhận hóa đơn)', left, pdf.y + 20, { width, align: 'center' });
}

export function renderInvoicePdf(invoice: PrintedInvoice): Promise<Buffer> {
  const title = `${formTitles[invoice.form]} ${invoice.series} ${formatInvoiceNumber(invoice.number)}`;
  return renderPdf(title, pdf => {
    drawFrame(pdf);
    pdf.on('pageAdded', () => drawFrame(pdf));
    drawHeading(pdf, invoice);
    drawParties(pdf, invoice);
    drawLineTable(pdf, invoice);
    pdf.y += 8;
    const { totalVnd } = calculateInvoiceTotals(invoice.content.lines);
    drawField(pdf, 'Số tiền viết bằng chữ', formatAmountInWords(totalVnd), 'italic');
    drawSignatures(pdf, invoice);
  });
}
