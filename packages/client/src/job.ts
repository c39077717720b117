import type { Ports } from './ports.ts';

const FIRST_RETRY_MS = 400;
const LONGEST_RETRY_MS = 5000;

export function retryDelayMs({ random }: Ports, failures: number): number {
  return (
    Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) *
    (0.6 + 0.4 * random.fraction())
  );
}

export interface Job {
  /** Asks for a pass that starts after this call. Resolves with that pass's error, or with null. */
  run(): Promise<Error | null>;
  stop(): void;
}

/** Work that runs one pass at a time and is retried without limit. Requests that pile up share a pass. */
export function createJob(ports: Ports, pass: () => Promise<void>, restMs = 0): Job {
  let waiting: ((error: Error | null) => void)[] = [];
  let busy = false;
  let stopped = false;
  let failures = 0;
  let cancelRetry = () => {};

  async function start(): Promise<void> {
    busy = true;
    cancelRetry();
    const served = waiting;
    waiting = [];
    const error = stopped
      ? null
      : await pass().then(
          () => null,
          (thrown: Error) => thrown,
        );
    for (const resolve of served) resolve(error);
    failures = error ? failures + 1 : 0;

    if (waiting.length > 0 && restMs > 0)
      await new Promise<void>((rested) => ports.clock.after(restMs, rested));
    busy = false;
    if (waiting.length > 0) void start();
    else if (error && !stopped)
      cancelRetry = ports.clock.after(retryDelayMs(ports, failures), () => void start());
  }

  return {
    run: () =>
      new Promise((resolve) => {
        waiting.push(resolve);
        if (!busy) void start();
      }),
    stop() {
      stopped = true;
      cancelRetry();
    },
  };
}

/** Runs what it is given in turn. */
export function createTurns(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => {});
    return turn;
  };
}
