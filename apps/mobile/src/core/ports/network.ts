import type { Unsubscribe } from './subscription';

export type ConnectionType = 'wifi' | 'cellular' | 'offline';

export interface Network {
  getConnectionType(): Promise<ConnectionType>;
  subscribeToConnectionType(listener: (connectionType: ConnectionType) => void): Unsubscribe;
}
