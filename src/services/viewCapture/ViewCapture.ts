import type { View } from 'react-native';

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Resolves to a base64 PNG of the whole view, scaled to `size`. */
  capturePng(view: View, size: PixelSize): Promise<string>;
}
