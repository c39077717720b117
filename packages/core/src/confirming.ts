import { spanCovers, spanLength, weekdayOf, type Day, type Span } from './days.ts';
import type { Problem, Reason } from './errors.ts';
import type { Group, Rankable } from './model.ts';
import { assessSpan } from './ranking.ts';
import { windowOf } from './settings.ts';

const invalid = (field: keyof Span, reason: Reason, cause: string): Problem => ({
  code: 'invalid',
  field,
  reason,
  message: `${field} ${cause}`,
});

/** Why a span is not among the group's candidates, or null if it is. */
export function candidateProblem(group: Rankable['group'], span: Span, today: Day): Problem | null {
  if (spanLength(span) !== group.tripLength) {
    return invalid(
      'end',
      'wrong_length',
      `must make a span of ${group.tripLength} days, the trip's length`,
    );
  }
  if (!spanCovers(windowOf(group), span)) {
    return invalid('start', 'outside_window', 'and end must lie inside the window');
  }
  if (span.start < today) return invalid('start', 'span_past', 'is in the past');
  if (group.startWeekdays && !group.startWeekdays.includes(weekdayOf(span.start))) {
    return invalid('start', 'wrong_weekday', 'is not on a weekday on which the trip may start');
  }
  return null;
}

/** Why a span cannot be confirmed, or null if it can. The sheet and the server both ask this. */
export function confirmProblem(
  snapshot: Rankable & { group: Pick<Group, 'status'> },
  span: Span,
  today: Day,
): Problem | null {
  const { group } = snapshot;
  if (group.status === 'confirmed') {
    return {
      code: 'conflict',
      reason: 'already_confirmed',
      message: 'The trip is already confirmed; reopen it first',
    };
  }
  const problem = candidateProblem(group, span, today);
  if (problem) return problem;

  const { availableCount, meetsHeadcount, qualifies } = assessSpan(snapshot, span);
  if (!meetsHeadcount) {
    return {
      code: 'below_headcount',
      message: `Only ${availableCount} can go on these dates, and the headcount is ${group.minHeadcount}`,
    };
  }
  if (!qualifies) {
    return {
      code: 'conflict',
      reason: 'missing_required',
      message: 'Someone who must come is unavailable on these dates',
    };
  }
  return null;
}
