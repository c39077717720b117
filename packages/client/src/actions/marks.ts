import { nextStatus, spanHas, statusOn, windowOf, type Day, type MarkChange } from '@tripspan/core';
import type { Context } from '../context.ts';
import type { Keeper } from '../session/keeper.ts';
import type { Client } from '../types.ts';

export function markActions({ ports }: Context, keeper: Keeper): Client['marks'] {
  function open(groupId: string) {
    const session = keeper.current();
    const replica = session?.group(groupId).replica;
    const snapshot = replica?.view();
    const member = snapshot?.members.find(({ userId }) => userId === session?.userId);
    if (!replica || !snapshot || !member) return null;
    return {
      replica,
      window: windowOf(snapshot.group),
      statusOf: (date: Day) => statusOn(snapshot.group, member.days, date),
    };
  }

  function apply(groupId: string, changes: readonly MarkChange[]): MarkChange[] {
    const group = open(groupId);
    if (!group) return [];
    const today = ports.clock.today();
    const taps = [
      ...new Map(changes.map(({ date, status }) => [date, { date, status }])).values(),
    ].filter(
      ({ date, status }) =>
        date >= today && spanHas(group.window, date) && (status ?? 'free') !== group.statusOf(date),
    );
    const undo = taps.map(({ date }) => {
      const status = group.statusOf(date);
      return { date, status: status === 'free' ? null : status };
    });
    if (taps.length > 0) group.replica.tap(taps);
    return undo;
  }

  return {
    apply,
    cycle(groupId, date) {
      const group = open(groupId);
      if (group) apply(groupId, [{ date, status: nextStatus(group.statusOf(date)) }]);
    },
    setAnswered(groupId, answered) {
      const group = open(groupId);
      group?.replica.tap([{ window: answered ? group.window : null }]);
    },
  };
}
