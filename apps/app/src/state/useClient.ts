import type { Client, ClientState } from '@tripspan/client';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient needs a ClientContext above it');
  return client;
}

/** Renders again when the selection changes, so select a part of the state or a primitive. */
export function useClientState<Selection>(select: (state: ClientState) => Selection): Selection {
  return useStore(useClient().store, select);
}

export const useUser = () => useClientState(({ user }) => user);
export const useToday = () => useClientState(({ today }) => today);
export const useOnline = () => useClientState(({ online }) => online);
