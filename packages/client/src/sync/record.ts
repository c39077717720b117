import { LIMITS, type MarkBatch, type MarkChange, type Snapshot, type Span } from '@tripspan/core';
import { Immer, type Draft } from 'immer';

// Freezing would walk a whole snapshot on every tap.
const { produce } = new Immer({ autoFreeze: false });

/** A day's mark, or "I'm done" for a window. */
export type Tap = MarkChange | { window: Span | null };

export interface Entry {
  tap: Tap;
  seq: number;
  /** The version that the server answered with. */
  acknowledgedAt?: number;
}

/** All that a device keeps for one membership. It only ever changes in one storage transaction. */
export interface SyncRecord {
  membershipId: string;
  clientId: string;
  nextSeq: number;
  snapshot: Snapshot;
  /** One entry per date, and one for the answer. */
  pending: Record<string, Entry>;
  /** It was a guest's, and waits for a snapshot to say which membership its entries now belong to. */
  inherited?: true;
}

const slotOf = (tap: Tap) => ('date' in tap ? tap.date : 'answer');

export function unsentEntries(record: SyncRecord | undefined): Entry[] {
  return Object.values(record?.pending ?? {})
    .filter(({ acknowledgedAt }) => acknowledgedAt === undefined)
    .sort((a, b) => a.seq - b.seq);
}

/** The version that the acknowledged entries wait for; 0 if there are none. */
export function awaitedVersion(record: SyncRecord | undefined): number {
  const answers = Object.values(record?.pending ?? {}).map(
    ({ acknowledgedAt = 0 }) => acknowledgedAt,
  );
  return Math.max(0, ...answers);
}

export function withTaps(record: SyncRecord, taps: readonly Tap[]): SyncRecord {
  return produce(record, (draft) => {
    for (const tap of taps) draft.pending[slotOf(tap)] = { tap, seq: draft.nextSeq++ };
  });
}

/** Lowest seqs first, since the server skips whatever lies at or below the highest that it has applied. */
export function nextBatch(record: SyncRecord): MarkBatch | null {
  const entries = unsentEntries(record).slice(0, LIMITS.batchChanges);
  if (entries.length === 0) return null;
  const batch: MarkBatch = {
    membershipId: record.membershipId,
    clientId: record.clientId,
    changes: [],
  };
  for (const { tap, seq } of entries) {
    if ('date' in tap) batch.changes.push({ seq, date: tap.date, status: tap.status });
    else batch.answer = { seq, window: tap.window };
  }
  return batch;
}

function seqsOf({ changes, answer }: MarkBatch): number[] {
  return [...changes, ...(answer ? [answer] : [])].map(({ seq }) => seq);
}

/** An entry goes only once the snapshot shows it, so that the day never flickers. */
function dropSettled(draft: Draft<SyncRecord>): void {
  for (const [slot, { acknowledgedAt }] of Object.entries(draft.pending)) {
    if (acknowledgedAt !== undefined && acknowledgedAt <= draft.snapshot.version)
      delete draft.pending[slot];
  }
}

/** An entry that a newer tap has replaced has another seq, and stays unsent. */
export function withAcknowledgement(
  record: SyncRecord,
  batch: MarkBatch,
  version: number,
): SyncRecord {
  if (record.clientId !== batch.clientId) return record;
  const sent = new Set(seqsOf(batch));
  return produce(record, (draft) => {
    for (const entry of Object.values(draft.pending)) {
      if (sent.has(entry.seq)) entry.acknowledgedAt ??= version;
    }
    dropSettled(draft);
  });
}

export function withoutEntry(record: SyncRecord, { tap, seq }: Entry): SyncRecord {
  return produce(record, (draft) => {
    if (draft.pending[slotOf(tap)]?.seq === seq) delete draft.pending[slotOf(tap)];
  });
}

/** A snapshot under another membership starts a new record, so that marks from before leaving cannot return. */
export function withSnapshot(
  record: SyncRecord | undefined,
  snapshot: Snapshot,
  membershipId: string,
  newId: () => string,
): SyncRecord {
  if (record && !record.inherited && snapshot.version <= record.snapshot.version) return record;
  if (record && !record.inherited && record.membershipId === membershipId)
    return produce({ ...record, snapshot }, dropSettled);
  const fresh = { membershipId, clientId: newId(), nextSeq: 1, snapshot, pending: {} };
  return withTaps(fresh, record?.inherited ? unsentEntries(record).map(({ tap }) => tap) : []);
}
