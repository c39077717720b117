import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, type Problem } from '@tripspan/core';
import type { Caller } from '../auth/sign-ins.ts';
import type { Bus } from '../bus/bus.ts';

export interface Listener extends Caller {
  socket: WebSocket;
  /** Null on the user's own stream. */
  groupId: string | null;
  /** False until the membership has been checked; nothing is sent before. */
  admitted: boolean;
  /** The highest version heard of for this listener's group. */
  version: number;
  answeredPing: boolean;
}

const TRY_AGAIN_LATER = 1013;

export function refuse(socket: WebSocket, { code }: Pick<Problem, 'code'>): void {
  socket.close(
    code in CLOSE_CODES ? CLOSE_CODES[code as keyof typeof CLOSE_CODES] : TRY_AGAIN_LATER,
    code,
  );
}

export function sendVersion(listener: Listener, version: number): void {
  listener.version = Math.max(listener.version, version);
  if (listener.admitted) listener.socket.send(`{"version":${listener.version}}`);
}

function createIndex() {
  const sets = new Map<string | null, Set<Listener>>();
  return {
    of: (key: string): Listener[] => [...(sets.get(key) ?? [])],
    add: (key: string | null, listener: Listener) =>
      sets.set(key, (sets.get(key) ?? new Set<Listener>()).add(listener)),
    remove(key: string | null, listener: Listener) {
      sets.get(key)?.delete(listener);
      if (sets.get(key)?.size === 0) sets.delete(key);
    },
  };
}

/** This node's signed-in sockets, and what each event on the bus means for them. */
export function createHub(bus: Bus) {
  const all = new Set<Listener>();
  const byGroup = createIndex();
  const byUser = createIndex();
  const bySignIn = createIndex();
  const refuseAll = (listeners: Listener[], code: Problem['code']) =>
    listeners.forEach(({ socket }) => refuse(socket, { code }));

  bus.subscribe('groupChanged', ({ groupId, version }) =>
    byGroup.of(groupId).forEach((listener) => sendVersion(listener, version)),
  );
  bus.subscribe('groupDeleted', ({ groupId }) => refuseAll(byGroup.of(groupId), 'forbidden'));
  bus.subscribe('membershipEnded', ({ groupId, userId }) =>
    refuseAll(
      byUser.of(userId).filter((listener) => listener.groupId === groupId),
      'forbidden',
    ),
  );
  bus.subscribe('signInEnded', ({ signInId }) => refuseAll(bySignIn.of(signInId), 'unauthorized'));
  bus.subscribe('signInsEnded', ({ userId }) => refuseAll(byUser.of(userId), 'unauthorized'));
  bus.subscribe('notice', ({ userId, exceptSignInId, notice }) => {
    for (const { socket, groupId, signInId } of byUser.of(userId)) {
      if (groupId === null && signInId !== exceptSignInId) socket.send(JSON.stringify(notice));
    }
  });

  return {
    all,
    countFor: (userId: string) => byUser.of(userId).length,
    add(listener: Listener): void {
      const { groupId, userId, signInId, socket } = listener;
      all.add(listener);
      byGroup.add(groupId, listener);
      byUser.add(userId, listener);
      bySignIn.add(signInId, listener);
      socket.on('pong', () => (listener.answeredPing = true));
      socket.once('close', () => {
        all.delete(listener);
        byGroup.remove(groupId, listener);
        byUser.remove(userId, listener);
        bySignIn.remove(signInId, listener);
      });
    },
  };
}

export type Hub = ReturnType<typeof createHub>;
