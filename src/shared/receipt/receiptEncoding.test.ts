import { decodePDFRawStream, PDFDocument, PDFRawStream, PDFRef } from '@cantoo/pdf-lib';
import UPNG from 'upng-js';
import { createTestPng } from '../../../dev/fakes/FakeViewCapture';
import { decodeEscPos } from '../../../dev/fakes/decodeEscPos';
import { createReceiptPdf } from './createReceiptPdf';
import { decodeGrayscalePng } from './decodeGrayscalePng';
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

test('a print job initializes the printer first, and feeds and cuts last', () => {
  const bytes = encodeEscPosRaster(createTestPng({ width: 384, height: 8 }), 58);

  expect(Buffer.from(decodeEscPos(bytes).controlBytes).toString('hex')).toBe('1b40' + '1b6404' + '1d5600');
});

test('a transparent pixel is white', () => {
  const opaqueAndTransparentBlack = new Uint8Array(64 * 4).fill(255);
  opaqueAndTransparentBlack.set([0, 0, 0, 255, 0, 0, 0, 0]);
  const png = Buffer.from(UPNG.encode([opaqueAndTransparentBlack.buffer], 8, 8, 0)).toString('base64');

  expect([...decodeGrayscalePng(png).pixels.subarray(0, 2)]).toEqual([0, 255]);
});

test('a PDF has one page of the paper width and the aspect ratio of the image', async () => {
  const pdf = await PDFDocument.load(createReceiptPdf(createTestPng({ width: 100, height: 200 }), 80));

  expect(pdf.getPages().map(page => [Math.round(page.getWidth()), Math.round(page.getHeight())])).toEqual([[227, 454]]);
});

test('a PDF holds every pixel of the image', async () => {
  const pdf = await PDFDocument.load(createReceiptPdf(createTestPng({ width: 40, height: 40 }), 80));

  const pixels = decodePDFRawStream(pdf.context.lookup(PDFRef.of(5)) as PDFRawStream).decode();
  expect([...pixels]).toEqual(Array.from({ length: 1600 }, (_, index) => (index % 41 === 0 ? 0 : 255)));
});

test("a PDF's cross-reference table holds the offset of each object", () => {
  const pdf = Buffer.from(createReceiptPdf(createTestPng({ width: 40, height: 40 }), 80), 'base64').toString('latin1');

  const offsets = [...pdf.matchAll(/(\d{10}) 00000 n/g)].map(([, offset]) => Number(offset));
  expect(offsets.map(offset => pdf.slice(offset, offset + 7))).toEqual([
    '1 0 obj',
    '2 0 obj',
    '3 0 obj',
    '4 0 obj',
    '5 0 obj',
  ]);
});
