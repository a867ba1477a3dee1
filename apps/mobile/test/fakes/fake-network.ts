import type { ConnectionType, Network } from '../../src/core/ports/network';
import { createEmitter } from './emitter';

export interface FakeNetwork extends Network {
  connectionType: ConnectionType;
  /** Sets `connectionType` and notifies the subscribers. */
  setConnectionType(connectionType: ConnectionType): void;
}

export function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<ConnectionType>();
  const fake: FakeNetwork = {
    connectionType: 'wifi',
    getConnectionType: async () => fake.connectionType,
    subscribeToConnectionType: emitter.subscribe,
    setConnectionType(connectionType) {
      fake.connectionType = connectionType;
      emitter.emit(connectionType);
    },
  };
  return fake;
}
