import type { Storage } from '@tripspan/client';
import { openJsonStore } from '../json-store';

const records = openJsonStore('records');

// The database has no transactions for us, but only this process uses it: taking turns is enough.
let lastTurn: Promise<unknown> = Promise.resolve();
function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(work, work);
  lastTurn = turn;
  return turn;
}

export const storage: Storage = {
  get: (key) => inTurn(() => records.read(key)),
  keys: () => inTurn(records.keys),
  update: (key, change) =>
    inTurn(async () => {
      const next = change(await records.read(key));
      await records.write(key, next);
      return next;
    }),
  onOutsideChange: () => () => {},
};
