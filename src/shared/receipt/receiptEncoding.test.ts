import '../../../test/removeNonHermesGlobals';
import { PDFDocument } from '@cantoo/pdf-lib';
import { createTestPng } from '../../../dev/fakes/FakeViewCapture';
import { decodeEscPos } from '../../../dev/fakes/decodeEscPos';
import { createReceiptPdf } from './createReceiptPdf';
import { encodeEscPosRaster } from './encodeEscPosRaster';

test.each([
  [58, 384],
  [80, 576],
] as const)('%i mm paper gets a raster of %i dots from a capture of any width', (paperWidthMm, expectedWidth) => {
  const bytes = encodeEscPosRaster(createTestPng({ width: 768, height: 64 }), paperWidthMm);

  expect(decodeEscPos(bytes).width).toBe(expectedWidth);
});

test('a receipt taller than one raster command keeps every row', () => {
  const bytes = encodeEscPosRaster(createTestPng({ width: 384, height: 800 }), 58);

  // Row n of the test image has one black dot, in column n modulo the width.
  const blackColumns = decodeEscPos(bytes).rows.map(row => row.indexOf(true));
  expect(blackColumns).toEqual(Array.from({ length: 800 }, (_, index) => index % 384));
});

test('a PDF has one page of the paper width and the aspect ratio of the image', async () => {
  const pdf = await PDFDocument.load(await createReceiptPdf(createTestPng({ width: 100, height: 200 }), 80));

  expect(pdf.getPages().map(page => [Math.round(page.getWidth()), Math.round(page.getHeight())])).toEqual([[227, 454]]);
});
