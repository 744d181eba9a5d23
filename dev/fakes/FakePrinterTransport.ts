import type { Printer, PrinterTransport } from '../../src/services/printer/PrinterTransport';
import { RuleError } from '../../src/shared/RuleError';

export class FakePrinterTransport implements PrinterTransport {
  printers: Printer[] = [
    { id: 'fake-58', name: 'PT-210' },
    { id: 'fake-80', name: 'XP-P801A' },
  ];
  /** While set, every scan and print rejects with this code. */
  failureCode: 'bluetooth_denied' | 'bluetooth_off' | 'printer_unreachable' | undefined;
  hasOpenedSettings = false;
  readonly jobs: { printerId: string; bytes: Uint8Array }[] = [];
  /** The dev panel shows the printout. */
  onPrinted?: (bytes: Uint8Array) => void;

  async findPrinters(onFound: (printer: Printer) => void): Promise<void> {
    await this.connect();
    this.printers.forEach(onFound);
  }

  async send(printerId: string, bytes: Uint8Array): Promise<void> {
    await this.connect();
    this.jobs.push({ printerId, bytes });
    this.onPrinted?.(bytes);
  }

  openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
    return Promise.resolve();
  }

  private connect(): Promise<void> {
    return this.failureCode ? Promise.reject(new RuleError(this.failureCode, 'Fake failure')) : Promise.resolve();
  }
}
