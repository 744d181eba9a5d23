import { configure } from '@testing-library/react-native';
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

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Hermes lacks it, so tests must not depend on it.
Reflect.deleteProperty(Intl, 'PluralRules');
