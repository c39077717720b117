import { plural, t } from '@lingui/core/macro';
import {
  daysOffNeeded,
  oneDayMisses,
  spanLength,
  weekdayOf,
  type Snapshot,
  type Span,
} from '@tripspan/core';
import type { DateFormat } from './dates/date-format';
import type { HolidayNames } from './dates/useHolidays';
import { listMembers } from './name-list';
import type { Turnout } from './turnout';

/** Joins short facts into one line, passing over those that do not apply. */
export function factLine(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function notAnswered(count: number): string | null {
  return count > 0 ? plural(count, { one: '# not answered', other: '# not answered' }) : null;
}

/** "needs 3 days off", once the user has said whose public holidays count. */
export function daysOff(span: Span, holidays: HolidayNames | null): string | null {
  if (!holidays) return null;
  const count = daysOffNeeded(span, holidays);
  return plural(count, {
    0: 'needs no days off',
    one: 'needs # day off',
    other: 'needs # days off',
  });
}

/** "1 maybe · 2 not answered" */
export function doubts({ maybeCount, silentCount }: Turnout): string {
  return factLine(
    plural(maybeCount, { 0: 'No maybes', one: '# maybe', other: '# maybes' }),
    notAnswered(silentCount),
  );
}

/** With more away than this, one day would not change much. */
const MOST_AWAY_FOR_A_NEAR_MISS = 4;

/** "Without Ben and Emi · Ben misses only Friday", or null when everyone can go. */
export function absences(snapshot: Snapshot, turnout: Turnout, format: DateFormat): string | null {
  const away = turnout.members.unavailable;
  if (away.length === 0) return null;
  const names = listMembers(away);
  const miss =
    away.length <= MOST_AWAY_FOR_A_NEAR_MISS ? nearMiss(snapshot, turnout, format) : null;
  return factLine(miss?.memberCount !== away.length && t`Without ${names}`, miss?.text);
}

/** Why a span does not qualify, or null if it does. */
export function shortfall(turnout: Turnout, minHeadcount: number): string | null {
  const { missingRequired, meetsHeadcount, availableCount } = turnout;
  const names = listMembers(missingRequired);
  const short = minHeadcount - availableCount;
  const reasons = factLine(
    !meetsHeadcount && plural(short, { one: '# person short', other: '# people short' }),
    names &&
      plural(missingRequired.length, { one: `${names} must come`, other: `${names} must come` }),
  );
  return reasons || null;
}

/** "Ben and Emi miss only Friday", for the day that alone keeps the most members away. */
function nearMiss(snapshot: Snapshot, span: Span, format: DateFormat) {
  const [miss] = oneDayMisses(snapshot, span).sort((a, b) => b.userIds.length - a.userIds.length);
  if (!miss) return null;
  const names = listMembers(snapshot.members.filter(({ userId }) => miss.userIds.includes(userId)));
  // A span of over a week has some weekdays twice.
  const day = spanLength(span) > 7 ? format.longDay(miss.day) : format.weekday(weekdayOf(miss.day));
  const memberCount = miss.userIds.length;
  const text = plural(memberCount, {
    one: `${names} misses only ${day}`,
    other: `${names} miss only ${day}`,
  });
  return { text, memberCount };
}
