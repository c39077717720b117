import { spanLength, type Day, type Span } from './days.ts';
import type { Problem, Reason } from './errors.ts';
import { LIMITS } from './limits.ts';
import type { Group, GroupBasics, GroupSettings } from './model.ts';

type Dated = Pick<GroupBasics, 'windowStart' | 'windowEnd' | 'tripLength'> &
  Partial<Pick<GroupSettings, 'answerBy'>>;

export function windowOf(group: Pick<GroupBasics, 'windowStart' | 'windowEnd'>): Span {
  return { start: group.windowStart, end: group.windowEnd };
}

export function confirmedSpanOf({
  confirmedStart: start,
  confirmedEnd: end,
}: Pick<Group, 'confirmedStart' | 'confirmedEnd'>): Span | null {
  return start && end ? { start, end } : null;
}

/**
 * The rules that tie a group's fields to each other and to today. When editing, pass the settings
 * as they were: a date that has merely grown old does not block other changes.
 */
export function settingsProblems(settings: Dated, today: Day, before?: Dated): Problem[] {
  const problems: Problem[] = [];
  const refuse = (field: keyof Dated, reason: Reason, cause: string) =>
    problems.push({ code: 'invalid', field, reason, message: `${field} ${cause}` });
  const { windowEnd, tripLength, answerBy } = settings;
  const days = spanLength(windowOf(settings));

  if (days < 1) {
    refuse('windowEnd', 'window_reversed', 'must be on or after windowStart');
  } else if (days > LIMITS.windowDays) {
    refuse(
      'windowEnd',
      'window_too_long',
      `makes a window of ${days} days; the most is ${LIMITS.windowDays}`,
    );
  } else if (windowEnd < today && windowEnd !== before?.windowEnd) {
    refuse('windowEnd', 'window_past', 'is in the past');
  } else if (tripLength > days) {
    refuse(
      'tripLength',
      'trip_longer_than_window',
      `is ${tripLength} days, longer than the window of ${days}`,
    );
  }

  if (answerBy && answerBy < today && answerBy !== before?.answerBy) {
    refuse('answerBy', 'answer_by_past', 'is in the past');
  } else if (answerBy && answerBy > windowEnd) {
    refuse('answerBy', 'answer_by_after_window', 'is after windowEnd');
  }
  return problems;
}
