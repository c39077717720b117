import { countPeople, DAY_CHARS, daysDuring } from './availability.ts';
import { addDays, daysBetween, spanLength, type Day, type Span } from './days.ts';
import type { Candidate, Rankable } from './model.ts';
import { assessSpan } from './ranking.ts';
import { bestSpan } from './tallies.ts';

/** Where a member's marks for a span have their one Unavailable day; null for none or several. */
function onlyMiss(during: string): number | null {
  const missed = during.indexOf(DAY_CHARS.unavailable);
  return missed >= 0 && missed === during.lastIndexOf(DAY_CHARS.unavailable) ? missed : null;
}

/** "Ben and Emi miss only Friday": who is out for a single day of a longer span, by that day. */
export function oneDayMisses(
  { group, members }: Rankable,
  span: Span,
): { day: Day; userIds: string[] }[] {
  const length = spanLength(span);
  if (length === 1) return [];
  const from = daysBetween(group.windowStart, span.start);
  const byMiss = new Map<number, string[]>();
  for (const { userId, days } of members) {
    const missed = onlyMiss(days.slice(from, from + length));
    if (missed !== null) byMiss.set(missed, [...(byMiss.get(missed) ?? []), userId]);
  }
  return [...byMiss]
    .map(([missed, userIds]) => ({ day: addDays(span.start, missed), userIds }))
    .sort((a, b) => (a.day < b.day ? -1 : 1));
}

/** "One day shorter and all 8 can go": the best shorter span, if it qualifies and beats the best now. */
export function shorterTrip(
  snapshot: Rankable,
  ranked: readonly Candidate[],
  today: Day,
): Candidate | null {
  const { group, members } = snapshot;
  if (group.tripLength === 1) return null;
  const span = bestSpan({ group: { ...group, tripLength: group.tripLength - 1 }, members }, today);
  const shorter = span && assessSpan(snapshot, span);
  if (!shorter?.qualifies) return null;
  const [best] = ranked;
  return !best?.qualifies || shorter.availableCount > best.availableCount ? shorter : null;
}

/** "Free 19 February and everyone can go": told to a member only while no span has everyone. */
export function dayInTheWay(
  { group, members }: Rankable,
  ranked: readonly Candidate[],
  userId: string,
): { day: Day; span: Span } | null {
  const member = members.find((other) => other.userId === userId);
  if (!member || countPeople(members) < group.minHeadcount) return null;
  if (ranked.some(({ unavailableUserIds }) => unavailableUserIds.length === 0)) return null;

  for (const { start, end, unavailableUserIds } of ranked) {
    if (unavailableUserIds.length > 1 || unavailableUserIds[0] !== userId) continue;
    const missed = onlyMiss(daysDuring(group, member.days, { start, end }));
    if (missed !== null) return { day: addDays(start, missed), span: { start, end } };
  }
  return null;
}
