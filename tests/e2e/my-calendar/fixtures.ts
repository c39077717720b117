import type { Page } from '@playwright/test';
import type { Group, MarkChange, NewGroup } from '@tripspan/core';
import { signIn, type Person } from '../../harness/api.ts';
import { createTrip } from '../../harness/seed.ts';
import { expect, test as base, type Device } from '../support/fixtures.ts';
import { button, dayAt } from '../support/screens.ts';

export { expect };

interface Trip extends Group {
  owner: Person;
  /** A member's marks as the server has them, such as `{ '2027-03-05': 'maybe' }`. */
  marksOf(name?: string): Promise<Record<string, string>>;
  memberNamed(name?: string): Promise<{ answered: boolean }>;
}

interface Fixtures {
  createTrip(settings?: Partial<NewGroup>): Promise<Trip>;
  /** A new device on My calendar, as a guest, whose name is Sam unless another is given. */
  openCalendar(trip: Trip, device?: Device, name?: string): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  startsAt: ['2027-01-20T12:00:00Z', { scope: 'worker' }],

  createTrip: ({ server }, use) =>
    use(async (settings) => {
      const owner = await signIn(server.url, 'Ana');
      const spring = { windowStart: '2027-03-01', windowEnd: '2027-04-11', minHeadcount: 1 };
      const group = await createTrip(owner, { ...spring, ...settings });
      const read = async (name = 'Sam') => {
        const { members, marks } = await owner.must('GET', `/groups/${group.id}`);
        const member = members.find(({ displayName }) => displayName === name);
        const own = marks.filter(({ userId }) => userId === member.userId);
        return { member, marks: Object.fromEntries(own.map(({ date, status }) => [date, status])) };
      };
      return {
        ...group,
        owner,
        marksOf: async (name) => (await read(name)).marks,
        memberNamed: async (name) => (await read(name)).member,
      };
    }),

  openCalendar: ({ open }, use) =>
    use(async (trip, device, name = 'Sam') => {
      const page = await open(trip.inviteLink, device);
      await page.getByRole('textbox').fill(name);
      await page.keyboard.press('Enter');
      await expect(dayAt(page, trip.windowEnd)).toBeAttached();
      return page;
    }),
});

export async function quickFill(page: Page, choice: string): Promise<void> {
  await button(page, 'Quick fill').click();
  await button(page, choice).click();
}

export function marked(days: string[], status: MarkChange['status'] = 'unavailable') {
  return Object.fromEntries(days.map((day) => [day, status]));
}

/** The batches of marks that a page sends from now on. */
export function watchBatches(page: Page): MarkChange[][] {
  const batches: MarkChange[][] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/marks')) batches.push(request.postDataJSON().changes);
  });
  return batches;
}
