import { Platform } from 'react-native';
import BleManager, {
  BleState,
  type Characteristic,
  type Peripheral,
  type PeripheralInfo,
} from 'react-native-ble-manager';
import { requestMultiple } from 'react-native-permissions';
import { blePrinterTransport } from './blePrinterTransport';

jest.mock('react-native-permissions', () => ({
  ...jest.requireActual<object>('react-native-permissions/mock'),
  requestMultiple: jest.fn(),
}));
jest.mock('react-native-ble-manager', () => ({
  __esModule: true,
  BleState: { On: 'on', Off: 'off', Unknown: 'unknown' },
  BleScanMode: { LowLatency: 2 },
  default: {
    isStarted: () => Promise.resolve(true),
    onDidUpdateState: () => ({ remove: jest.fn() }),
    getMaximumWriteValueLengthForWithoutResponse: () => Promise.resolve(182),
    onDiscoverPeripheral: jest.fn(() => ({ remove: jest.fn() })),
    requestMTU: jest.fn(),
    scan: jest.fn(),
    stopScan: jest.fn(),
    checkState: jest.fn(),
    connect: jest.fn(),
    retrieveServices: jest.fn(),
    write: jest.fn(() => Promise.resolve()),
    writeWithoutResponse: jest.fn(() => Promise.resolve()),
    disconnect: jest.fn(() => Promise.resolve()),
  },
}));

const manager = jest.mocked(BleManager);
const deviceName: Characteristic = { service: '1800', characteristic: '2a00', properties: { Write: 'Write' } };
const printData: Characteristic = { service: '18F0', characteristic: '2AF1', properties: { Write: 'Write' } };

function setCharacteristics(characteristics: Characteristic[]): void {
  manager.retrieveServices.mockResolvedValue({ characteristics } as PeripheralInfo);
}

function setPermission(status: 'granted' | 'blocked'): void {
  jest.mocked(requestMultiple).mockResolvedValue({ 'ios.permission.BLUETOOTH': status } as never);
}

function sendBytes(byteCount = 10): Promise<void> {
  return blePrinterTransport.send('printer-1', new Uint8Array(byteCount));
}

function setAndroidApiLevel(apiLevel: number): void {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  manager.requestMTU.mockResolvedValue(185);
  manager.scan.mockResolvedValue();
  setPermission('granted');
  setCharacteristics([deviceName, printData]);
  manager.checkState.mockResolvedValue(BleState.On);
  manager.connect.mockResolvedValue();
});

test('writes every byte to the print characteristic', async () => {
  await sendBytes(3000);

  expect(manager.write.mock.calls.map(([, , uuid, data, packetBytes]) => [uuid, data.length, packetBytes])).toEqual([
    ['2AF1', 2048, 182],
    ['2AF1', 952, 182],
  ]);
});

test('writes without response when the printer supports only that', async () => {
  setCharacteristics([{ ...printData, properties: { WriteWithoutResponse: 'WriteWithoutResponse' } }]);

  await sendBytes();

  expect(manager.writeWithoutResponse.mock.calls).toHaveLength(1);
});

test('a device that is not a printer receives nothing', async () => {
  setCharacteristics([deviceName]);

  await expect(sendBytes()).rejects.toMatchObject({ code: 'printer_unsupported' });
  expect(manager.write.mock.calls).toEqual([]);
});

test('a connection attempt without a response times out and is cancelled', async () => {
  manager.connect.mockReturnValue(new Promise(() => undefined));

  const assertion = expect(sendBytes()).rejects.toMatchObject({ code: 'printer_unreachable' });
  await jest.advanceTimersByTimeAsync(15_000);

  await assertion;
  expect(manager.disconnect.mock.calls).toEqual([['printer-1']]);
});

test('reports that Bluetooth is off', async () => {
  manager.checkState.mockResolvedValue(BleState.Off);

  await expect(sendBytes()).rejects.toMatchObject({ code: 'bluetooth_off' });
});

test('reports a blocked permission', async () => {
  setPermission('blocked');

  await expect(sendBytes()).rejects.toMatchObject({ code: 'bluetooth_denied' });
});

test('a scan lists only the devices that have a name', async () => {
  const onFound = jest.fn();
  manager.scan.mockImplementation(async () => {
    const [listener] = manager.onDiscoverPeripheral.mock.lastCall ?? [];
    await listener?.({ id: 'a', rssi: -50, advertising: {} } satisfies Peripheral);
    await listener?.({ id: 'b', rssi: -50, advertising: { localName: 'PT-210' } } satisfies Peripheral);
  });

  await Promise.all([blePrinterTransport.findPrinters(onFound), jest.advanceTimersByTimeAsync(6000)]);

  expect(onFound.mock.calls).toEqual([[{ id: 'b', name: 'PT-210' }]]);
});

test("a print characteristic's UUID in another service is not a printer", async () => {
  setCharacteristics([{ ...printData, service: 'fee0', characteristic: 'ff02' }]);

  await expect(sendBytes()).rejects.toMatchObject({ code: 'printer_unsupported' });
});

test.each([
  [100, 97],
  [517, 182],
])('on Android, a negotiated MTU of %i gives packets of %i bytes', async (mtu, expectedPacketBytes) => {
  setAndroidApiLevel(34);
  manager.requestMTU.mockResolvedValue(mtu);

  await sendBytes();

  expect(manager.write.mock.lastCall?.[4]).toBe(expectedPacketBytes);
});

test('on Android, a printer that rejects the MTU request gets packets of 20 bytes', async () => {
  setAndroidApiLevel(34);
  manager.requestMTU.mockRejectedValue('Error requesting MTU status = 6');

  await sendBytes();

  expect(manager.write.mock.lastCall?.[4]).toBe(20);
});

test.each([
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
])('a scan at Android API level %i requests %j', async (apiLevel, expectedPermissions) => {
  setAndroidApiLevel(apiLevel);

  await Promise.all([blePrinterTransport.findPrinters(jest.fn()), jest.advanceTimersByTimeAsync(6000)]);

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

test('printing on Android 11 needs no location permission', async () => {
  setAndroidApiLevel(30);

  await sendBytes();

  expect(requestMultiple).toHaveBeenCalledWith([]);
});
