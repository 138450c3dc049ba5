import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import type { Network } from '../purchases/ports';

export const network: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onOnline(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
    return () => subscription.remove();
  },
};
