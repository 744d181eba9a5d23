import { decodeGrayscalePng, type GrayscaleImage } from './decodeGrayscalePng';
import { paperSizes, type PaperWidthMm } from './paperSizes';

const ESC = 0x1b;
const GS = 0x1d;
const INITIALIZE = [ESC, 0x40];
/** `GS v 0` at normal density. The byte count of a row and the row count follow, each as 16 bits, low byte first. */
const PRINT_RASTER = [GS, 0x76, 0x30, 0];
/** Moves the last line past the tear bar. */
const FEED_FOUR_LINES = [ESC, 0x64, 4];
/** A printer without a cutter ignores it. */
const CUT = [GS, 0x56, 0];

/** Cheap printers cannot buffer a taller raster. */
const MAX_ROWS_PER_COMMAND = 255;
const DOTS_PER_BYTE = 8;
const BLACK_THRESHOLD = 128;

/** Scales the image to `dotCount` by nearest neighbor. A set bit is a black dot, and the high bit is leftmost. */
function packRows({ width, height, pixels }: GrayscaleImage, dotCount: number): number[][] {
  const scale = width / dotCount;
  return Array.from({ length: Math.round(height / scale) }, (_, y) => {
    const rowOffset = Math.floor(y * scale) * width;
    const row: number[] = [];
    for (let x = 0, bits = 0; x < dotCount; x++) {
      const isBlack = (pixels[rowOffset + Math.floor(x * scale)] ?? BLACK_THRESHOLD) < BLACK_THRESHOLD;
      bits = (bits << 1) | Number(isBlack);
      if ((x + 1) % DOTS_PER_BYTE === 0) {
        row.push(bits);
        bits = 0;
      }
    }
    return row;
  });
}

/** Printers' own fonts lack Vietnamese, so a receipt is sent as a raster. No text reaches the printer as bytes. */
export function encodeEscPosRaster(pngBase64: string, paperWidthMm: PaperWidthMm): Uint8Array {
  const { dotCount } = paperSizes[paperWidthMm];
  const rows = packRows(decodeGrayscalePng(pngBase64), dotCount);
  const commands = [INITIALIZE];
  for (let start = 0; start < rows.length; start += MAX_ROWS_PER_COMMAND) {
    const band = rows.slice(start, start + MAX_ROWS_PER_COMMAND);
    commands.push([...PRINT_RASTER, dotCount / DOTS_PER_BYTE, 0, band.length, 0], ...band);
  }
  return new Uint8Array([...commands, FEED_FOUR_LINES, CUT].flat());
}
