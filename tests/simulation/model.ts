/** What sync promises, stated without any of the client's or the server's code. */
import assert from 'node:assert/strict';
import type { CompactMember, MarkBatch, Snapshot, Span } from '@tripspan/core';

/** A slot is a day or `answer`. Its value is `.`, `u` or `m`, or the window that was answered for. */
type Slots = Record<string, string>;

interface Membership {
  id: string;
  slots: Slots;
  highestSeqs: Record<string, number>;
}

interface Tap {
  value: string;
  /** Every value that this device has given the slot. */
  values: Set<string>;
  tab: string;
  /** The version in which the server took it. */
  tookEffectAt?: number;
  /** The user has been told that it will not be stored, or has left the group. */
  excused?: boolean;
}

/** Every day that a window may hold: one run of them, and another over a year later. */
export const DAYS = ['2030-02', '2032-02'].flatMap((month) =>
  Array.from({ length: 10 }, (_, day) => `${month}-1${day}`),
);

export const NOTHING = '.';

export const answerValue = (window: Span | null) =>
  window ? `${window.start}/${window.end}` : NOTHING;

export function slotsShown({ group }: Snapshot, { days, answeredFor }: CompactMember): Slots {
  const slots = { answer: answerValue(answeredFor) };
  const first = DAYS.indexOf(group.windowStart);
  for (let offset = 0; offset < days.length; offset++) slots[DAYS[first + offset]!] = days[offset];
  return slots;
}

export function createModel() {
  let members: Record<string, Membership> = {};
  const history = new Map<number, typeof members>();
  /** By device and membership, the latest tap on each slot. */
  const taps = new Map<string, Map<string, Tap>>();
  const ended = new Set<string>();
  const refusedSlots = new Set<string>();

  const tapsOf = (device: string, membershipId: string) => {
    const key = `${device} ${membershipId}`;
    if (!taps.has(key)) taps.set(key, new Map());
    return taps.get(key)!;
  };

  function commit(version: number, change: Record<string, Membership | undefined> = {}): void {
    members = { ...members, ...change } as typeof members;
    history.set(version, members);
  }

  return {
    membershipOf: (userId: string) => members[userId]?.id,
    storedFor: (userId: string) => members[userId]?.slots ?? {},
    changed: (version: number) => commit(version),
    joined: (version: number, userId: string, id: string) =>
      commit(version, { [userId]: { id, slots: {}, highestSeqs: {} } }),
    left(version: number, userId: string): void {
      ended.add(members[userId]!.id);
      commit(version, { [userId]: undefined });
    },
    /** Gives the function that restores it. */
    backUp() {
      const saved = members;
      return (version: number) => {
        for (const [userId, member] of Object.entries(members))
          if (member && member.id !== saved[userId]?.id) ended.add(member.id);
        members = saved;
        commit(version);
      };
    },

    tapped(device: string, tab: string, membershipId: string, slot: string, value: string): void {
      const own = tapsOf(device, membershipId);
      const values = (own.get(slot)?.values ?? new Set<string>()).add(value);
      own.set(slot, { value, values, tab });
    },

    /** An entry takes effect when it first arrives, unless a later one from its device has overtaken it. */
    accepted(version: number, device: string, userId: string, batch: MarkBatch): void {
      const member = members[userId];
      assert.equal(batch.membershipId, member?.id, 'Marks of an ended membership were accepted');
      const { changes, answer, clientId } = batch;
      const slots = { ...member!.slots };
      const entries = [
        ...changes.map(({ seq, date, status }) => ({
          seq,
          slot: date,
          value: status?.[0] ?? NOTHING,
        })),
        ...(answer ? [{ seq: answer.seq, slot: 'answer', value: answerValue(answer.window) }] : []),
      ].sort((a, b) => a.seq - b.seq);

      let highest = member!.highestSeqs[clientId] ?? -1;
      for (const { seq, slot, value } of entries) {
        if (seq <= highest) continue;
        highest = seq;
        slots[slot] = value;
        const tap = tapsOf(device, batch.membershipId).get(slot);
        assert(
          tap?.values.has(value),
          `${device} sent ${slot} ${value}, which nobody tapped there`,
        );
        tap!.tookEffectAt = value === tap!.value ? version : undefined;
      }
      const highestSeqs = { ...member!.highestSeqs, [clientId]: highest };
      commit(version, { [userId]: { ...member!, slots, highestSeqs } });
    },

    refused: (device: string, slot: string) => void refusedSlots.add(`${device} ${slot}`),

    toldOfRefusal(device: string, membershipId: string, slot: string): void {
      assert(refusedSlots.has(`${device} ${slot}`), `${device} dropped ${slot} without a refusal`);
      tapsOf(device, membershipId).get(slot)!.excused = true;
    },

    toldOfEnd(device: string, membershipId: string): void {
      assert(ended.has(membershipId), `${device} gave up ${membershipId}, which has not ended`);
      for (const tap of tapsOf(device, membershipId).values()) tap.excused = true;
    },

    /** A screen shows the server's state at its version, under every tap that this does not hold yet. */
    checkScreen(device: string, tab: string, view: Snapshot, userId: string, settled: boolean) {
      const truth = history.get(view.version);
      assert(truth, `${tab} shows version ${view.version}, which never was`);
      for (const member of view.members) {
        const stored = truth[member.userId];
        if (!stored) continue;
        assert.equal(member.membershipId, stored.id, `${tab} shows another membership`);
        const own = member.userId === userId ? tapsOf(device, stored.id) : undefined;
        for (const [slot, shown] of Object.entries(slotsShown(view, member))) {
          const tap = own?.get(slot);
          // Another tab's tap takes a moment to show here.
          if (tap && (tap.excused || (tap.tab !== tab && !settled))) continue;
          const mayBeOver = !tap || (tap.tookEffectAt ?? Infinity) <= view.version;
          if (shown === tap?.value || (mayBeOver && shown === (stored.slots[slot] ?? NOTHING)))
            continue;
          assert.fail(
            `${tab} shows ${shown} on ${slot} at version ${view.version}; ` +
              `the server had ${stored.slots[slot] ?? NOTHING}, and the last tap was ${tap?.value}`,
          );
        }
      }
    },

    /** Taps that have neither taken effect nor been excused. */
    owed: (device = '') =>
      [...taps].flatMap(([key, own]) =>
        [...own]
          .filter(([, tap]) => key.startsWith(device) && !tap.tookEffectAt && !tap.excused)
          .map(([slot]) => `${key} ${slot}`),
      ),
  };
}
