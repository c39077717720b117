import type { Storage } from '@tripspan/client';
import { createStore, get, keys, promisifyRequest } from 'idb-keyval';

const store = createStore('tripspan', 'records');
const otherTabs = new BroadcastChannel('tripspan-records');

export const storage: Storage = {
  get: (key) => get(key, store),
  keys: () => keys<string>(store),

  // idb-keyval's own `update` cannot delete a record.
  update: <Value>(key: string, change: (current: Value | undefined) => Value | undefined) =>
    store('readwrite', async (records) => {
      const current = await promisifyRequest(records.get(key) as IDBRequest<Value | undefined>);
      const next = change(current);
      if (next === undefined) records.delete(key);
      else records.put(next, key);
      await promisifyRequest(records.transaction);
      if (next !== current) otherTabs.postMessage(key);
      return next;
    }),

  onOutsideChange(listener) {
    const handle = ({ data }: MessageEvent<string>) => listener(data);
    otherTabs.addEventListener('message', handle);
    return () => otherTabs.removeEventListener('message', handle);
  },
};
