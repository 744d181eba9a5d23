import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

// Libraries with native code are replaced by the mocks that they ship.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.requireActual('@shopify/flash-list/jestSetup');

// The preset reports version 1000.0, so libraries would take other paths than they do on a phone.
Object.assign(Platform.constants.reactNativeVersion, { major: 0, minor: 86 });

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// React Native provides it, and the preset does not.
Object.assign(globalThis, { requestIdleCallback: (callback: () => void) => setTimeout(callback, 0) });

// Hermes lacks it, so tests must not depend on it.
Reflect.deleteProperty(Intl, 'PluralRules');
