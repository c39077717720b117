import { countPeople, DAY_CHARS, daysDuring } from './availability.ts';
import { addDays, spanLength, type Day, type Span } from './days.ts';
import type { Candidate } from './model.ts';
import { rankCandidates, type Rankable } from './ranking.ts';

/** The one day of a span that a member cannot make; null if they miss none or several. */
function onlyMissedDay(group: Rankable['group'], days: string, span: Span): Day | null {
  const during = daysDuring(group, days, span);
  const missed = during.indexOf(DAY_CHARS.unavailable);
  const isOnly = missed >= 0 && missed === during.lastIndexOf(DAY_CHARS.unavailable);
  return isOnly ? addDays(span.start, missed) : null;
}

/** "Ben and Emi miss only Friday": who is out for a single day of a longer span, by that day. */
export function oneDayMisses(
  { group, members }: Rankable,
  span: Span,
): { day: Day; userIds: string[] }[] {
  if (spanLength(span) === 1) return [];
  const byDay = new Map<Day, string[]>();
  for (const { userId, days } of members) {
    const day = onlyMissedDay(group, days, span);
    if (day) byDay.set(day, [...(byDay.get(day) ?? []), userId]);
  }
  return [...byDay]
    .map(([day, userIds]) => ({ day, userIds }))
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
  const [shorter] = rankCandidates(
    { group: { ...group, tripLength: group.tripLength - 1 }, members },
    today,
  );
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
    const day = onlyMissedDay(group, member.days, { start, end });
    if (day) return { day, span: { start, end } };
  }
  return null;
}
