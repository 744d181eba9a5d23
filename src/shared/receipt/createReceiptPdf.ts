import { PDFDocument } from '@cantoo/pdf-lib';

const POINTS_PER_MM = 72 / 25.4;

/** Resolves to a base64 PDF of one page, as wide as the paper and as tall as the image needs. */
export async function createReceiptPdf(pngBase64: string, paperWidthMm: number): Promise<string> {
  const pdf = await PDFDocument.create();
  const image = await pdf.embedPng(pngBase64);
  const { width, height } = image.scale((paperWidthMm * POINTS_PER_MM) / image.width);
  pdf.addPage([width, height]).drawImage(image, { width, height });
  return pdf.saveAsBase64();
}
