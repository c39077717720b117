import websocket, { type WebSocket } from '@fastify/websocket';
import { HEARTBEAT_MS, Refusal, streams } from '@tripspan/core';
import { check, paramSchemas } from '@tripspan/core/schemas';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { authenticate } from '../auth/sign-ins.ts';
import type { Context } from '../context.ts';
import { problemOf } from '../http/errors.ts';
import { addressOf } from '../http/sender.ts';
import type { Limit } from '../limits/rate-limits.ts';
import { requireMember } from '../members/access.ts';
import { pingAll, recheckAll } from './heartbeat.ts';
import { createHub, refuse, sendVersion, type Hub, type Listener } from './hub.ts';

const MESSAGE_BYTES = 1024;
const SOCKETS_PER_USER = 50;
const GREETING_WITHIN_MS = 10_000;
const FAREWELL_WITHIN_MS = 1000;
const GOING_AWAY = 1001;
const OPENINGS: Limit = {
  name: 'sockets',
  what: 'sockets opened from this address',
  points: 1200,
  seconds: 60,
};

const paramsSchema = Joi.object<{ id?: string }>(paramSchemas);
const greetingSchema = Joi.object<{ token: string }>({ token: Joi.string().required() }).unknown();

function tokenIn(message: Buffer): string {
  try {
    return check(greetingSchema, JSON.parse(message.toString())).token;
  } catch {
    throw new Refusal('invalid', 'The first message must be {"token": "<sessionToken>"}');
  }
}

async function admit(
  context: Context,
  hub: Hub,
  socket: WebSocket,
  groupId: string | null,
  token: string,
): Promise<void> {
  const caller = await authenticate(context, token);
  if (!caller) throw new Refusal('unauthorized', 'This sign-in has ended');
  if (hub.countFor(caller.userId) >= SOCKETS_PER_USER)
    throw new Refusal('rate_limited', 'Too many sockets');
  if (socket.readyState !== socket.OPEN) return;

  // Listening starts before the version is read, so that no change can fall between the two.
  const listener: Listener = {
    ...caller,
    socket,
    groupId,
    admitted: groupId === null,
    version: 0,
    answeredPing: true,
  };
  hub.add(listener);
  if (groupId === null) return;
  const { version } = await requireMember(context, groupId, caller.userId);
  listener.admitted = true;
  sendVersion(listener, version);
}

/** Serves both streams. Returns how to count their sockets. */
export async function serveStreams(app: FastifyInstance, context: Context): Promise<() => number> {
  const hub = createHub(context.bus);
  await app.register(websocket, {
    options: { maxPayload: MESSAGE_BYTES },
    // The library has begun to close with the right code; a bad frame is the sender's fault, not ours to log.
    errorHandler: () => {},
    preClose(done) {
      const { clients } = app.websocketServer;
      for (const socket of clients) socket.close(GOING_AWAY);
      // A sleeping phone never answers the closing handshake.
      setTimeout(() => clients.forEach((socket) => socket.terminate()), FAREWELL_WITHIN_MS).unref();
      app.websocketServer.close();
      done();
    },
  });

  async function preValidation(request: FastifyRequest): Promise<void> {
    if (!request.ws) throw new Refusal('invalid', 'This path must be opened as a WebSocket');
    check(paramsSchema, request.params);
    const { origin, host } = request.headers;
    // Phones send the address that they dialled, and programs may send none.
    if (origin && origin !== context.origin() && URL.parse(origin)?.host !== host) {
      throw new Refusal('forbidden', 'Origin is not this server');
    }
    await context.limits.consume(OPENINGS, addressOf(request));
  }

  for (const path of Object.values(streams)) {
    app.get<{ Params: { id?: string } }>(
      path,
      { websocket: true, preValidation },
      (socket, { params }) => {
        const impatience = setTimeout(refuse, GREETING_WITHIN_MS, socket, {
          code: 'unauthorized',
        }).unref();
        const greet = async (message: Buffer) =>
          admit(context, hub, socket, params.id ?? null, tokenIn(message));
        socket.once('message', (message: Buffer) => {
          clearTimeout(impatience);
          greet(message).catch((err: unknown) => {
            if (!(err instanceof Refusal))
              context.log.warn({ err }, 'A socket could not be admitted');
            refuse(socket, problemOf(err));
          });
        });
      },
    );
  }

  const recheck = () =>
    void recheckAll(context, hub).catch((err: unknown) =>
      context.log.warn({ err }, 'Sockets could not be rechecked'),
    );
  context.bus.subscribe('reconnected', recheck);
  const heartbeat = setInterval(() => {
    pingAll(hub);
    recheck();
  }, HEARTBEAT_MS).unref();
  app.addHook('onClose', () => clearInterval(heartbeat));
  return () => hub.all.size;
}
