import { attendance, countPeople } from './availability.ts';
import { daysOf, spansOverlap, type Day, type Span } from './days.ts';
import type { Candidate, Rankable } from './model.ts';
import { windowOf } from './settings.ts';
import { byRank, tallySpans } from './tallies.ts';

/** Every span that starts today or later on an allowed weekday, best first. */
export function rankCandidates(snapshot: Rankable, today: Day): Candidate[] {
  const { group } = snapshot;
  const days = daysOf(windowOf(group));
  return tallySpans(snapshot, today)
    .sort(byRank)
    .map((tally) => ({
      start: days[tally.offset]!,
      end: days[tally.offset + group.tripLength - 1]!,
      availableCount: tally.availableCount,
      maybeCount: tally.maybeCount,
      unavailableUserIds: tally.unavailableUserIds,
      meetsHeadcount: tally.meetsHeadcount,
      qualifies: tally.qualifies,
    }));
}

/** The counts for one span inside the window, whatever its length: a confirmed one keeps its own. */
export function assessSpan(snapshot: Rankable, span: Span): Candidate {
  const { free, maybe, unavailable } = attendance(snapshot, span);
  const availableCount = countPeople(free) + countPeople(maybe);
  const meetsHeadcount = availableCount >= snapshot.group.minHeadcount;
  return {
    start: span.start,
    end: span.end,
    availableCount,
    maybeCount: countPeople(maybe),
    unavailableUserIds: unavailable.map(({ userId }) => userId),
    meetsHeadcount,
    qualifies: meetsHeadcount && !unavailable.some(({ required }) => required),
  };
}

/** Distinct options: each span that shares no day with a better one that was kept. */
export function withoutOverlaps(ranked: readonly Candidate[]): Candidate[] {
  const kept: Candidate[] = [];
  for (const candidate of ranked) {
    if (!kept.some((better) => spansOverlap(better, candidate))) kept.push(candidate);
  }
  return kept;
}
