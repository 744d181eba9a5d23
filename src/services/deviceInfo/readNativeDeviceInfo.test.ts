import { NativeModules } from 'react-native';

test("reads the library's native constants", () => {
  NativeModules.RNDeviceInfo = {
    appVersion: '1.0',
    buildNumber: '12',
    brand: 'Apple',
    model: 'iPhone 11',
    systemName: 'iOS',
    systemVersion: '17.5',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  // The library reads its native module when it is imported.
  const { readNativeDeviceInfo } =
    jest.requireActual<typeof import('./readNativeDeviceInfo')>('./readNativeDeviceInfo');

  expect(readNativeDeviceInfo()).toEqual({ appVersion: '1.0 (12)', model: 'Apple iPhone 11', system: 'iOS 17.5' });
});
