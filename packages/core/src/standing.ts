import { countPeople, freeCounts } from './availability.ts';
import type { Day } from './days.ts';
import type { Snapshot, Standing } from './model.ts';
import { assessSpan } from './ranking.ts';
import { confirmedSpanOf } from './settings.ts';
import { bestSpan } from './tallies.ts';

const OUTLOOK_STEPS = 48;

export function standingOf(snapshot: Snapshot, today: Day): Standing {
  const { group, members } = snapshot;
  const peopleCount = countPeople(members);
  const span = confirmedSpanOf(group) ?? bestSpan(snapshot, today);
  const lead = span && assessSpan(snapshot, span);
  return {
    memberCount: members.length,
    peopleCount,
    answeredCount: members.filter(({ answered }) => answered).length,
    lead: lead
      ? {
          start: lead.start,
          end: lead.end,
          availableCount: lead.availableCount,
          qualifies: lead.qualifies,
        }
      : null,
    outlook: outlookOf(freeCounts(members), peopleCount),
  };
}

function outlookOf(counts: readonly number[], peopleCount: number): string {
  const steps = Math.min(OUTLOOK_STEPS, counts.length);
  const edge = (step: number) => Math.floor((step * counts.length) / steps);
  return Array.from({ length: steps }, (_, step) => {
    const days = counts.slice(edge(step), edge(step + 1));
    const free = days.reduce((sum, count) => sum + count, 0);
    return Math.round((9 * free) / (days.length * peopleCount));
  }).join('');
}
