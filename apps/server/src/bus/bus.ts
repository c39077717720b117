import { EventEmitter } from 'node:events';
import type { Notice } from '@tripspan/core';

export type BusEvent =
  | { type: 'groupChanged'; groupId: string; version: number }
  | { type: 'groupDeleted'; groupId: string }
  | { type: 'membershipEnded'; groupId: string; userId: string }
  | { type: 'signInEnded'; signInId: string }
  | { type: 'signInsEnded'; userId: string }
  | { type: 'notice'; userId: string; exceptSignInId: string | null; notice: Notice }
  | { type: 'outboxWork' }
  /** Never sent between nodes: this node may have missed events. */
  | { type: 'reconnected' };

/** Tells every node of what has been committed. An event can be lost, so nothing may rest on one alone. */
export interface Bus {
  publish(event: BusEvent): void;
  subscribe<Type extends BusEvent['type']>(
    type: Type,
    listener: (event: Extract<BusEvent, { type: Type }>) => void,
  ): () => void;
  close(): Promise<void>;
}

export function createLocalBus(): Bus {
  const emitter = new EventEmitter();
  return {
    publish: (event) => void emitter.emit(event.type, event),
    subscribe(type, listener) {
      emitter.on(type, listener);
      return () => void emitter.off(type, listener);
    },
    close: () => Promise.resolve(),
  };
}
