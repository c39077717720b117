import {
  answerCovers,
  windowOf,
  withChanges,
  type CompactMember,
  type Day,
  type Snapshot,
} from '@tripspan/core';
import type { Tap } from './record.ts';

/** What the user has done that the snapshot may not show yet. Later taps win. */
export interface Overlay {
  membershipId: string;
  taps: readonly Tap[];
  hearts: ReadonlyMap<Day, boolean>;
}

function overlaid(
  { group }: Snapshot,
  member: CompactMember,
  { taps, hearts }: Overlay,
): CompactMember {
  const answer = taps.filter((tap) => 'window' in tap).pop();
  const answeredFor = answer ? answer.window : member.answeredFor;
  const hearted = [...new Set([...member.hearts, ...hearts.keys()])].filter(
    (day) => hearts.get(day) ?? true,
  );
  return {
    ...member,
    answered: answerCovers(answeredFor, windowOf(group)),
    answeredFor,
    hearts: hearted.sort(),
    days: withChanges(
      group,
      member.days,
      taps.filter((tap) => 'date' in tap),
    ),
  };
}

/** `before` if it says the same as `now`, so that a screen renders only what changed. */
export function stable<Value>(now: Value, before: Value | undefined): Value {
  return now === before || JSON.stringify(now) === JSON.stringify(before) ? before! : now;
}

/** The snapshot as the screen shows it. */
export function viewOf(snapshot: Snapshot, overlay: Overlay, before: Snapshot | null): Snapshot {
  const earlier = new Map(before?.members.map((member) => [member.membershipId, member]));
  const sameVersion = before?.version === snapshot.version;
  const members = snapshot.members.map((member) => {
    const shown = earlier.get(member.membershipId);
    if (member.membershipId === overlay.membershipId)
      return stable(overlaid(snapshot, member, overlay), shown);
    return sameVersion && shown ? shown : stable(member, shown);
  });
  const sameMembers =
    before?.members.length === members.length &&
    members.every((member, index) => member === before.members[index]);
  if (sameVersion && sameMembers) return before;
  return {
    version: snapshot.version,
    group: stable(snapshot.group, before?.group),
    members: sameMembers ? before.members : members,
  };
}
