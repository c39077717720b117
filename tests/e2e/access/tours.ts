import type { Page } from '@playwright/test';
import { calendarText } from '../../../packages/core/src/testing/calendar-text.ts';
import { signIn } from '../../harness/api.ts';
import type { Mailbox } from '../../harness/mailbox.ts';
import { createTrip } from '../../harness/seed.ts';
import { newAddress } from '../account/steps.ts';
import { expect, type Device } from '../support/fixtures.ts';
import { button, dayAt, dismissToast, openTab } from '../support/screens.ts';
import { fromMenu, sheet, skiWeek } from '../trip/ski-week.ts';

interface Guide {
  url: string;
  mailbox: Mailbox;
  open: (path: string, device?: Device) => Promise<Page>;
  /** Called once for each screen or sheet, when it has settled. */
  inspect: (page: Page, name: string) => Promise<void>;
}

const LONG_NAME = 'Großfamilientreffen in Garmisch-Partenkirchen 2027';

const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name }).last();

/** Inspects the sheet with this title, then closes it and any under it. */
async function seeSheet({ inspect }: Guide, page: Page, title: string | RegExp, name = `${title}`) {
  await heading(page, title).waitFor();
  await inspect(page, name);
  await expect(async () => {
    await page.keyboard.press('Escape');
    await expect(sheet(page)).toHaveCount(0, { timeout: 500 });
  }).toPass();
}

/** A trip with a long name, one silent member, a near miss and a friend who is expected. */
async function busyTrip(url: string) {
  const trip = await skiWeek(url, {
    name: LONG_NAME,
    windowEnd: '2027-04-11',
    expectedNames: ['Dev'],
  });
  await trip.answer(trip.ana, [1, 2, 5, 12]);
  await trip.answer(trip.ana, [8, 9], 'maybe');
  await trip.answer(trip.sam, [3, 15]);
  await trip.answer(trip.sam, [10], 'maybe');
  return trip;
}

async function signingIn({ open, mailbox, inspect }: Guide) {
  const page = await open('/');
  const email = newAddress();
  await button(page, 'Continue').click();
  await page.getByText('Enter an email address').waitFor();
  await inspect(page, 'Sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Continue').click();
  await heading(page, 'Enter your code').waitFor();
  await inspect(page, 'Code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await mailbox.codeFor(email));
  await page.getByRole('textbox', { name: 'Your name' }).fill('Sam');
  await inspect(page, 'Profile setup');
  await button(page, 'Continue').click();
  await heading(page, 'No trips yet').waitFor();
  await inspect(page, 'No trips');
  await button(page, 'Join').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ZZZZZZ');
  await button(page, 'Join').click();
  await page.getByText('Code not found').waitFor();
  await inspect(page, 'Join');
}

async function ownScreens(guide: Guide) {
  const { url, open, inspect } = guide;
  const trip = await busyTrip(url);
  const lisbon = await createTrip(trip.sam, {
    name: 'Lisbon',
    minHeadcount: 1,
    windowStart: '2027-05-01',
    windowEnd: '2027-05-31',
  });
  await trip.sam.must('POST', `/groups/${lisbon.id}/confirm`, {
    start: '2027-05-20',
    end: '2027-05-22',
  });
  const page = await open('/', { as: trip.sam });
  await expect(page.getByTestId('trip-card')).toHaveCount(2);
  await inspect(page, 'Trips');

  await button(page, 'Create').click();
  await button(page, 'More options').click();
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Ski week');
  await inspect(page, 'New trip');
  await button(page, /^Date window/).click();
  await seeSheet(guide, page, 'Date window');
  await button(page, /^Answer by/).click();
  await seeSheet(guide, page, 'Answer by');
  await button(page, 'Back').click();
  await seeSheet(guide, page, /^Discard/, 'Discard');

  const profile = await open('/profile', { as: trip.sam });
  await button(profile, 'Delete account').waitFor();
  await inspect(profile, 'Profile');
  await button(profile, 'Delete account').click();
  await seeSheet(guide, profile, 'Delete your account?');
}

async function asGuest(guide: Guide) {
  const { url, open, inspect } = guide;
  const { group } = await busyTrip(url);
  const link = group.inviteLink.replace(/^.*(?=\/join\/)/, '');
  const late = await open(link.replace(/#.*/, '#replaced'));
  await heading(late, 'This link no longer works').waitFor();
  await inspect(late, 'Replaced link');
  const gus = await open(link, { as: await signIn(url, 'Gus') });
  await button(gus, 'Join as Gus').waitFor();
  await inspect(gus, 'Invite, signed in');

  const page = await open(link);
  await heading(page, LONG_NAME).waitFor();
  await inspect(page, 'Invite');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await button(page, 'Join').click();
  await heading(page, 'Ana is already in this trip').waitFor();
  await inspect(page, 'Same name');
  await button(page, 'I’m someone else').click();
  await dayAt(page, '2027-03-02').waitFor();
  await button(page, 'Back').click();
  await page.getByTestId('trip-card').waitFor();
  await inspect(page, 'Trips as a guest');
  await button(page, 'Add a sign-in').click();
  await page.getByRole('textbox', { name: 'Email' }).waitFor();
  await inspect(page, 'Add a sign-in');
}

async function marking(guide: Guide) {
  const { url, open, inspect } = guide;
  const trip = await busyTrip(url);
  const page = await open(trip.path, { as: trip.sam });
  await dayAt(page, '2027-03-02').waitFor();
  await inspect(page, 'My calendar');
  await button(page, 'Quick fill').click();
  await seeSheet(guide, page, 'Quick fill');

  const quickFill = async (choice: string) => {
    await button(page, 'Quick fill').click();
    await button(sheet(page), new RegExp(`^${choice}`)).click();
  };
  for (const choice of [
    'Certain weekdays',
    'Whole months',
    'Copy from another trip',
    'Public holidays',
    'Party size and note',
  ]) {
    await quickFill(choice);
    await seeSheet(guide, page, choice);
  }

  await quickFill('Import from my calendar');
  await button(page, 'Choose an .ics file').waitFor();
  await inspect(page, 'Import');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose an .ics file').click();
  const text = calendarText([['SUMMARY:Visiting Gran', 'DTSTART:20270302', 'DTEND:20270305']]);
  await (
    await chooser
  ).setFiles({ name: 'mine.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) });
  await button(page, /^Mark \d/).waitFor();
  await inspect(page, 'Import preview');
  await button(page, /^Mark \d/).click();
  await button(page, 'Undo').waitFor();
  await inspect(page, 'Undo');
  await dismissToast(page);

  await quickFill('I can only do these days');
  await button(page, 'Cancel').waitFor();
  await inspect(page, 'Only these days');
  await button(page, 'Cancel').click();
  await page.context().setOffline(true);
  await page.getByText("You're offline").waitFor();
  await inspect(page, 'Offline');
}

async function deciding(guide: Guide) {
  const { url, open, inspect } = guide;
  const trip = await busyTrip(url);
  const page = await open(trip.path, { as: trip.sam });
  const everyone = await openTab(page, 'Everyone');
  await expect(everyone.getByTestId('member-row')).toHaveCount(3);
  await inspect(page, 'Everyone');
  await button(everyone, /^Ana/).click();
  await seeSheet(guide, page, 'Ana', 'A member’s days');

  const best = await openTab(page, 'Best dates');
  await button(best, 'Nudge').waitFor();
  await inspect(page, 'Best dates');
  await button(best, 'Nudge').click();
  await seeSheet(guide, page, 'Nudge');
  await best.getByTestId('span-row').first().click();
  await button(sheet(page), 'Confirm').waitFor();
  await inspect(page, 'Confirm');
  await button(sheet(page), 'Confirm').click();
  await expect(sheet(page)).toHaveCount(0);
  await inspect(page, 'Confirmed');
  await button(page, /Save and share/).click();
  await button(sheet(page), /^Add to calendar/).waitFor();
  await seeSheet(guide, page, /Mar/, 'After confirming');
  await button(page, 'Reopen').click();
  await seeSheet(guide, page, 'Reopen this trip?');
}

async function organising(guide: Guide) {
  const trip = await busyTrip(guide.url);
  const page = await guide.open(trip.path, { as: trip.sam });
  await button(page, 'Trip menu').click();
  await button(page, 'Delete trip').waitFor();
  await seeSheet(guide, page, LONG_NAME, 'Trip menu');
  for (const [choice, title] of [
    ['Invite friends', 'Invite friends'],
    ['People', 'People'],
    ['Hand over', 'Hand over the trip'],
    ['Delete trip', 'Delete “'],
  ] as const) {
    await fromMenu(page, new RegExp(`^${choice}`));
    await seeSheet(guide, page, title, choice);
  }
  await fromMenu(page, /^People/);
  await button(sheet(page), /^Ana/).click();
  await seeSheet(guide, page, 'Ana', 'Member');

  const member = await guide.open(trip.path, { as: trip.ben });
  await fromMenu(member, 'Leave trip');
  await seeSheet(guide, member, 'Leave “', 'Leave');
}

/** Between them, these walks pass every screen of the app, and every kind of sheet. */
export const TOURS = { signingIn, ownScreens, asGuest, marking, deciding, organising };
