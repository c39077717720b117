import { CLOSE_CODES } from '@tripspan/core';
import { retryDelayMs } from '../job.ts';
import type { Ports } from '../ports.ts';

interface StreamOptions<Message> {
  path: string;
  token: string;
  /** How long it may stay quiet before it counts as dead. */
  silenceMs?: number;
  onMessage: (message: Message) => void;
  /** The server says that the sign-in or the membership has ended. A request has the last word on that. */
  onRefused: () => void;
}

export interface Stream {
  reconnect(): void;
  close(): void;
}

/** A socket that keeps coming back until it is closed. */
export function openStream<Message>(
  ports: Ports,
  { path, token, silenceMs, onMessage, onRefused }: StreamOptions<Message>,
): Stream {
  let socket: ReturnType<Ports['openSocket']> | null = null;
  let failures = 0;
  let cancelTimer = () => {};

  function reconnectIn(delayMs: number | undefined): void {
    cancelTimer();
    if (delayMs !== undefined) cancelTimer = ports.clock.after(delayMs, reconnect);
  }

  function close(): void {
    cancelTimer();
    const closing = socket;
    socket = null;
    closing?.close();
  }

  function reconnect(): void {
    close();
    const own = ports.openSocket(ports.serverUrl.replace(/^http/, 'ws') + path, {
      onOpen() {
        if (socket !== own) return;
        own.send(JSON.stringify({ token }));
      },
      onMessage(text) {
        if (socket !== own) return;
        failures = 0;
        reconnectIn(silenceMs);
        onMessage(JSON.parse(text) as Message);
      },
      onClose(code) {
        if (socket !== own) return;
        socket = null;
        reconnectIn(retryDelayMs(ports, ++failures));
        if (code === CLOSE_CODES.unauthorized || code === CLOSE_CODES.forbidden) onRefused();
      },
    });
    socket = own;
    reconnectIn(silenceMs);
  }

  reconnect();
  return { reconnect, close };
}
