import type { Http, OpenSocket } from '@tripspan/client';
import { ERROR_STATUS, Refusal, routes, type RouteName } from '@tripspan/core';
import { ORIGIN, type Request, type Server } from './server.ts';
import type { World } from './world.ts';

const PATTERNS = Object.entries(routes).map(([name, { method, path }]) => ({
  name: name as RouteName,
  pattern: new RegExp(`^${method} ${ORIGIN}${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

const OUTAGES = [
  { status: 403, text: '<h1>Blocked by the proxy</h1>' },
  { status: 401, text: '<h1>Sign in to this network</h1>' },
  { status: 200, text: '<h1>Welcome to the hotel</h1>' },
  { status: 500, text: '{"code":"internal","message":"The server failed"}' },
  { status: 429, text: '{"code":"rate_limited","message":"Too many requests"}' },
];

/** One tab's place on the network. */
export interface Link {
  name: string;
  device: { name: string; connected: boolean };
  alive: boolean;
}

type Handle = (name: RouteName, request: Request, device: string) => Promise<string>;

/** Loses, repeats, delays and so reorders messages, and answers with a proxy's pages. */
export function createNetwork(world: World, server: Server, handle: Handle) {
  const sockets = new Set<(code: number) => void>();
  // In some runs the answer to marks comes long after everything else has moved on.
  const marksAreSlow = world.chance(0.25);
  let faultShare = 0;
  let generation = 0;
  let inFlight = 0;

  const fault = () => world.chance(faultShare);
  const delayMs = () => (fault() ? world.between(200, 6000) : world.between(5, 120));

  /** A restart of the server ends every connection, with whatever was on it. */
  function carry(arrive: () => unknown, delay = delayMs()): void {
    const sentIn = generation;
    inFlight++;
    world.after(delay, () => (inFlight--, sentIn === generation && arrive()));
  }

  async function serve(link: Link, { method, url, headers, body }: Parameters<Http>[0]) {
    const [path, search] = url.split('?');
    const { name, pattern } = PATTERNS.find((route) => route.pattern.test(`${method} ${path}`))!;
    const request = {
      bearer: headers.authorization?.replace('Bearer ', ''),
      params: { ...pattern.exec(`${method} ${path}`)!.groups },
      query: Object.fromEntries(new URLSearchParams(search)),
      body: body && JSON.parse(body),
    };
    const answer = await handle(name, request, link.device.name).then(
      (text) => ({ status: 200, text }),
      (error) => {
        if (!(error instanceof Refusal)) throw error;
        return { status: ERROR_STATUS[error.problem.code], text: JSON.stringify(error.problem) };
      },
    );
    const shown = name === 'sendMarks' ? body : '';
    world.log(() => `${link.name} ${name} ${shown} -> ${answer.status} at ${server.version()}`);
    return answer;
  }

  const httpFor =
    (link: Link): Http =>
    (request) =>
      new Promise((resolve, reject) => {
        if (!link.alive) return;
        const fail = () => link.alive && reject(new Error('No answer'));
        if (!link.device.connected) return void world.after(1, fail);
        const cancelTimeout = world.after(fault() ? delayMs() : request.timeoutMs, fail);
        const reply = (answer) =>
          carry(() => link.alive && link.device.connected && (cancelTimeout(), resolve(answer)));

        if (fault()) return void (world.chance(0.7) && reply(world.pick(OUTAGES)));
        if (fault()) carry(() => serve(link, request), world.between(100, 9000));
        carry(async () => {
          const answer = await serve(link, request);
          if (marksAreSlow && faultShare > 0 && request.url.endsWith('/marks'))
            carry(() => reply(answer), world.between(500, 5000));
          else if (!fault()) reply(answer);
          else if (world.chance(0.7)) reply(world.pick(OUTAGES));
        });
      });

  const socketsFor =
    (link: Link): OpenSocket =>
    (url, { onOpen, onMessage, onClose }) => {
      let tellServer: (() => void) | undefined;
      let silent = false;
      let arrivesAtMs = 0;
      const toTab = (deliver: () => void) => {
        // A connection keeps its order, but can die without either end being told.
        silent ||= world.chance(faultShare / 2);
        if (silent) return;
        arrivesAtMs = Math.max(arrivesAtMs, world.now() + delayMs());
        carry(
          () => (link.device.connected ? sockets.has(drop) && link.alive && deliver() : drop(1006)),
          arrivesAtMs - world.now(),
        );
      };
      const close = () => (tellServer?.(), sockets.delete(drop));
      const drop = (code: number) => void (close() && link.alive && onClose(code));

      sockets.add(drop);
      toTab(onOpen);
      return {
        close,
        send: (greeting) =>
          carry(async () => {
            if (!sockets.has(drop)) return;
            const groupId = /groups\/(\w+)/.exec(url)?.[1] ?? null;
            tellServer = await server.admit(JSON.parse(greeting).token, groupId, {
              send: (text) => (link.alive ? toTab(() => onMessage(text)) : close()),
              close: (code) => (tellServer?.(), toTab(() => drop(code))),
            });
          }),
      };
    };

  return {
    httpFor,
    socketsFor,
    isQuiet: () => inFlight === 0,
    setFaultShare: (share: number) => void (faultShare = share),
    cutEverything(): void {
      generation++;
      for (const drop of [...sockets]) drop(1006);
    },
  };
}

export type Network = ReturnType<typeof createNetwork>;
