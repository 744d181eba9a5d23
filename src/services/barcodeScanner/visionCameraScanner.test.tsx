import { render } from '@testing-library/react-native';
import { useCameraDevice, type CameraDevice } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type Barcode } from 'react-native-vision-camera-barcode-scanner';
import { visionCameraScanner } from './visionCameraScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevice: jest.fn(),
  VisionCamera: { cameraPermissionStatus: 'not-determined' },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ useBarcodeScannerOutput: jest.fn() }));

const { CameraView } = visionCameraScanner;

test('reports the barcodes of a frame that have a value', () => {
  jest.mocked(useCameraDevice).mockReturnValue({} as CameraDevice);
  const onBarcode = jest.fn();
  render(<CameraView onBarcode={onBarcode} onUnavailable={jest.fn()} />);

  const [options] = jest.mocked(useBarcodeScannerOutput).mock.lastCall ?? [];
  options?.onBarcodeScanned([{ rawValue: undefined }, { rawValue: '8930000000011' }] as Barcode[]);

  expect(onBarcode.mock.calls).toEqual([['8930000000011']]);
});

test('a phone without a back camera is unavailable after the timeout', () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  const onUnavailable = jest.fn();
  render(<CameraView onBarcode={jest.fn()} onUnavailable={onUnavailable} />);

  jest.advanceTimersByTime(5000);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('an undetermined permission is not granted', () => {
  expect(visionCameraScanner.hasPermission()).toBe(false);
});
