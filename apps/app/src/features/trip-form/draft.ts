import {
  addDays,
  settingsProblems,
  splitNames,
  type Day,
  type Group,
  type GroupSettings,
  type Problem,
} from '@tripspan/core';
import { bodySchemas, findProblems } from '@tripspan/core/schemas';

/** A trip's settings as the form holds them, with the expected friends as typed. */
export type Draft = Omit<GroupSettings, 'expectedNames'> & { expectedNames: string };

export type Errors = Partial<Record<keyof Draft, string>>;

export interface FieldsProps {
  draft: Draft;
  errors: Errors;
  onChange: (change: Partial<Draft>) => void;
}

/** A long weekend, some time in the next three months. */
export function newDraft(today: Day): Draft {
  return {
    name: '',
    windowStart: addDays(today, 1),
    windowEnd: addDays(today, 90),
    tripLength: 3,
    minHeadcount: 2,
    startWeekdays: null,
    answerBy: null,
    expectedNames: '',
    guestsAllowed: true,
  };
}

export function draftOf(group: Group): Draft {
  const { name, windowStart, windowEnd, tripLength, minHeadcount } = group;
  const { startWeekdays, answerBy, guestsAllowed } = group;
  return {
    ...{ name, windowStart, windowEnd, tripLength, minHeadcount },
    ...{ startWeekdays, answerBy, guestsAllowed },
    expectedNames: group.expectedNames.map((expected) => `${expected}\n`).join(''),
  };
}

export function settingsOf(draft: Draft): GroupSettings {
  return { ...draft, expectedNames: splitNames(draft.expectedNames) };
}

/** Only what the user changed, so that saving does not undo what has happened to the trip meanwhile. */
export function changesBetween(before: Draft, after: Draft): Partial<GroupSettings> {
  const old = new Map<string, unknown>(Object.entries(settingsOf(before)));
  return Object.fromEntries(
    Object.entries(settingsOf(after)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(old.get(field)),
    ),
  );
}

/** The same checks that the server makes. */
export function problemsOf(draft: Draft, today: Day, before?: Draft): Problem[] {
  return [
    ...settingsProblems(draft, today, before),
    ...findProblems(bodySchemas.createGroup, settingsOf(draft)),
  ];
}
