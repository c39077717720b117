import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Context } from '../context.ts';
import type { Lane, OutboxRow } from '../db/tables/outbox.ts';
import { createCourier } from './courier.ts';
import { lanesWithWork, lease, LEASE_MS, postpone, remove } from './leases.ts';
import type { Outcome } from './outcome.ts';
import { situationsOf, type FindSituation } from './situation.ts';

/** How many rows of each lane one node works on at once. */
const LANE_WIDTHS: Record<Lane, number> = { stream: 100, apns: 100, fcm: 100, mail: 8, apple: 4 };
const LANES = Object.keys(LANE_WIDTHS) as Lane[];

/** Finds retries that have come due, and rows whose bus event was lost. */
const POLL_MS = 1000;
const FIRST_RETRY_MS = 10_000;
const LONGEST_RETRY_MS = 30 * 60_000;
/** Under a day, which is the longest that a revocation may outlive its account. */
const GIVE_UP_MS = 23 * 60 * 60_000;

interface Job {
  row: OutboxRow;
  finished: Promise<unknown>;
  /** Set when the attempt is over: the time of the next, or null if there is none. */
  retryAt?: number | null;
}

function waitMs(attempts: number, askedMs?: number): number {
  // "At once" holds for one retry only, or a lasting fault would spin.
  if (askedMs || (askedMs === 0 && attempts === 1)) return Math.ceil(askedMs);
  const jitter = 1 + Math.random() / 2;
  return Math.ceil(Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1) * jitter, LONGEST_RETRY_MS));
}

/** Works the outbox until stopped. Only `pump` writes to the table, one pass at a time. */
export function startDelivery(context: Context): { stop(): Promise<void> } {
  const courier = createCourier(context);
  const jobs = new Map<string, Job>();
  let renewedAt = context.now();
  let pumping: Promise<void> | null = null;
  let wokenMeanwhile = false;
  let stopped = false;

  async function attempt(row: OutboxRow, findSituation: FindSituation): Promise<number | null> {
    const { lane, type, attempts, createdAt } = row;
    const outcome: Outcome =
      context.now() >= createdAt + GIVE_UP_MS
        ? { result: 'refused', cause: 'Still undelivered after 23 hours' }
        : await courier
            .deliver(row, findSituation)
            .catch((error: unknown) => ({ result: 'retry', cause: String(error) }));
    if (outcome.result === 'done') return null;

    const details = { lane, type, attempts, cause: outcome.cause };
    if (outcome.result === 'refused') {
      context.log.error(details, 'A delivery failed, and will not be retried');
      return null;
    }
    const retryAt = Math.min(
      context.now() + waitMs(attempts, outcome.afterMs),
      createdAt + GIVE_UP_MS,
    );
    context.log.warn({ ...details, retryAt }, 'A delivery failed, and will be retried');
    return retryAt;
  }

  function begin(row: OutboxRow, findSituation: FindSituation): void {
    const job: Job = {
      row,
      finished: attempt(row, findSituation).then((retryAt) => {
        job.retryAt = retryAt;
        wake();
      }),
    };
    jobs.set(row.id, job);
  }

  async function recordFinished(): Promise<void> {
    const finished = [...jobs].filter(([, job]) => job.retryAt !== undefined);
    await remove(
      context,
      finished.filter(([, job]) => job.retryAt === null).map(([id]) => id),
    );
    for (const [id, { retryAt }] of finished) {
      if (typeof retryAt === 'number') await postpone(context, [id], retryAt);
      jobs.delete(id);
    }
  }

  async function pump(): Promise<void> {
    await recordFinished();
    if (context.now() - renewedAt > LEASE_MS / 3) {
      renewedAt = context.now();
      await postpone(context, [...jobs.keys()], renewedAt + LEASE_MS);
    }
    const heldIn = (lane: Lane) =>
      [...jobs].filter(([, { row }]) => row.lane === lane).map(([id]) => id);
    const withRoom = LANES.filter((lane) => heldIn(lane).length < LANE_WIDTHS[lane]);
    for (const lane of await lanesWithWork(context, withRoom)) {
      const held = heldIn(lane);
      const rows = await lease(context, lane, LANE_WIDTHS[lane] - held.length, held);
      const findSituation = situationsOf(context, rows);
      for (const row of rows) begin(row, findSituation);
    }
  }

  const warn = (err: unknown) => context.log.warn({ err }, 'The outbox could not be worked');

  function wake(): void {
    if (stopped) return;
    wokenMeanwhile = pumping !== null;
    // SQLite never yields by itself, so each pass first lets waiting requests through.
    pumping ??= nextTurn()
      .then(pump)
      .catch(warn)
      .finally(() => {
        pumping = null;
        if (wokenMeanwhile) wake();
      });
  }

  const unsubscribe = context.bus.subscribe('outboxWork', wake);
  const poll = setInterval(wake, POLL_MS).unref();
  wake();

  return {
    async stop() {
      stopped = true;
      unsubscribe();
      clearInterval(poll);
      await pumping;
      await Promise.all([...jobs.values()].map(({ finished }) => finished));
      await recordFinished().catch(warn);
      await courier.close();
    },
  };
}
