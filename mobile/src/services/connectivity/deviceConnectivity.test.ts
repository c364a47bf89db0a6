import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { deviceConnectivity } from './deviceConnectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

it.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('maps the state %j to isOnline %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await deviceConnectivity.checkOnline()).toBe(expected);
});

it('reports changes until it is unsubscribed', () => {
  let emitState;
  jest.mocked(addNetworkStateListener).mockImplementation((listener) => {
    emitState = listener;
    return { remove: () => (emitState = undefined) };
  });
  const listener = jest.fn();

  const unsubscribe = deviceConnectivity.subscribe(listener);
  emitState?.({ isConnected: false });
  unsubscribe();
  emitState?.({ isConnected: true });

  expect(listener.mock.calls).toEqual([[false]]);
});
