import { useEffect } from 'react';
import type { BarcodeScanner, CameraViewProps } from '../../src/services/barcodeScanner/BarcodeScanner';

export class FakeBarcodeScanner implements BarcodeScanner {
  isPermitted = true;
  hasOpenedSettings = false;
  /** The props of the camera view, while one is mounted. */
  camera: CameraViewProps | undefined;

  readonly CameraView = createFakeCameraView(this);

  hasPermission(): boolean {
    return this.isPermitted;
  }

  requestPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermitted);
  }

  openSettings(): Promise<void> {
    this.hasOpenedSettings = true;
    return Promise.resolve();
  }

  /** Delivers one camera frame that contains the barcode. */
  scan(barcode: string): void {
    this.camera?.onBarcode(barcode);
  }
}

function createFakeCameraView(scanner: FakeBarcodeScanner): BarcodeScanner['CameraView'] {
  return function FakeCameraView(props) {
    useEffect(() => {
      scanner.camera = props;
      return () => {
        scanner.camera = undefined;
      };
    }, [props]);
    return null;
  };
}
