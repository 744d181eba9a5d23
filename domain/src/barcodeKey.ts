/** Scanners report one UPC-A code with 12 digits or as an EAN-13 with a leading 0. Both forms share a key. */
export function createBarcodeKey(barcode: string): string {
  return barcode.trim().replace(/^\d{12}$/, '0$&');
}
