import { calendarText } from '../../../packages/core/src/testing/calendar-text.ts';
import { button, dayAt } from '../support/screens.ts';
import { expect, marked, quickFill, test } from './fixtures.ts';

const MY_CALENDAR = calendarText([
  ['SUMMARY:Visiting <b>Gran</b>', 'DTSTART:20270305', 'DTEND:20270308', 'TRANSP:TRANSPARENT'],
  ['SUMMARY:Conference', 'DTSTART:20270315', 'DTEND:20270317', 'STATUS:TENTATIVE'],
  ['SUMMARY:Called off', 'DTSTART:20270319', 'STATUS:CANCELLED'],
  ['SUMMARY:Zoë’s birthday', 'DTSTART:19900322', 'RRULE:FREQ=YEARLY'],
  ['SUMMARY:Dentist', 'DTSTART:20270324T090000', 'DURATION:PT1H'],
  ['SUMMARY:Garbled', 'DTSTART:someday'],
]);

async function choose(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose an .ics file').tap();
  const file = { name: 'mine.ics', mimeType: 'text/calendar', buffer: Buffer.from(text) };
  await (await chooser).setFiles(file);
}

test('an import shows what it would mark and why, keeps own marks, and can be undone', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  const sent = [];
  page.on('request', (request) => sent.push(request.postData()));
  await dayAt(page, '2027-03-15').tap();
  await quickFill(page, 'Import from my calendar');
  await choose(page, MY_CALENDAR);

  const event = (name) => page.getByRole('checkbox', { name });
  await expect(event('Visiting <b>Gran</b> Fri 5 – Sun 7 Mar · all day Unavailable')).toBeChecked();
  await expect(event('Conference Mon 15 – Tue 16 Mar · tentative Maybe')).toBeChecked();
  await expect(event('Zoë’s birthday')).not.toBeChecked();
  await expect(event('Dentist')).not.toBeChecked();
  await expect(event('Called off')).toBeHidden();
  await expect(page.getByText('1 event could not be read and is left out: Garbled')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Replace my own marks' })).not.toBeChecked();

  await button(page, 'Mark 4 days').tap();
  await expect.poll(trip.marksOf).toEqual({
    ...marked(['2027-03-05', '2027-03-06', '2027-03-07', '2027-03-15']),
    '2027-03-16': 'maybe',
  });
  await button(page, 'Undo').tap();
  await expect.poll(trip.marksOf).toEqual(marked(['2027-03-15']));
  expect(sent.join()).not.toMatch(/Gran|Conference|VEVENT/);
});

test('meetings are added, and own marks replaced, when asked for', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  await dayAt(page, '2027-03-15').tap();
  await quickFill(page, 'Import from my calendar');
  await choose(page, MY_CALENDAR);
  await page.getByRole('checkbox', { name: 'Visiting' }).tap();
  await page.getByRole('switch', { name: 'Short meetings too' }).tap();
  await page.getByRole('switch', { name: 'Replace my own marks' }).tap();
  await button(page, 'Mark 3 days').tap();
  await expect.poll(trip.marksOf).toEqual({
    ...marked(['2027-03-15', '2027-03-16'], 'maybe'),
    '2027-03-24': 'unavailable',
  });
});

test('a file that cannot be used is told apart by its cause, and marks nothing', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  await quickFill(page, 'Import from my calendar');
  for (const [text, cause] of [
    ['PK\u0003\u0004', 'This is a zip archive'],
    ['Subject,Start Date', 'This is not a calendar'],
    [MY_CALENDAR.padEnd(26 * 2 ** 20), 'larger than 25 MB'],
    [
      calendarText([['SUMMARY:Ping', 'DTSTART:20270301T090000', 'RRULE:FREQ=SECONDLY']]),
      '“Ping” repeats too often',
    ],
  ]) {
    await choose(page, text);
    await expect(page.getByRole('alert').filter({ hasText: cause })).toBeVisible();
  }
  expect(await trip.marksOf()).toEqual({});
});

test('a trip confirmed for 14 – 16 August imports as three days', async ({
  createTrip,
  openCalendar,
}) => {
  const august = { windowStart: '2027-08-01', windowEnd: '2027-08-31' };
  const { id, owner } = await createTrip(august);
  await owner.must('POST', `/groups/${id}/confirm`, { start: '2027-08-14', end: '2027-08-16' });
  const trip = await createTrip(august);
  const page = await openCalendar(trip, { timezoneId: 'America/Los_Angeles' });
  await quickFill(page, 'Import from my calendar');
  await choose(page, await owner.must('GET', `/groups/${id}/trip.ics`));
  await button(page, 'Mark 3 days').tap();
  await expect.poll(trip.marksOf).toEqual(marked(['2027-08-14', '2027-08-15', '2027-08-16']));
});
