import { Buffer } from 'buffer';
import UPNG from 'upng-js';

export interface GrayscaleImage {
  width: number;
  height: number;
  /** One byte per pixel, row by row, from 0 for black to 255 for white. */
  pixels: Uint8Array;
}

const WHITE = 255;
const RGBA_BYTES = 4;
const GREEN_OFFSET = 1;
const ALPHA_OFFSET = 3;

/** A receipt is black on white, so one channel holds the whole image. Transparent pixels become white. */
export function decodeGrayscalePng(pngBase64: string): GrayscaleImage {
  const png = UPNG.decode(new Uint8Array(Buffer.from(pngBase64, 'base64')).buffer);
  const [frame = new ArrayBuffer(0)] = UPNG.toRGBA8(png);
  const rgba = new DataView(frame);
  const pixels = new Uint8Array(png.width * png.height);
  for (let index = 0; index < pixels.length; index++) {
    const darkness = WHITE - rgba.getUint8(index * RGBA_BYTES + GREEN_OFFSET);
    const opacity = rgba.getUint8(index * RGBA_BYTES + ALPHA_OFFSET) / WHITE;
    pixels[index] = WHITE - darkness * opacity;
  }
  return { width: png.width, height: png.height, pixels };
}
