import { Linking, Platform } from 'react-native';
import BleManager, { BleScanMode } from 'react-native-ble-manager';
import { RuleError } from '../../shared/RuleError';
import { findPrintCharacteristic } from './findPrintCharacteristic';
import { prepareBluetooth } from './prepareBluetooth';
import type { PrinterTransport } from './PrinterTransport';

const SCAN_DURATION_MS = 6000;
/** iOS never times out a connection attempt, and a write to a printer that lost power may never be confirmed. */
const STEP_TIMEOUT_MS = 15_000;
const DEFAULT_MTU = 23;
const REQUESTED_MTU = 185;
const ATT_HEADER_BYTES = 3;
const BYTES_PER_WRITE_CALL = 2048;

function limitDuration<Result>(step: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No response within ${STEP_TIMEOUT_MS} ms`)), STEP_TIMEOUT_MS);
    step.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function negotiatePacketBytes(printerId: string): Promise<number> {
  if (Platform.OS === 'ios') {
    // iOS negotiates the MTU by itself.
    return BleManager.getMaximumWriteValueLengthForWithoutResponse(printerId);
  }
  // A printer that rejects the request keeps the default MTU.
  const mtu = await BleManager.requestMTU(printerId, REQUESTED_MTU).catch(() => DEFAULT_MTU);
  // Android 14 requests 517 whatever the app asks for, and then fails every write above 512 bytes.
  return Math.min(mtu, REQUESTED_MTU) - ATT_HEADER_BYTES;
}

async function connectAndWrite(printerId: string, bytes: Uint8Array): Promise<void> {
  await limitDuration(BleManager.connect(printerId));
  const { characteristics = [] } = await limitDuration(BleManager.retrieveServices(printerId));
  const target = findPrintCharacteristic(characteristics);
  if (!target) {
    throw new RuleError('printer_unsupported', 'The device has no known print characteristic');
  }
  const packetBytes = await limitDuration(negotiatePacketBytes(printerId));
  // A write with response waits for the printer, and so cannot overrun its buffer.
  const writeMethod = target.properties.Write ? 'write' : 'writeWithoutResponse';
  for (let offset = 0; offset < bytes.length; offset += BYTES_PER_WRITE_CALL) {
    const data = Array.from(bytes.subarray(offset, offset + BYTES_PER_WRITE_CALL));
    await limitDuration(BleManager[writeMethod](printerId, target.service, target.characteristic, data, packetBytes));
  }
}

export const blePrinterTransport: PrinterTransport = {
  async findPrinters(onFound) {
    await prepareBluetooth('scan');
    // Many printers advertise no service UUID, so the scan is unfiltered and lists every device that has a name.
    const subscription = BleManager.onDiscoverPeripheral(({ id, name, advertising }) => {
      const printerName = advertising.localName ?? name;
      if (printerName) {
        onFound({ id, name: printerName });
      }
    });
    try {
      // On Android, scan() never settles when Bluetooth was switched off just before.
      await limitDuration(BleManager.scan({ scanMode: BleScanMode.LowLatency }));
      await new Promise<void>(resolve => setTimeout(resolve, SCAN_DURATION_MS));
      await BleManager.stopScan();
    } finally {
      subscription.remove();
    }
  },

  async send(printerId, bytes) {
    await prepareBluetooth('connect');
    try {
      await connectAndWrite(printerId, bytes);
    } catch (error) {
      throw error instanceof RuleError ? error : new RuleError('printer_unreachable', String(error));
    } finally {
      // A printer accepts one connection, so the shop's other phones need it released. The print's outcome stands.
      await Promise.allSettled([limitDuration(BleManager.disconnect(printerId))]);
    }
  },

  openSettings: () => Linking.openSettings(),
};
