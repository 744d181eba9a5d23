import type { ComponentType } from 'react';

export interface CameraViewProps {
  /** Called for every frame that contains a barcode, so one code arrives many times. */
  onBarcode: (barcode: string) => void;
  /** The device has no back camera, or the camera stopped. */
  onUnavailable: () => void;
}

export interface BarcodeScanner {
  hasPermission(): boolean;
  /** Resolves to false without a prompt when the owner has denied the permission permanently. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent. Requires the permission. */
  CameraView: ComponentType<CameraViewProps>;
}
