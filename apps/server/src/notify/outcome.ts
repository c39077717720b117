/** How one attempt at delivery ended. A cause goes to the log, so it holds no address or token. */
export type Outcome =
  /** Delivered, or no longer worth delivering. */
  | { result: 'done' }
  /** Trying again would not help. */
  | { result: 'refused'; cause: string }
  /** Without `afterMs`, the outbox backs off by itself. */
  | { result: 'retry'; cause: string; afterMs?: number };

/** `unregistered`: the device has lost its token for good. */
export type PushOutcome = Outcome | { result: 'unregistered' };

export const DONE: Outcome = { result: 'done' };
