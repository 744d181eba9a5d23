import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput, type TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { BarcodeScanner, CameraViewProps } from './BarcodeScanner';

// QR codes are excluded: on packaging they hold promotion links, and would be read instead of the product code.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['ean-13', 'ean-8', 'upc-a', 'upc-e', 'code-128', 'code-39', 'itf'];
/** The library reports no device until its device list has loaded. */
const DEVICE_TIMEOUT_MS = 5000;

function VisionCameraView({ onBarcode, onUnavailable }: CameraViewProps): ReactElement | null {
  const device = useCameraDevice('back');
  const [isActive, setIsActive] = useState(true);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes => barcodes.forEach(({ rawValue }) => rawValue && onBarcode(rawValue)),
    onError: onUnavailable,
  });
  const outputs = useMemo(() => [output], [output]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => setIsActive(state === 'active'));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    const timer = device ? undefined : setTimeout(onUnavailable, DEVICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device, onUnavailable]);

  return device ? (
    <Camera
      device={device}
      // Android's default SurfaceView supports neither the sheet's transform nor the views drawn over it.
      implementationMode="compatible"
      isActive={isActive}
      outputs={outputs}
      onError={onUnavailable}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}

export const visionCameraScanner: BarcodeScanner = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
  CameraView: VisionCameraView,
};
