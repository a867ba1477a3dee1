import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import type { ConnectionType, Network } from '../core/ports/network';

/** Ignores `isInternetReachable`, because a self-hosted server can be on the local network. */
function classifyConnection({ isConnected, type }: NetworkState): ConnectionType {
  if (isConnected !== true) return 'offline';
  return type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET ? 'wifi' : 'cellular';
}

export function createNativeNetwork(): Network {
  return {
    getConnectionType: async () => classifyConnection(await getNetworkStateAsync()),
    subscribeToConnectionType(listener) {
      let previousType: ConnectionType | null = null;
      const subscription = addNetworkStateListener((state) => {
        const connectionType = classifyConnection(state);
        // Android also emits an event for each change of signal strength.
        if (connectionType === previousType) return;
        previousType = connectionType;
        listener(connectionType);
      });
      return () => subscription.remove();
    },
  };
}
