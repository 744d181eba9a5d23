import jsQR from 'jsqr';
import UPNG from 'upng-js';

/** Reads a QR code with jsQR, which shares no code with the app's encoder. */
export function decodeQrCode(pngBytes: Buffer): string | undefined {
  const png = UPNG.decode(new Uint8Array(pngBytes).buffer);
  const [pixels = new ArrayBuffer(0)] = UPNG.toRGBA8(png);
  return jsQR(new Uint8ClampedArray(pixels), png.width, png.height)?.data;
}

/** Counts the groups of black dots that touch each other. A letter and each detached accent are one group each. */
export function countConnectedComponents(rows: readonly boolean[][]): number {
  const unvisitedRows = rows.map(row => [...row]);
  function visitComponent(x: number, y: number): boolean {
    const row = unvisitedRows[y];
    if (!row?.[x]) {
      return false;
    }
    row[x] = false;
    visitComponent(x - 1, y);
    visitComponent(x + 1, y);
    visitComponent(x, y - 1);
    visitComponent(x, y + 1);
    return true;
  }
  return rows.flatMap((row, y) => row.filter((_, x) => visitComponent(x, y))).length;
}
