import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchNetwork(listener: (connected: boolean) => void) {
  const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
