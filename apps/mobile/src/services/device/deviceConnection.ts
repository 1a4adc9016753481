import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { WatchConnection } from '../services';

export const watchDeviceConnection: WatchConnection = (onChange) => {
  let hasReported = false;
  const report = ({ isConnected }: NetworkState) => {
    hasReported = true;
    onChange(isConnected !== false);
  };
  const listener = addNetworkStateListener(report);
  void getNetworkStateAsync().then((state) => {
    if (!hasReported) report(state);
  });
  return () => listener.remove();
};
