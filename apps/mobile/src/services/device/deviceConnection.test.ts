import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { watchDeviceConnection } from './deviceConnection';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

test('a connection lost in the background is looked for again in the foreground', async () => {
  const onChange = jest.fn();
  watchDeviceConnection(onChange);

  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  await new Promise(setImmediate);
  expect(onChange.mock.calls).toEqual([[false]]);

  AppState.addEventListener.mock.lastCall[1]('active');
  await new Promise(setImmediate);
  expect(onChange).toHaveBeenLastCalledWith(true);
});
