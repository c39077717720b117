import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { eventually } from '../harness/accounts.ts';
import { send } from '../harness/api.ts';
import { startServer } from '../harness/server.ts';

test('a connection that never sent a request does not hold up stopping', async () => {
  const server = await startServer();
  const spare = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(spare, 'connect');
  // By this answer the server has accepted the earlier connection too.
  expect((await send(server.url, 'GET', '/healthz')).status).toBe(200);
  const stopped = server.stop();
  await eventually(() => spare.closed).toBe(true);
  await stopped;
});
