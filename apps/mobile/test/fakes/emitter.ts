import type { Unsubscribe } from '../../src/core/ports/subscription';

export interface Emitter<Value> {
  readonly subscribe: (listener: (value: Value) => void) => Unsubscribe;
  readonly emit: (value: Value) => void;
  readonly hasListeners: () => boolean;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      for (const listener of listeners) listener(value);
    },
    hasListeners: () => listeners.size > 0,
  };
}
