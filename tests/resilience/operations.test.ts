import { once } from 'node:events';
import { statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { routes } from '@tripspan/core';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../harness/accounts.ts';
import { apiAs, openStream, send, signIn } from '../harness/api.ts';
import { startMailbox } from '../harness/mailbox.ts';
import { seedTrip } from '../harness/seed.ts';
import { freshEnv, scratchDir } from '../harness/server.ts';
import { at, spawned, started, tripspan } from './operator.ts';

test('a server that cannot start says what to change, with no trace and no password', async () => {
  const { url, env } = await started();
  const DATABASE_URL = `postgres://sam:hunter2@127.0.0.1:${await getPort()}/trips`;
  const failures = [
    [{ PORT: new URL(url).port }, /^Cannot listen there .* Set another PORT or HOST\.$/],
    [
      { DATABASE_URL, SECRET: 's'.repeat(32) },
      /^PostgreSQL could not be reached: .* Check DATABASE_URL\.$/,
    ],
    [
      { DATABASE_URL: '', DATA_DIR: join(import.meta.filename, 'data') },
      /^DATA_DIR must be a folder .*$/,
    ],
  ];

  for (const [settings, message] of failures) {
    const { code, output } = await tripspan({ ...env, ...settings });
    expect({ code, output }).toEqual({ code: 1, output: expect.stringMatching(message) });
    expect(output).not.toContain('hunter2');
  }
});

test('a new data folder and what is in it are private to their user', async () => {
  const DATA_DIR = join(scratchDir(), 'new');
  await started({ env: { ...(await freshEnv('')), DATA_DIR } });

  const modes = ['.', 'secret', 'tripspan.db', 'tripspan.db-wal'].map(
    (name) => statSync(join(DATA_DIR, name)).mode & 0o777,
  );
  expect(modes).toEqual([0o700, 0o600, 0o600, 0o600]);
});

test('answers carry the security headers, and no trip may be stored', async () => {
  const { url } = await started();
  const { owner, path } = await seedTrip(url);

  for (const route of [path, '/privacy', '/nowhere']) {
    const { headers } = await owner.call('GET', route);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /default-src 'self';script-src 'self';.*frame-ancestors 'none'/,
      ),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(headers.get('content-security-policy')).not.toContain('unsafe');
    expect(headers.has('access-control-allow-origin')).toBe(false);
  }
  expect((await owner.call('GET', path)).headers.get('cache-control')).toBe('no-store');
});

test('logs are JSON, and hold no token, code or address', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const server = await spawned({
    ...(await freshEnv()),
    LOG_LEVEL: 'debug',
    SMTP_URL: mailbox.url,
  });
  const { owner, group } = await seedTrip(server.url);
  mailbox.refuse('bounces@example.com', 451);
  for (const email of ['sam@example.com', 'bounces@example.com']) {
    await apiAs(server.url).call('POST', '/auth/email/start', { email });
  }
  await owner.call('GET', `/join/${group.inviteCode}`);
  await server.stop();

  const lines = server
    .output()
    .trim()
    .split('\n')
    .filter((line) => !/^(Tripspan is at|Data is in)/.test(line));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ method: 'POST', route: '/groups', status: 200 }),
  );
  expect(lines.join()).toContain('A sign-in code could not be mailed');
  const code = new RegExp(`\\b${await mailbox.codeFor('sam@example.com')}\\b`);
  for (const secret of [owner.token, group.inviteCode, code, '@example.com', '127.0.0.1']) {
    expect(lines.join()).not.toMatch(secret);
  }
});

test('metrics are served only to whoever has their token', async () => {
  const token = 'a-token-for-prometheus';
  const [plain, watched] = [await started(), await started({ env: { METRICS_TOKEN: token } })];
  const { owner, path } = await seedTrip(watched.url);
  await (await openStream(watched.url, `${path}/stream`, owner.token)).waitFor();

  expect((await send(plain.url, 'GET', '/metrics', { token })).status).toBe(404);
  expect((await send(watched.url, 'GET', '/metrics')).status).toBe(401);
  expect((await owner.call('GET', '/metrics')).status).toBe(401);
  const { body } = await send(watched.url, 'GET', '/metrics', { token });
  expect(body).toContain('tripspan_sockets 1\n');
  expect(body).toContain(
    'tripspan_request_seconds_count{method="POST",route="/groups",status="200"} 1\n',
  );
});

test('on SIGTERM a request under way is finished, sockets close, and the exit is clean', async () => {
  const server = await spawned(await freshEnv());
  const sam = await signIn(server.url, 'Sam');
  const stream = await openStream(server.url, '/users/me/stream', sam.token);
  const slow = request(`${server.url}/users/me`, {
    method: 'PATCH',
    agent: false,
    headers: {
      authorization: `Bearer ${sam.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const exited = server.stop('SIGTERM');
  await stream.closed;
  await eventually(() =>
    fetch(`${server.url}/healthz`).then(
      () => 'open',
      () => 'closed',
    ),
  ).toBe('closed');
  const [response] = await once(slow.end('{"displayName":"Samira"}'), 'response');

  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toBe(0);
  const restarted = at(await started({ env: server.env }), sam);
  expect(await restarted.must('GET', '/users/me')).toMatchObject({ displayName: 'Samira' });
});

test('OpenAPI has every route, with its schemas', async () => {
  const { url } = await started();
  const { openapi, paths } = await apiAs(url).must('GET', '/openapi.json');
  const operations = Object.values(paths).flatMap((methods) => Object.values(methods));

  expect(openapi).toBe('3.1.0');
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(routes).sort(),
  );
  expect(paths['/groups'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: expect.arrayContaining(['name', 'windowStart']),
    properties: { tripLength: { minimum: 1, maximum: 30 } },
  });
  expect(paths['/groups/{id}/marks/{date}'].put.parameters.map(({ name }) => name)).toEqual([
    'id',
    'date',
  ]);
});
