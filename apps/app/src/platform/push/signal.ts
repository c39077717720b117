import type { Unsubscribe } from '@tripspan/client';

/** Passes on an event that its library gives to one listener only. */
export function createSignal<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => [...listeners].forEach((listener) => listener(value)),
    on: (listener: (value: Value) => void): Unsubscribe => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
