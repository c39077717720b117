import { createStore, del, get, set } from 'idb-keyval';
import type { Preferences } from './types';

const store = createStore('tripspan-preferences', 'values');

export const preferences: Preferences = {
  read: (key) => get(key, store),
  write: (key, value) => (value === undefined ? del(key, store) : set(key, value, store)),
};
