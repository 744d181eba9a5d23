import type { Characteristic } from 'react-native-ble-manager';

/** The services and data characteristics of common ESC/POS printer modules, in order of preference. */
const PRINT_UUIDS = [
  // Xprinter, Zjiang, MPT and most generic printers.
  { service: '18f0', characteristic: '2af1' },
  { service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2', characteristic: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f' },
  // The ISSC transparent UART, also in Epson's TM-P series.
  { service: '49535343-fe7d-4ae5-8fa9-9fafd205e455', characteristic: '49535343-8841-43f4-a8d4-ecbe34729bb3' },
  { service: 'ff00', characteristic: 'ff02' },
  // The HM-10 serial module.
  { service: 'ffe0', characteristic: 'ffe1' },
];

/** Platforms report a standard UUID in its 16-bit or its 128-bit form, in either case. */
function shortenUuid(uuid: string): string {
  return uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');
}

/** Only known pairs qualify, so that a raster is not written to a device that is not a printer. */
export function findPrintCharacteristic(characteristics: readonly Characteristic[]): Characteristic | undefined {
  const writable = characteristics.filter(({ properties }) => properties.Write ?? properties.WriteWithoutResponse);
  return PRINT_UUIDS.flatMap(known =>
    writable.filter(
      ({ service, characteristic }) =>
        shortenUuid(service) === known.service && shortenUuid(characteristic) === known.characteristic,
    ),
  )[0];
}
