import './installStructuredClone';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { Buffer } from 'buffer';
import UPNG from 'upng-js';
import { paperSizes, type PaperWidthMm } from './paperSizes';

/** Moves the last line past the tear bar. */
const FEED_LINE_COUNT = 4;

/** Printers' own fonts lack Vietnamese, so a receipt is sent as a raster. No text reaches the printer as bytes. */
export function encodeEscPosRaster(pngBase64: string, paperWidthMm: PaperWidthMm): Uint8Array {
  const { dotCount, columnCount } = paperSizes[paperWidthMm];
  const png = UPNG.decode(new Uint8Array(Buffer.from(pngBase64, 'base64')).buffer);
  const [pixels = new ArrayBuffer(0)] = UPNG.toRGBA8(png);
  const image = { width: png.width, height: png.height, data: new Uint8ClampedArray(pixels) };
  return new ReceiptPrinterEncoder({ language: 'esc-pos', columns: columnCount, imageMode: 'raster' })
    .initialize()
    .image(image, { width: dotCount, algorithm: 'threshold' })
    .newline(FEED_LINE_COUNT)
    .cut()
    .encode();
}
