import NetInfo from '@react-native-community/netinfo';
import { createNetworkStatus } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

function reportStates(...states) {
  const listener = jest.fn();
  createNetworkStatus('https://api.example.com').subscribe(listener);
  states.forEach(NetInfo.addEventListener.mock.lastCall[0]);
  return listener.mock.calls.flat();
}

it("probes the app's own server", () => {
  createNetworkStatus('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenLastCalledWith({
    reachabilityUrl: 'https://api.example.com/health/live',
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
  });
});

it.each([
  [null, null, true],
  [true, null, true],
  [true, true, true],
  [true, false, false],
  [false, null, false],
])(
  'maps isConnected=%s and isInternetReachable=%s to %s',
  (isConnected, isInternetReachable, expected) => {
    expect(reportStates({ isConnected, isInternetReachable })).toEqual([
      expected,
    ]);
  },
);

it('reports only changes', () => {
  const online = { isConnected: true };

  expect(reportStates(online, online, { isConnected: false })).toEqual([
    true,
    false,
  ]);
});
