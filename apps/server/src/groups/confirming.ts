import { confirmProblem, earliestToday, Refusal, type Group, type Span } from '@tripspan/core';
import { refuseIf, saveGroup, tellEveryone, type Change } from './change.ts';
import { loadSnapshots } from './snapshots.ts';

export async function confirm(change: Change, span: Span): Promise<Group> {
  const { db, context, group } = change;
  const [snapshot] = await loadSnapshots(db, [group.id], context.origin());
  refuseIf(confirmProblem(snapshot!, span, earliestToday(context.now())));

  await tellEveryone(change, 'confirmed');
  return saveGroup(change, {
    status: 'confirmed',
    confirmedStart: span.start,
    confirmedEnd: span.end,
    eventRevision: group.eventRevision + 1,
  });
}

export function notConfirmed(): Refusal {
  return new Refusal('conflict', 'The trip has no confirmed dates', { reason: 'not_confirmed' });
}

export async function reopen(change: Change): Promise<Group> {
  if (change.group.status !== 'confirmed') throw notConfirmed();
  await tellEveryone(change, 'reopened');
  return saveGroup(change, { status: 'planning', confirmedStart: null, confirmedEnd: null });
}
