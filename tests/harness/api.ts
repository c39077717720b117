import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SignedIn } from '@tripspan/core';
import WebSocket from 'ws';

interface Sending {
  token?: string;
  body?: unknown;
  headers?: Record<string, string>;
}

/** One request. `body` is the answer's JSON, or its text if it is something else. */
export async function send(
  url: string,
  method: string,
  path: string,
  { token, body, headers }: Sending = {},
) {
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const isJson = response.headers.get('content-type')?.startsWith('application/json');
  return {
    status: response.status,
    headers: response.headers,
    body: await (isJson ? response.json() : response.text()),
  };
}

/** The API as one sign-in, or as nobody. `must` gives the body, and throws unless the answer is 200. */
export function apiAs(url: string, token?: string, headers?: Record<string, string>) {
  const call = (method: string, path: string, body?: unknown) =>
    send(url, method, path, { token, body, headers });
  return {
    call,
    async must(method: string, path: string, body?: unknown) {
      const answer = await call(method, path, body);
      if (answer.status !== 200)
        throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
      return answer.body;
    },
  };
}

export function personOf(url: string, { sessionToken, user }: SignedIn) {
  return { url, id: user.id, token: sessionToken, ...apiAs(url, sessionToken) };
}

export type Person = ReturnType<typeof personOf>;

/** Signs in through the `test:` stand-in. The same id again is the same user on another device. */
export async function signIn(
  url: string,
  displayName: string | null,
  id = randomUUID().slice(-12),
): Promise<Person> {
  const person = personOf(
    url,
    await apiAs(url).must('POST', '/auth/exchange', { provider: 'email', token: `test:${id}` }),
  );
  if (displayName) await person.must('PATCH', '/users/me', { displayName });
  return person;
}

/** Opens a stream and, given a token, greets it. `closed` gives the close code. */
export async function openStream(
  url: string,
  path: string,
  token?: string,
  options?: WebSocket.ClientOptions,
) {
  const socket = new WebSocket(url.replace('http', 'ws') + path, options);
  const messages: Record<string, unknown>[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  if (token) socket.send(JSON.stringify({ token }));

  async function waitFor(matches: (message: Record<string, unknown>) => boolean = () => true) {
    for (const deadline = Date.now() + 30_000; Date.now() < deadline; await sleep(10)) {
      const found = messages.find(matches);
      if (found) return found;
    }
    throw new Error(`No such message on ${path}; it had ${JSON.stringify(messages)}`);
  }
  return { socket, messages, closed, waitFor };
}
