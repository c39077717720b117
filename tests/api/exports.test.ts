import { readCalendar } from '@tripspan/core/calendar';
import { afterAll, describe, expect, test } from 'vitest';
import { tripOf } from '../harness/accounts.ts';
import { signIn } from '../harness/api.ts';
import { windowOfDays } from '../harness/seed.ts';
import { startServer } from '../harness/server.ts';

const server = await startServer({ now: () => Date.parse('2027-01-01') });
const sam = await signIn(server.url, 'Sam');
afterAll(() => server.stop());

describe('the calendar file', () => {
  test('holds the confirmed days and the name as text, and imports as the same', async () => {
    const name = 'Sun, sand; \\ END:VEVENT';
    const trip = await tripOf(sam, [], { name, ...windowOfDays(31, '2027-08-01') });
    expect((await sam.call('GET', `${trip.path}/trip.ics`)).status).toBe(409);
    await trip.confirm('2027-08-14');
    const { headers, body } = await sam.call('GET', `${trip.path}/trip.ics`);

    expect(headers.get('content-type')).toBe('text/calendar; charset=utf-8');
    expect(body).toContain('DTSTART;VALUE=DATE:20270814\r\nDTEND;VALUE=DATE:20270817');
    expect(
      await readCalendar(body, {
        start: '2027-08-01',
        end: '2027-08-31',
        timeZone: 'America/Los_Angeles',
      }),
    ).toMatchObject([{ title: name, firstDay: '2027-08-14', lastDay: '2027-08-16' }]);
  });

  test('keeps its UID and raises its sequence when the dates move', async () => {
    const trip = await tripOf(sam, [], windowOfDays(31, '2027-08-01'));
    const confirmedOn = async (day) => (
      await trip.confirm(day),
      (await sam.must('GET', `${trip.path}/trip.ics`)).match(/^(UID|SEQUENCE):.*/gm)
    );
    const [uid, sequence] = await confirmedOn('2027-08-14');
    await trip.reopen();
    expect([sequence, await confirmedOn('2027-08-20')]).toEqual([
      'SEQUENCE:0',
      [uid, 'SEQUENCE:1'],
    ]);
  });
});

test('the spreadsheet has a row a member, with names as inert text in one cell each', async () => {
  const [formula, quoted] = [
    await signIn(server.url, '=1+1'),
    await signIn(server.url, 'Doe, "J"'),
  ];
  const trip = await tripOf(formula, [quoted], windowOfDays(3, '2027-08-01'));
  await quoted.must('PUT', `${trip.path}/marks/2027-08-02`, { status: 'unavailable' });
  await quoted.must('PATCH', `${trip.path}/members/${quoted.id}`, {
    answered: true,
    partySize: 2,
    note: '@late;=2',
  });
  const { headers, body } = await quoted.call('GET', `${trip.path}/availability.csv`);

  expect(headers.get('content-disposition')).toBe('attachment; filename="availability.csv"');
  expect(body.trim().split('\r\n')).toEqual([
    'Name,People,Must come,Answered,Note,2027-08-01,2027-08-02,2027-08-03',
    "'=1+1,1,no,no,,free,free,free",
    `"Doe, ""J""",2,no,yes,"'@late;=2",free,unavailable,free`,
  ]);
});

describe('holidays', () => {
  const holidays = (place, start, end, locale = 'en') =>
    sam.call('GET', `/holidays/${place}?${new URLSearchParams({ start, end, locale })}`);
  const datesOf = async (place, start, end) =>
    (await holidays(place, start, end)).body.holidays.map(({ date }) => date);

  test('are public ones only, by country or region, across a year’s end', async () => {
    expect(await datesOf('DE', '2027-12-20', '2028-01-10')).toEqual([
      '2027-12-25',
      '2027-12-26',
      '2028-01-01',
    ]);
    expect(await datesOf('de-by', '2028-01-02', '2028-01-10')).toEqual(['2028-01-06']);
    expect(await datesOf('NZ', '2027-02-06', '2027-02-06')).toEqual(['2027-02-06']);
  });

  test('and places are named in the language asked for', async () => {
    expect((await holidays('DE', '2027-01-01', '2027-01-01', 'de')).body.holidays).toEqual([
      { date: '2027-01-01', name: 'Neujahr' },
    ]);
    expect((await sam.must('GET', '/holidays?locale=fr')).places).toContainEqual({
      code: 'DE',
      name: 'Allemagne',
    });
    expect((await sam.must('GET', '/holidays?country=de&locale=de')).places).toContainEqual({
      code: 'DE-BY',
      name: 'Bayern',
    });
  });

  test.each([
    ['ZZ', '2027-01-01', '2027-01-02', 404],
    ['DE-ZZ', '2027-01-01', '2027-01-02', 404],
    ['DE', '2027-01-02', '2027-01-01', 400],
    ['DE', '2027-01-01', '2030-01-01', 400],
    ['DE', '9999-01-01', '9999-01-02', 400],
  ])('for %s from %s to %s are refused with %i', async (place, start, end, status) => {
    expect((await holidays(place, start, end)).status).toBe(status);
  });
});
