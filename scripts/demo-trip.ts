import {
  addDays,
  daysOf,
  weekdayOf,
  type Group,
  type MarkChange,
  type MemberChange,
} from '@tripspan/core';
import { signIn, type Person } from '../tests/harness/api.ts';
import {
  createTrip,
  daysFromNow,
  sampleName,
  sendMarks,
  windowOfDays,
} from '../tests/harness/seed.ts';

/** Runs of days, as their first and last offset into the window. */
type Runs = [number, number][];

/** The owner comes first. Whoever has no entry has not answered. */
const ANSWERS: { away: Runs; unsure?: Runs; details?: MemberChange }[] = [
  {
    away: [
      [0, 4],
      [7, 9],
      [25, 26],
      [30, 32],
      [48, 51],
    ],
    unsure: [[21, 22]],
  },
  {
    away: [
      [10, 10],
      [19, 27],
      [62, 69],
    ],
    details: { partySize: 3, note: 'Coming with the two kids' },
  },
  {
    away: [
      [8, 11],
      [18, 18],
      [33, 36],
      [57, 58],
    ],
    details: { note: 'I can drive' },
  },
  {
    away: [
      [0, 6],
      [28, 34],
    ],
    unsure: [
      [15, 15],
      [42, 42],
    ],
  },
  {
    away: [
      [5, 6],
      [46, 53],
    ],
    unsure: [[60, 64]],
  },
  {
    away: [
      [18, 18],
      [26, 29],
      [54, 55],
    ],
    unsure: [[8, 9]],
    details: { note: 'Can arrive late on Friday' },
  },
];

/** A trip halfway through its planning, with a household, a must-come driver and someone silent. */
export async function seedDemo(url: string): Promise<Group & { owner: Person }> {
  const people: Person[] = [];
  for (let index = 0; index <= ANSWERS.length; index++)
    people.push(await signIn(url, sampleName(index)));
  const [owner, ...friends] = people as [Person, ...Person[]];
  const monday = addDays(daysFromNow(28), 1 - weekdayOf(daysFromNow(28)));
  const group = await createTrip(
    owner,
    { ...windowOfDays(70, monday), tripLength: 7, minHeadcount: 5 },
    friends,
  );

  const marks = (runs: Runs, status: MarkChange['status']) =>
    runs.flatMap(([first, last]) =>
      daysOf({ start: addDays(monday, first), end: addDays(monday, last) }).map((date) => ({
        date,
        status,
      })),
    );
  for (const [index, { away, unsure = [], details }] of ANSWERS.entries()) {
    const person = people[index]!;
    await sendMarks(person, group, [...marks(away, 'unavailable'), ...marks(unsure, 'maybe')], {
      done: true,
    });
    if (details) await person.must('PATCH', `/groups/${group.id}/members/${person.id}`, details);
    if (index % 2) await person.must('PUT', `/groups/${group.id}/hearts/${addDays(monday, 39)}`);
  }
  await owner.must('PATCH', `/groups/${group.id}/members/${people[2]!.id}`, { required: true });
  return { ...group, owner };
}
