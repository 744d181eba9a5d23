import { TurboModuleRegistry } from 'react-native';

const nativeModule = { trigger: jest.fn() };

// The library's JavaScript runs, and looks its native module up when it loads.
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue(nativeModule as never);
const { nativeHaptics } = jest.requireActual<typeof import('./nativeHaptics')>('./nativeHaptics');

test.each([
  ['tap', 'impactLight'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
] as const)("%s plays %s, subject to the system's vibration setting", (effect, expectedType) => {
  nativeHaptics.trigger(effect);

  expect(nativeModule.trigger).toHaveBeenLastCalledWith(expectedType, {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
