import type { Characteristic } from 'react-native-ble-manager';

/** The data characteristics of common ESC/POS printer modules, in order of preference. */
const KNOWN_CHARACTERISTIC_UUIDS = [
  '2af1',
  'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'ff02',
  'ffe1',
];

/** Platforms report a standard UUID in its 16-bit or its 128-bit form, in either case. */
function shortenUuid(uuid: string): string {
  return uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');
}

/** Only known characteristics qualify, so that a raster is never written to a device that is not a printer. */
export function findPrintCharacteristic(characteristics: readonly Characteristic[]): Characteristic | undefined {
  const writable = characteristics.filter(({ properties }) => properties.Write ?? properties.WriteWithoutResponse);
  return KNOWN_CHARACTERISTIC_UUIDS.flatMap(uuid =>
    writable.filter(({ characteristic }) => shortenUuid(characteristic) === uuid),
  )[0];
}
