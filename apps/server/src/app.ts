import type { Socket } from 'node:net';
import { LIMITS, Refusal } from '@tripspan/core';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Context } from './context.ts';
import { serveApi } from './http/api.ts';
import { parseJsonBodies } from './http/bodies.ts';
import { answerError } from './http/errors.ts';
import { openApiDocument } from './http/openapi.ts';
import { sendSecurityHeaders } from './http/security-headers.ts';
import { trustProxies } from './http/sender.ts';
import { serveWebApp } from './http/web-app.ts';
import { serveProbes } from './operations/probes.ts';
import { pages } from './pages/plugin.ts';
import { serveStreams } from './stream/streams.ts';

/** Everything that the server answers. */
export async function buildApp(context: Context): Promise<FastifyInstance> {
  const { config, log } = context;
  const app = Fastify({
    // The framework's own lines would hold paths, which hold invite codes.
    loggerInstance: log.child({}, { level: config.logLevel === 'silent' ? 'silent' : 'error' }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 256 },
    trustProxy: trustProxies(config.trustedProxies),
    frameworkErrors: answerError,
    // Java's and curl's clients offer HTTP/2 on ordinary requests, which must stay ordinary.
    http: {
      shouldUpgradeCallback: ({ headers }) => headers.upgrade?.toLowerCase() === 'websocket',
    },
  });

  const connections = new Set<Socket>();
  app.server.on('connection', (socket) => {
    connections.add(socket.once('close', () => connections.delete(socket)));
  });

  // A connection that was busy when closing began would otherwise be kept alive, and hold it up.
  app.addHook('preClose', (done) => {
    // Browsers open spare connections, which Node does not count as idle before their first request.
    for (const socket of connections) if (socket.bytesRead === 0) socket.destroy();
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50).unref();
    app.server.once('close', () => clearInterval(sweep));
    done();
  });

  parseJsonBodies(app);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(({ method }) => {
    throw new Refusal('not_found', `There is no ${method} route at this path`);
  });
  if (config.logLevel === 'debug') {
    app.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
      log.debug(
        { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) },
        'Answered',
      );
      done();
    });
  }

  sendSecurityHeaders(app, config);
  const countSockets = await serveStreams(app, context);
  if (config.metricsToken) {
    (await import('./operations/metrics.ts')).serveMetrics(
      app,
      context,
      config.metricsToken,
      countSockets,
    );
  }
  serveProbes(app, context);
  serveApi(app, context);
  app.get('/openapi.json', () => openApiDocument(context.origin()));
  await app.register(pages, { context });
  await serveWebApp(app, context);
  return app;
}
