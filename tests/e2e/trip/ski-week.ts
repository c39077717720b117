import type { Page } from '@playwright/test';
import type { MarkChange, NewGroup } from '@tripspan/core';
import { signIn, type Person } from '../../harness/api.ts';
import { createTrip, sendMarks, snapshotOf } from '../../harness/seed.ts';
import { button } from '../support/screens.ts';

export const TODAY = '2027-01-20T12:00:00Z';

/** Sam's trip of three days, with Ana and Ben, between Monday 1 and Wednesday 10 March 2027. */
export async function skiWeek(url: string, settings: Partial<NewGroup> = {}) {
  const [sam, ana, ben] = [
    await signIn(url, 'Sam'),
    await signIn(url, 'Ana'),
    await signIn(url, 'Ben'),
  ];
  const group = await createTrip(
    sam,
    { windowStart: '2027-03-01', windowEnd: '2027-03-10', ...settings },
    [ana, ben],
  );
  const api = `/groups/${group.id}`;
  return {
    sam,
    ana,
    ben,
    group,
    api,
    path: `/trips/${group.id}`,
    read: (as: Person = sam) => snapshotOf(as, group),
    confirm: () => sam.must('POST', `${api}/confirm`, { start: '2027-03-05', end: '2027-03-07' }),
    /** Marks days of March, and says "I'm done". */
    answer: (person: Person, days: number[] = [], status: MarkChange['status'] = 'unavailable') =>
      sendMarks(
        person,
        group,
        days.map((day) => ({ date: `2027-03-${String(day).padStart(2, '0')}`, status })),
        { done: true },
      ),
  };
}

export const sheet = (page: Page) => page.getByRole('dialog');

export const spanRow = (page: Page, dates: string) =>
  page.getByTestId('span-row').filter({ hasText: dates });

export async function fromMenu(page: Page, choice: string | RegExp): Promise<void> {
  await button(page, 'Trip menu').click();
  await button(sheet(page), choice).click();
}
