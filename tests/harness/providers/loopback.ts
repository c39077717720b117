import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Call {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface Reply {
  status: number;
  json?: unknown;
  headers?: Record<string, string>;
}

/** A reply, or `hang` for none at all. */
export type Behaviour = Reply | 'hang';

/** Fits both `node:http` and `node:http2`. */
export function listenerFor(answer: (call: Call) => Behaviour | Promise<Behaviour>) {
  return async (request, response) => {
    const body = await text(request).catch(() => null);
    if (body === null) return;
    const reply = await answer({
      method: request.method,
      path: request.url,
      headers: request.headers,
      body,
    });
    if (reply === 'hang') return;
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    response.end(reply.json === undefined ? '' : JSON.stringify(reply.json));
  };
}

export async function serveOnLoopback(answer: (call: Call) => Behaviour | Promise<Behaviour>) {
  const server = createServer(listenerFor(answer));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

export const TEAM_ID = 'TEAM123456';
export const BUNDLE_ID = 'app.tripspan';

export const newRsaKey = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
export const newEcKey = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const asPem = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' }).toString();
