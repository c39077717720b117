import type { Vault } from '@tripspan/client';
import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('tripspan-vault', 'secrets');
const KEY = 'sessionToken';

export const vault: Vault = {
  read: async () => (await get<string>(KEY, store)) ?? null,
  write: (token) => (token === null ? del(KEY, store) : set(KEY, token, store)),
};
