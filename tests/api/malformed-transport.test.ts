import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { CLOSE_CODES, routes, streams } from '@tripspan/core';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openStream, send } from '../harness/api.ts';
import { seedTrip } from '../harness/seed.ts';
import { startServer, type TestServer } from '../harness/server.ts';
import { anyJson, anyUrlPart, spoiled } from './malformed-inputs.ts';

const SEED = 4280;
const JSON_TYPE = { 'content-type': 'application/json' };
const MESSAGE_TOO_BIG = 1009;

let server: TestServer;
let trip: Awaited<ReturnType<typeof seedTrip>>;
beforeAll(async () => {
  server = await startServer();
  trip = await seedTrip(server.url);
});
afterAll(() => server.stop());

/** Sends what `fetch` would correct or refuse. */
async function sendRaw(
  method: string,
  path: string,
  headers: Record<string, string>,
  bytes: string | Uint8Array = '',
) {
  const authorization = `Bearer ${trip.owner.token}`;
  const sending = request(server.url + path, {
    method,
    headers: { authorization, 'content-length': Buffer.byteLength(bytes), ...headers },
    agent: false,
  });
  const [response] = await once(sending.end(bytes), 'response');
  return { status: response.statusCode, body: await json(response) };
}

describe('a body', () => {
  const writes = Object.values(routes).filter(({ method }) => method !== 'GET');

  it.each(writes)('that is no JSON is refused by $method $path', async ({ method, path }) => {
    const bytes = fc
      .uint8Array({ maxLength: 200 })
      .map((tail) => Buffer.from([...Buffer.from('{"a":]'), ...tail]));
    for (const body of await fc.sample(bytes, { seed: SEED, numRuns: 5 })) {
      const answer = await sendRaw(method, path.replace(/:\w+/g, 'x'), JSON_TYPE, body);
      expect(answer).toMatchObject({
        status: 400,
        body: { code: 'invalid', message: 'The body is not valid JSON' },
      });
    }
  });

  it('of 10 MB is too large', async () => {
    const answer = await trip.owner.call('POST', '/groups', { name: 'x'.repeat(10_000_000) });
    expect(answer).toMatchObject({ status: 413, body: { code: 'too_large' } });
  });

  it('that is nested 50,000 deep is refused', async () => {
    const answer = await sendRaw(
      'PATCH',
      trip.path,
      JSON_TYPE,
      `{"expectedNames":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
    );
    expect(answer).toMatchObject({ status: 400, body: { field: 'expectedNames' } });
  });

  it.each(['text/plain', 'application/x-www-form-urlencoded', 'nonsense'])(
    'of type %s is refused by name',
    async (type) => {
      const answer = await sendRaw('PATCH', trip.path, { 'content-type': type }, 'name=Other');
      expect(answer).toMatchObject({
        status: 400,
        body: { message: 'Content-Type must be application/json' },
      });
    },
  );

  it.each(['application/json', 'text/plain', 'application/x-www-form-urlencoded'])(
    'may be empty under type %s',
    async (type) => {
      expect(await sendRaw('POST', `${trip.path}/invite`, { 'content-type': type })).toMatchObject({
        status: 200,
      });
    },
  );

  it('is read also when the request offers HTTP/2', async () => {
    const offer = { connection: 'Upgrade, HTTP2-Settings', upgrade: 'h2c', 'http2-settings': '' };
    const answer = await sendRaw(
      'PATCH',
      trip.path,
      { ...JSON_TYPE, ...offer },
      '{"name":"Other"}',
    );
    expect(answer).toMatchObject({ status: 200, body: { name: 'Other' } });
  });
});

describe('any other part of a request', () => {
  it('fails nothing as a path', async () => {
    const paths = fc.tuple(
      fc.constantFrom('/', '/assets/', '/join/', '/groups/x/', '/.well-known/'),
      anyUrlPart,
    );
    for (const parts of await fc.sample(paths, { seed: SEED, numRuns: 150 }))
      expect((await send(server.url, 'GET', parts.join(''))).status, parts.join('')).toBeLessThan(
        500,
      );
  });

  it('fails nothing as a header', async () => {
    const names = fc.constantFrom(
      'authorization',
      'accept-encoding',
      'accept-language',
      'content-type',
      'x-forwarded-for',
      'origin',
    );
    const values = fc
      .tuple(fc.constantFrom('', 'Bearer ', 'br;q=', '::', '[::1]:'), fc.string())
      .map((parts) => parts.join(''));
    for (const [name, value] of await fc.sample(fc.tuple(names, values), {
      seed: SEED,
      numRuns: 150,
    })) {
      const { status } = await send(server.url, 'GET', trip.path, {
        token: trip.owner.token,
        headers: { [name]: value },
      });
      expect(status, `${name}: ${value}`).toBe(name === 'authorization' ? 401 : 200);
    }
  });
});

describe.each(Object.values(streams))('the stream %s', (route) => {
  const open = (token?: string) =>
    openStream(server.url, route.replace(':id', trip.group.id), token);
  const junk = fc.oneof(
    spoiled({ token: 'unknown' }).map((value) => JSON.stringify(value)),
    fc.string(),
    fc.uint8Array(),
  );

  it('closes with a reason on any first message but a live token', async () => {
    for (const message of await fc.sample(junk, { seed: SEED, numRuns: 100 })) {
      const { socket, messages, closed } = await open();
      socket.send(message);
      expect([CLOSE_CODES.invalid, CLOSE_CODES.unauthorized, MESSAGE_TOO_BIG]).toContain(
        await closed,
      );
      expect(messages).toEqual([]);
    }
  });

  it('tells a plain request that it is a WebSocket', async () => {
    expect(await trip.owner.call('GET', route.replace(':id', trip.group.id))).toMatchObject({
      status: 400,
      body: { code: 'invalid', message: expect.stringContaining('WebSocket') },
    });
  });

  it('closes on text that is not UTF-8, and on a message over the limit', async () => {
    const [broken, large] = [await open(), await open()];
    broken.socket.send(Buffer.from([0xc0, 0x80]), { binary: false });
    large.socket.send('x'.repeat(100_000));
    expect([await broken.closed, await large.closed]).toEqual([1007, MESSAGE_TOO_BIG]);
  });

  it('ignores whatever follows the token', async () => {
    const { socket } = await open(trip.owner.token);
    for (const value of await fc.sample(anyJson, { seed: SEED, numRuns: 50 }))
      socket.send(JSON.stringify(value).slice(0, 200));
    socket.ping();
    await once(socket, 'pong');
    expect(socket.readyState).toBe(socket.OPEN);
    socket.close();
  });
});
