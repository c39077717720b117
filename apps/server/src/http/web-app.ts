import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { sendPrepared } from './api.ts';
import { Prepared } from './prepared.ts';

const APP_PATHS = [
  '/',
  '/index.html',
  '/trips',
  '/trips/*',
  '/join',
  '/join/*',
  '/profile',
  '/profile/*',
  '/sign-in',
];

/** Serves the web build, if there is one: `npm run dev` leaves that to Vite. */
export async function serveWebApp(
  app: FastifyInstance,
  { config, origin }: Context,
): Promise<void> {
  const pagePath = join(config.webDir, 'index.html');
  if (!existsSync(pagePath)) return;

  await app.register(fastifyStatic, {
    root: config.webDir,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const hashed = path.startsWith(join(config.webDir, 'assets'));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // The same page for every path, so that a chat app's preview of an invite learns nothing.
  for (const path of APP_PATHS) {
    app.get(path, (request, reply) => {
      const page = readFileSync(pagePath, 'utf8').replaceAll('%ORIGIN%', origin());
      return sendPrepared(
        request,
        reply.header('cache-control', 'no-cache'),
        new Prepared(page, 'text/html'),
      );
    });
  }
}
