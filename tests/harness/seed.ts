import { randomUUID } from 'node:crypto';
import {
  addDays,
  dayAt,
  daysOf,
  windowOf,
  type Group,
  type MarkChange,
  type NewGroup,
  type Snapshot,
} from '@tripspan/core';
import { signIn, type Person } from './api.ts';
import { seededRandom } from './random.ts';

const NAMES = ['Sam', 'Ana', 'Ben', 'Chloé', 'Dev', 'Emi', 'Finn', 'Gus', 'Hana', 'Ivo'];

export const sampleName = (index: number) =>
  NAMES[index % NAMES.length]! +
  (index < NAMES.length ? '' : ` ${'KLMNPR'[Math.floor(index / NAMES.length) - 1]}.`);

export const daysFromNow = (count: number) => addDays(dayAt(Date.now(), 0), count);

/** A window of this many days, from a week ahead unless told otherwise. */
export function windowOfDays(days: number, windowStart = daysFromNow(7)) {
  return { windowStart, windowEnd: addDays(windowStart, days - 1) };
}

export function snapshotOf(person: Person, group: Pick<Group, 'id'>): Promise<Snapshot> {
  return person.must('GET', `/groups/${group.id}?view=compact`);
}

export async function createTrip(
  owner: Person,
  settings: Partial<NewGroup> = {},
  joiners: Person[] = [],
): Promise<Group> {
  const group = await owner.must('POST', '/groups', {
    name: 'Ski week',
    ...windowOfDays(10),
    tripLength: 3,
    minHeadcount: 2,
    ...settings,
  });
  for (const person of joiners)
    await person.must('POST', '/groups/join', { code: group.inviteCode });
  return group;
}

/** One batch from a new device of this member's, with "I'm done" behind it if asked. */
export async function sendMarks(
  person: Person,
  group: Group,
  marks: MarkChange[],
  { done = false } = {},
): Promise<void> {
  const { members } = await snapshotOf(person, group);
  await person.must('POST', `/groups/${group.id}/marks`, {
    membershipId: members.find(({ userId }) => userId === person.id)!.membershipId,
    clientId: randomUUID(),
    changes: marks.map((mark, seq) => ({ ...mark, seq })),
    ...(done && { answer: { seq: marks.length, window: windowOf(group) } }),
  });
}

interface TripShape {
  members?: number;
  days?: number;
  /** The share of days that each member marks, a third of them Maybe. */
  marked?: number;
  /** Marks come in runs of about this many days, as real ones do. */
  runDays?: number;
  answered?: number;
  seed?: number;
  settings?: Partial<NewGroup>;
  /** People who are signed in already, the owner first. */
  people?: Person[];
}

/** A trip made through the API. The owner is `people[0]`, and the first `answered` members are done. */
export async function seedTrip(url: string, shape: TripShape = {}) {
  const {
    members = 2,
    days = 10,
    marked = 0,
    runDays = 1,
    answered = 0,
    seed = 1,
    settings,
  } = shape;
  const people: Person[] = [];
  for (let index = 0; index < members; index++)
    people.push(shape.people?.[index] ?? (await signIn(url, sampleName(index))));
  const [owner, ...others] = people as [Person, ...Person[]];
  const group = await createTrip(owner, { ...windowOfDays(days), ...settings }, others);

  const random = seededRandom(seed);
  for (const [index, person] of people.entries()) {
    let draw = random();
    const marks = daysOf(windowOf(group)).flatMap((date): MarkChange[] => {
      if (random() < 1 / runDays) draw = random();
      return draw < marked ? [{ date, status: draw < marked / 3 ? 'maybe' : 'unavailable' }] : [];
    });
    if (marks.length > 0 || index < answered)
      await sendMarks(person, group, marks, { done: index < answered });
  }
  return { group, owner, people, path: `/groups/${group.id}` };
}
