import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createNetInfoMonitor } from './createNetInfoMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('probes our own server', () => {
  createNetInfoMonitor('https://api.example');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example/health' }),
  );
});

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, false, false],
])(
  'isConnected %s and isInternetReachable %s report online %s',
  (isConnected, isInternetReachable, expectedIsOnline) => {
    const listener = jest.fn();
    createNetInfoMonitor('https://api.example').subscribe(listener);

    jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected, isInternetReachable } as NetInfoState);

    expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
  },
);
