import type { ClientEvent, ClientState } from './types.ts';
import type { StoreApi } from 'zustand/vanilla';
import type { Api } from './net/api.ts';
import type { Ports } from './ports.ts';

/** What every part of one client is given. */
export interface Context {
  ports: Ports;
  store: StoreApi<ClientState>;
  /** The API as this sign-in, or as nobody. */
  apiFor: (token: string | null) => Api;
  emit: (event: ClientEvent) => void;
}
