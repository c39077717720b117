import type { Day } from '@tripspan/core';
import type { Context } from '../context.ts';
import { createJob, createTurns } from '../job.ts';
import type { GroupState } from '../types.ts';
import { unsentEntries, withTaps, type SyncRecord, type Tap } from './record.ts';
import { viewOf } from './view.ts';

interface Listeners {
  onChange: () => void;
  /** Whether the user has signed out, which may have been in another tab. */
  isSignedOut: () => Promise<boolean>;
  /** The membership that this record was for is over, and so many taps went with it. */
  onEnded: (ended: SyncRecord, lostCount: number) => void;
}

/** This tab's copy of one group's stored record, with the taps that are on their way into it. */
export function createReplica(
  { ports, emit }: Context,
  key: string,
  { onChange, isSignedOut, onEnded }: Listeners,
) {
  // In turn, so that an older result is never taken up after a newer one.
  const inTurn = createTurns();
  const hearts = new Map<Day, boolean>();
  let record: SyncRecord | undefined;
  let unsaved: Tap[] = [];
  let view: GroupState['snapshot'] = null;
  let stopped = false;
  let storageFailing = false;

  function show(): void {
    if (stopped) return;
    const taps = [...Object.values(record?.pending ?? {}).map(({ tap }) => tap), ...unsaved];
    view = record
      ? viewOf(record.snapshot, { membershipId: record.membershipId, taps, hearts }, view)
      : null;
    onChange();
  }

  const unsentCount = () => unsentEntries(record).length + unsaved.length;
  const continues = (next: SyncRecord | undefined) =>
    next && (next.membershipId === record?.membershipId || record?.inherited);

  /** An end is told if the session was running when storage showed it, even if it has stopped since. */
  async function takeUp(next: SyncRecord | undefined, wasRunning = !stopped): Promise<void> {
    // A record that signing out has wiped is no ended membership.
    if (record && !next && (await isSignedOut())) return;
    const ended = continues(next) ? undefined : record;
    const lostCount = unsentCount();
    if (ended) unsaved = [];
    record = next;
    if (ended && wasRunning) onEnded(ended, lostCount);
    show();
  }

  /** Once stopped it writes nothing, or a late answer would bring back what signing out has wiped. */
  function update(
    change: (stored: SyncRecord | undefined) => SyncRecord | undefined,
    onStored?: () => void,
  ): Promise<void> {
    return inTurn(async () => {
      let wasRunning = false;
      const next = await ports.storage
        .update<SyncRecord>(key, (stored) => {
          wasRunning = !stopped;
          return wasRunning ? change(stored) : stored;
        })
        .catch((error: unknown) => {
          if (!storageFailing) emit({ type: 'storageFailed' });
          storageFailing = true;
          throw error;
        });
      storageFailing = false;
      onStored?.();
      await takeUp(next, wasRunning);
    });
  }

  const saver = createJob(ports, async () => {
    if (unsaved.length === 0) return;
    let saved = 0;
    await update(
      (stored) => {
        if (!stored || !continues(stored)) return stored;
        saved = unsaved.length;
        return withTaps(stored, unsaved);
      },
      () => (unsaved = unsaved.slice(saved)),
    );
  });

  return {
    record: () => record,
    view: () => view,
    unsentCount,
    update,
    save: () => saver.run(),
    reload: () => inTurn(async () => takeUp(await ports.storage.get<SyncRecord>(key))),
    tap(taps: readonly Tap[]): void {
      unsaved = [...unsaved, ...taps];
      show();
      void saver.run();
    },
    /** Shows a heart, or its removal, while its request is under way. */
    showHeart(start: Day, hearted: boolean | undefined): void {
      if (hearted === undefined) hearts.delete(start);
      else hearts.set(start, hearted);
      show();
    },
    stop(): void {
      stopped = true;
      saver.stop();
    },
  };
}
