import { afterAll, afterEach, expect, test } from 'vitest';
import { dumpOf, startMailServer, tripOf } from '../harness/accounts.ts';
import { signIn } from '../harness/api.ts';
import { daysFromNow, windowOfDays } from '../harness/seed.ts';

const server = await startMailServer();
const sam = await signIn(server.url, 'Sam');
const trip = await tripOf(sam);
const before = await dumpOf(server);
afterEach(async () => expect(await dumpOf(server)).toEqual(before));
afterAll(() => server.stop());

async function expectInvalid(field, method, path, body?) {
  expect(await sam.call(method, path, body)).toMatchObject({
    status: 400,
    body: { code: 'invalid', field, message: expect.stringContaining(field) },
  });
}

test.each([
  ['name', { name: '   ' }],
  ['name', { name: 'x'.repeat(51) }],
  ['name', { name: `e${'\u0301'.repeat(2000)}` }],
  ['windowStart', { windowStart: '2097-02-30' }],
  ['windowEnd', windowOfDays(366)],
  ['windowEnd', { windowEnd: daysFromNow(6) }],
  ['windowEnd', windowOfDays(5, daysFromNow(-10))],
  ['tripLength', { tripLength: 11 }],
  ['tripLength', { tripLength: 0 }],
  ['tripLength', { tripLength: 2.5 }],
  ['minHeadcount', { minHeadcount: 51 }],
  ['minHeadcount', { minHeadcount: '2' }],
  ['startWeekdays', { startWeekdays: [] }],
  ['startWeekdays', { startWeekdays: [0] }],
  ['answerBy', { answerBy: daysFromNow(-3) }],
  ['answerBy', { answerBy: daysFromNow(60) }],
  ['expectedNames', { expectedNames: [''] }],
  ['ownerId', { ownerId: 'someone' }],
])('a bad %s is refused when creating and when editing (%#)', async (field, settings) => {
  await expectInvalid(field, 'POST', '/groups', {
    name: 'Ski week',
    ...windowOfDays(10),
    tripLength: 3,
    minHeadcount: 1,
    ...settings,
  });
  await expectInvalid(field, 'PATCH', trip.path, settings);
});

test.each([
  ['date', 'PUT', `${trip.path}/marks/2097-02-30`, { status: 'maybe' }],
  ['date', 'PUT', `${trip.path}/marks/${trip.day(400)}`, { status: 'maybe' }],
  ['status', 'PUT', `${trip.path}/marks/${trip.day(0)}`, { status: 'busy' }],
  ['status', 'PUT', `${trip.path}/marks/${trip.day(0)}`, {}],
  ['partySize', 'PATCH', `${trip.path}/members/${sam.id}`, { partySize: 11 }],
  ['note', 'PATCH', `${trip.path}/members/${sam.id}`, { note: 'x'.repeat(121) }],
  ['end', 'POST', `${trip.path}/confirm`, { start: trip.day(0), end: trip.day(3) }],
  ['start', 'POST', `${trip.path}/confirm`, { start: trip.day(8), end: trip.day(10) }],
  ['code', 'POST', '/groups/join', { code: 'ABC' }],
  ['displayName', 'PATCH', '/users/me', { displayName: '\u200B' }],
  ['email', 'POST', '/auth/email/start', { email: 'sam@example.com, ana@example.com' }],
  ['view', 'GET', `${trip.path}?view=other`, undefined],
])('a bad %s is refused (%#)', expectInvalid);

test.each([
  ['broken JSON', '{"name":', 400, 'not valid JSON'],
  ['no body', '', 400, 'JSON object'],
  ['an array', '[]', 400, 'JSON object'],
  ['a 10 MB body', JSON.stringify({ name: 'x'.repeat(10_000_000) }), 413, 'over the limit'],
])('%s is refused with its cause', async (_, body, status, cause) => {
  const headers = { authorization: `Bearer ${sam.token}`, 'content-type': 'application/json' };
  const response = await fetch(`${server.url}/groups`, { method: 'POST', headers, body });
  expect([response.status, (await response.json()).message]).toEqual([
    status,
    expect.stringContaining(cause),
  ]);
});
