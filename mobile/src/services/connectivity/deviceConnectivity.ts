import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Connectivity } from './Connectivity';

function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const deviceConnectivity: Connectivity = {
  checkOnline: async () => isOnline(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
