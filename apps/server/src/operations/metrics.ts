import { Refusal } from '@tripspan/core';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context.ts';
import { bearerOf } from '../http/sender.ts';

/** Prometheus metrics for whoever holds `METRICS_TOKEN`. Behind a proxy, "loopback only" would be public. */
export function serveMetrics(
  app: FastifyInstance,
  { db, secrets }: Context,
  token: string,
  countSockets: () => number,
): void {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requests = new Histogram({
    name: 'tripspan_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5],
    registers,
  });
  const sockets = new Gauge({
    name: 'tripspan_sockets',
    help: 'Signed-in sockets on this node',
    registers,
  });
  const outbox = new Gauge({
    name: 'tripspan_outbox_rows',
    help: 'Messages not yet delivered',
    registers,
  });

  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    requests
      .labels(method, routeOptions.url ?? 'unknown', String(reply.statusCode))
      .observe(reply.elapsedTime / 1000);
    done();
  });

  app.get('/metrics', async (request, reply) => {
    // Comparing keyed hashes gives away nothing through its timing.
    if (secrets.hash(bearerOf(request) ?? '') !== secrets.hash(token)) {
      throw new Refusal('unauthorized', 'Send Authorization: Bearer <METRICS_TOKEN>');
    }
    sockets.set(countSockets());
    const waiting = await db
      .selectFrom('outbox')
      .select(({ fn }) => fn.countAll<number>().as('rows'))
      .executeTakeFirst()
      .catch(() => null);
    outbox.set(waiting?.rows ?? NaN);
    return reply
      .type(registry.contentType)
      .header('cache-control', 'no-store')
      .send(await registry.metrics());
  });
}
