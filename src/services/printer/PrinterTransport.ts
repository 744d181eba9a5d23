export interface Printer {
  id: string;
  name: string;
}

/**
 * Carries bytes to a Bluetooth LE printer. Expected failures reject with a RuleError whose code is
 * `bluetooth_denied`, `bluetooth_off`, `printer_unreachable` or `printer_unsupported`.
 */
export interface PrinterTransport {
  /** Reports nearby devices as they are found, possibly repeatedly, and resolves when the scan ends. */
  findPrinters(onFound: (printer: Printer) => void): Promise<void>;
  send(printerId: string, bytes: Uint8Array): Promise<void>;
  openSettings(): Promise<void>;
}
