export interface Printout {
  width: number;
  /** True for a black dot. */
  rows: boolean[][];
  /** Every byte outside the raster commands. */
  controlBytes: number[];
}

const RASTER_COMMAND = [0x1d, 0x76, 0x30];
const RASTER_HEADER_BYTES = 8;

/** Reads the `GS v 0` raster commands of a print job, as a printer would. */
export function decodeEscPos(bytes: Uint8Array): Printout {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const printout: Printout = { width: 0, rows: [], controlBytes: [] };
  let offset = 0;
  while (offset < bytes.length) {
    if (!RASTER_COMMAND.every((byte, index) => bytes[offset + index] === byte)) {
      printout.controlBytes.push(view.getUint8(offset++));
      continue;
    }
    const bytesPerRow = view.getUint16(offset + 4, true);
    const rowCount = view.getUint16(offset + 6, true);
    offset += RASTER_HEADER_BYTES;
    printout.width = bytesPerRow * 8;
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++, offset += bytesPerRow) {
      printout.rows.push(
        Array.from({ length: printout.width }, (_, x) => (view.getUint8(offset + (x >> 3)) & (0x80 >> (x % 8))) > 0),
      );
    }
  }
  return printout;
}
