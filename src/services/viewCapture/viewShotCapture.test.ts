import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewShotCapture } from './viewShotCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('requests a base64 PNG whose size is in pixels on both platforms', async () => {
  const view = {} as View;

  await viewShotCapture.capturePng(view, { width: 384, height: 900 });

  expect(captureRef).toHaveBeenCalledWith(
    view,
    expect.objectContaining({ width: 384, height: 900, sizeUnit: 'px', format: 'png', result: 'base64' }),
  );
});
