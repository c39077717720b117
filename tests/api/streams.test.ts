import { afterAll, expect, onTestFinished, test } from 'vitest';
import { eventually, tripOf } from '../harness/accounts.ts';
import { openStream, signIn } from '../harness/api.ts';
import { snapshotOf } from '../harness/seed.ts';
import { onPostgres, startServer } from '../harness/server.ts';

const server = await startServer();
// On PostgreSQL, sockets are on another node than the one that takes the requests.
const socketNode = onPostgres ? await startServer({ env: server.env }) : server;
afterAll(() => Promise.all([...new Set([server, socketNode])].map((node) => node.stop())));

async function listen(path, token?, options?) {
  const stream = await openStream(socketNode.url, `${path}/stream`, token, options);
  onTestFinished(() => stream.socket.close());
  return stream;
}

async function listeningMember() {
  const [sam, ana] = [await signIn(server.url, 'Sam'), await signIn(server.url, 'Ana')];
  const trip = await tripOf(sam, [ana]);
  const stream = await listen(trip.path, ana.token);
  await stream.waitFor();
  return { sam, ana, trip, stream };
}

test('a member hears the version on subscribing, and after every kind of change', async () => {
  const { sam, trip, stream } = await listeningMember();
  expect(stream.messages[0]).toEqual({ version: 2 });
  const changes = [
    () => sam.must('PUT', `${trip.path}/marks/${trip.day(9)}`, { status: 'maybe' }),
    () => sam.must('PATCH', '/users/me', { displayName: 'Samuel' }),
    () => sam.must('PATCH', `${trip.path}/members/${sam.id}`, { answered: true }),
    () => sam.must('PUT', `${trip.path}/hearts/${trip.day(0)}`),
    () => sam.must('PATCH', trip.path, { name: 'Renamed' }),
    async () =>
      (await signIn(server.url, 'Ben')).must('POST', '/groups/join', { code: trip.inviteCode }),
    () => sam.must('POST', `${trip.path}/invite`),
    () => trip.confirm(),
    () => trip.reopen(),
  ];
  for (const [index, change] of changes.entries()) {
    await change();
    await eventually(() => stream.messages.at(-1)).toEqual({ version: 3 + index });
    expect((await snapshotOf(sam, trip)).version).toBe(3 + index);
  }
});

test.each([
  ['leaving', [4403], ({ ana, trip }) => ana.must('POST', `${trip.path}/leave`)],
  ['removal', [4403], ({ sam, ana, trip }) => sam.must('DELETE', `${trip.path}/members/${ana.id}`)],
  ['deleting the trip', [4403], ({ sam, trip }) => sam.must('DELETE', trip.path)],
  ['signing out', [4401], ({ ana }) => ana.must('POST', '/auth/sign-out')],
  ['deleting the account', [4401, 4403], ({ ana }) => ana.must('DELETE', '/users/me')],
])('%s closes the socket', async (_, codes, act) => {
  const scene = await listeningMember();
  await act(scene);
  expect(codes).toContain(await scene.stream.closed);
});

test('a stranger, a dead token and a token in the address hear nothing', async () => {
  const { ana, trip } = await listeningMember();
  const inAddress = await openStream(socketNode.url, `${trip.path}/stream?token=${ana.token}`);
  inAddress.socket.send('{}');
  const streams = [
    await listen(trip.path, (await signIn(server.url, 'Ben')).token),
    await listen(trip.path, 'dead'),
    inAddress,
  ];

  expect(await Promise.all(streams.map(({ closed }) => closed))).toEqual([4403, 4401, 4400]);
  expect(streams.flatMap(({ messages }) => messages)).toEqual([]);
});

test('another site’s page cannot open a socket, and the server’s own can', async () => {
  const { ana, trip } = await listeningMember();
  await expect(listen(trip.path, ana.token, { origin: 'https://example.com' })).rejects.toThrow(
    '403',
  );
  expect(await (await listen(trip.path, ana.token, { origin: socketNode.url })).waitFor()).toEqual({
    version: 2,
  });
});

test('a user has fifty sockets, and the next is refused', async () => {
  const { ana, trip } = await listeningMember();
  for (let count = 1; count < 50; count++) await (await listen(trip.path, ana.token)).waitFor();
  expect(await (await listen(trip.path, ana.token)).closed).toBe(4429);
});

test('a socket whose events were lost catches up when the bus is back', async () => {
  const { ana, trip, stream } = await listeningMember();
  const { db, bus } = socketNode.context;
  await db.updateTable('groups').set({ version: 70 }).where('id', '=', trip.id).execute();
  bus.publish({ type: 'reconnected' });
  await stream.waitFor(({ version }) => version === 70);

  await db.deleteFrom('signIns').where('userId', '=', ana.id).execute();
  bus.publish({ type: 'reconnected' });
  expect(await stream.closed).toBe(4401);
});
