import { plural, t } from '@lingui/core/macro';
import { confirmProblem, countPeople, type Day, type Snapshot } from '@tripspan/core';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useToday } from '../../state/useClient';
import { useFailureText } from '../../state/useFailureText';
import { listMembers } from '../../trip/name-list';
import type { Turnout } from '../../trip/turnout';
import { Banner } from '../../ui/Banner';

/** Why a span cannot be confirmed or, if it can, what that rests on. */
export function Verdict({ snapshot, turnout }: { snapshot: Snapshot; turnout: Turnout }) {
  const obstacle = obstacleTo(snapshot, turnout, useToday(), useFailureText());
  if (obstacle) return <Banner kind="warning" icon={TriangleAlert} text={obstacle} />;
  const doubts = doubtsAbout(turnout, snapshot.group.minHeadcount);
  return doubts ? <Banner kind="warning" icon={Info} text={doubts} /> : null;
}

function obstacleTo(
  snapshot: Snapshot,
  turnout: Turnout,
  today: Day,
  failureText: (failure: unknown) => string,
): string | null {
  const problem = confirmProblem(snapshot, turnout, today);
  if (!problem) return null;
  const { availableCount, missingRequired } = turnout;
  const { minHeadcount } = snapshot.group;
  if (problem.code === 'below_headcount') {
    return t`Not enough people: ${availableCount} can go, and the trip needs ${minHeadcount}.`;
  }
  if (problem.reason !== 'missing_required') return failureText(problem);
  const names = listMembers(missingRequired);
  return plural(missingRequired.length, {
    one: `${names} must come, but is unavailable on these dates.`,
    other: `${names} must come, but are unavailable on these dates.`,
  });
}

function doubtsAbout({ members, maybeCount }: Turnout, minHeadcount: number): string {
  const sureCount = countPeople(members.free);
  const silent = plural(countPeople(members.silent), {
    one: '# person who hasn’t answered',
    other: '# people who haven’t answered',
  });
  const maybes = plural(maybeCount, { one: '# maybe', other: '# maybes' });
  const unsureRequired = [...members.maybe, ...members.silent].filter(({ required }) => required);
  const names = listMembers(unsureRequired);

  const sentences: string[] = [];
  if (sureCount < minHeadcount) {
    if (members.silent.length === 0) sentences.push(t`The headcount rests on ${maybes}.`);
    else if (maybeCount === 0) sentences.push(t`The headcount rests on ${silent}.`);
    else sentences.push(t`The headcount rests on ${maybes} and ${silent}.`);
  }
  if (names) {
    sentences.push(
      plural(unsureRequired.length, {
        one: `${names} must come, and isn’t certain yet.`,
        other: `${names} must come, and aren’t certain yet.`,
      }),
    );
  }
  return sentences.join(' ');
}
