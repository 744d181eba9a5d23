import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from './ViewCapture';

export const viewShotCapture: ViewCapture = {
  // iOS's default method fails for a view that is taller than the screen; useRenderInContext does not.
  capturePng: (view, size) =>
    captureRef(view, { ...size, sizeUnit: 'px', format: 'png', result: 'base64', useRenderInContext: true }),
};
