import { Buffer } from 'buffer';
import type { View } from 'react-native';
import UPNG from 'upng-js';
import type { PixelSize, ViewCapture } from '../../src/services/viewCapture/ViewCapture';

const BYTES_PER_PIXEL = 4;

/** Returns a white base64 PNG with a black diagonal. */
export function createTestPng({ width, height }: PixelSize): string {
  const pixels = new Uint8Array(width * height * BYTES_PER_PIXEL).fill(255);
  for (let y = 0; y < height; y++) {
    pixels.set([0, 0, 0], (y * width + (y % width)) * BYTES_PER_PIXEL);
  }
  return Buffer.from(UPNG.encode([pixels.buffer], width, height, 0)).toString('base64');
}

/** Jest draws nothing, so the default result is a test image. The preview sets `drawView`. */
export class FakeViewCapture implements ViewCapture {
  drawView?: ViewCapture['capturePng'];

  capturePng(view: View, size: PixelSize): Promise<string> {
    return this.drawView?.(view, size) ?? Promise.resolve(createTestPng(size));
  }
}
