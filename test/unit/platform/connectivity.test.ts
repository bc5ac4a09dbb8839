import { addNetworkStateListener } from 'expo-network';

import { createConnectivity } from '@/adapters/connectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Like iOS, sends the current state to each new subscription. Returns a function that sends an event. */
function mockNetworkMonitor() {
  const listeners = new Set();
  addNetworkStateListener.mockImplementation((listener) => {
    listeners.add(listener);
    setTimeout(() => listener({ ...WIFI }), 1);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => [...listeners].forEach((listener) => listener({ ...state }));
}

test('reports each change of network once', () => {
  const sendEvent = mockNetworkMonitor();
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  [WIFI, WIFI, CELLULAR, CELLULAR, OFFLINE, WIFI].forEach(sendEvent);

  expect(listener.mock.calls).toEqual([[true], [true], [false], [true]]);
});

test('does not call a listener again because it resubscribed, as a restarting sync does', () => {
  mockNetworkMonitor();
  const connectivity = createConnectivity();
  const listener = jest.fn(() => {
    unsubscribe();
    unsubscribe = connectivity.subscribe(listener);
  });
  let unsubscribe = connectivity.subscribe(listener);

  jest.advanceTimersByTime(100);

  expect(listener).toHaveBeenCalledTimes(1);
});
