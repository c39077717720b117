import { negotiate } from '@fastify/accept-negotiator';
import { routes, type RouteName } from '@tripspan/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { addressOf, bearerOf } from './sender.ts';
import { createDispatcher } from './dispatch.ts';
import { Prepared, type Encoding } from './prepared.ts';

const WORTH_COMPRESSING_BYTES = 1024;

export function sendPrepared(
  request: FastifyRequest,
  reply: FastifyReply,
  answer: Prepared,
): FastifyReply {
  const accepted =
    answer.plain.length < WORTH_COMPRESSING_BYTES ? '' : (request.headers['accept-encoding'] ?? '');
  const encoding = (negotiate(accepted, ['br', 'gzip']) as Encoding | null) ?? 'identity';
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  if (answer.fileName)
    reply.header('content-disposition', `attachment; filename="${answer.fileName}"`);
  return reply
    .header('vary', 'accept-encoding')
    .type(answer.contentType)
    .send(answer.encodedAs(encoding));
}

/** Serves every route of core's table. */
export function serveApi(app: FastifyInstance, context: Context): void {
  const dispatch = createDispatcher(context);
  for (const name of Object.keys(routes) as RouteName[]) {
    app.route({
      method: routes[name].method,
      url: routes[name].path,
      async handler(request, reply) {
        const { params, query, body } = request;
        const answer = await dispatch(name, {
          params,
          query,
          body,
          bearer: bearerOf(request),
          ip: addressOf(request),
        });
        reply.header('cache-control', 'no-store');
        return sendPrepared(
          request,
          reply,
          answer instanceof Prepared ? answer : new Prepared(JSON.stringify(answer)),
        );
      },
    });
  }
}
