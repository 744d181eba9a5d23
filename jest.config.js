// Far from UTC+7, so that a date taken from the device's zone fails a test.
process.env.TZ = 'America/Los_Angeles';

const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'gifted-charts-core',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Jest's default leaves one core idle, which doubles the time on two cores.
  maxWorkers: '100%',
  roots: ['<rootDir>/src', '<rootDir>/domain', '<rootDir>/test'],
  // These tests need PostgreSQL; jest.sync.config.js runs them.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/sync/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')})/)`],
  // The first test of a file also pays for transforming the app.
  testTimeout: 180_000,
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
};
