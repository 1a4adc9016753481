import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { WatchConnection } from '../services';

export const watchDeviceConnection: WatchConnection = (onChange) => {
  let reports = 0;
  const report = ({ isConnected }: NetworkState) => {
    reports += 1;
    onChange(isConnected !== false);
  };
  const look = async () => {
    const reportsBefore = reports;
    const state = await getNetworkStateAsync();
    if (reports === reportsBefore) report(state);
  };

  const listeners = [
    addNetworkStateListener(report),
    // Android cuts off an app in the background, and expo-network does not report when that ends.
    AppState.addEventListener('change', (state) => state === 'active' && void look()),
  ];
  void look();
  return () => listeners.forEach((listener) => listener.remove());
};
