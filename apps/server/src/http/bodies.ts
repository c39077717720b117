import { Refusal } from '@tripspan/core';
import type { FastifyInstance } from 'fastify';

/** Bodies are JSON. Many clients name a type also on a request that has no body, which is no fault. */
export function parseJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null) : void parseJson(request, text, done)),
  );
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, bytes, done) =>
    done(
      bytes.length === 0 ? null : new Refusal('invalid', 'Content-Type must be application/json'),
    ),
  );
}
