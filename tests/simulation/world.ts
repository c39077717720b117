import { setImmediate as drained } from 'node:timers/promises';
import { seededRandom } from '../harness/random.ts';

const START_MS = Date.UTC(2030, 0, 1, 12);

/** The only source of time and chance in a run, which is what lets a seed be replayed. */
export function createWorld(seed: number, trace?: (line: string) => void) {
  const random = seededRandom(seed);
  const timers: { atMs: number; callback: () => unknown }[] = [];
  let nowMs = START_MS;
  let afterEach = () => {};
  let failure: unknown;

  function after(delayMs: number, callback: () => unknown): () => void {
    const timer = { atMs: nowMs + Math.round(delayMs), callback };
    const later = timers.findIndex(({ atMs }) => atMs > timer.atMs);
    timers.splice(later < 0 ? timers.length : later, 0, timer);
    return () => {
      const index = timers.indexOf(timer);
      if (index >= 0) timers.splice(index, 1);
    };
  }

  return {
    random,
    after,
    now: () => nowMs,
    chance: (share: number) => random() < share,
    between: (low: number, high: number) => low + Math.floor(random() * (high - low + 1)),
    pick: <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)]!,
    log: (line: () => string) => trace?.(`${nowMs - START_MS} ${line()}`),
    afterEachEvent: (check: () => void) => void (afterEach = check),
    /** For a check that runs inside the client, which would take its failure for one to retry. */
    observer:
      <Value>(observe: (value: Value) => void) =>
      (value: Value) => {
        try {
          observe(value);
        } catch (error) {
          failure ??= error;
        }
      },
    /** Each event runs with all the promises that it sets off, before the next begins. */
    async pass(durationMs: number): Promise<void> {
      const endMs = nowMs + durationMs;
      await drained();
      while (timers[0] && timers[0].atMs <= endMs) {
        const { atMs, callback } = timers.shift()!;
        nowMs = atMs;
        await callback();
        await drained();
        if (failure) throw failure;
        afterEach();
      }
      nowMs = endMs;
    },
  };
}

export type World = ReturnType<typeof createWorld>;
