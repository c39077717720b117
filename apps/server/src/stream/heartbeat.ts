import type { Context } from '../context.ts';
import { refuse, sendVersion, type Hub, type Listener } from './hub.ts';

const LISTENERS_PER_QUERY = 250;

/** Drops the sockets that did not answer the last ping. */
export function pingAll(hub: Hub): void {
  for (const listener of hub.all) {
    if (listener.answeredPing) listener.socket.ping();
    else listener.socket.terminate();
    listener.answeredPing = false;
  }
}

/** Holds every socket against the database, which makes up for any event that the bus lost. */
export async function recheckAll(context: Context, hub: Hub): Promise<void> {
  const listeners = [...hub.all].filter(({ admitted }) => admitted);
  for (let from = 0; from < listeners.length; from += LISTENERS_PER_QUERY) {
    await recheck(context, listeners.slice(from, from + LISTENERS_PER_QUERY));
    await new Promise(setImmediate);
  }
}

async function recheck({ db, now }: Context, listeners: Listener[]): Promise<void> {
  const distinct = (key: 'signInId' | 'userId' | 'groupId') => [
    ...new Set(listeners.map((listener) => listener[key] ?? '')),
  ];
  const signIns = await db
    .selectFrom('signIns')
    .select('id')
    .where('id', 'in', distinct('signInId'))
    .where('expiresAt', '>', now())
    .execute();
  const memberships = await db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .select(['groupId', 'userId', 'version'])
    .where('userId', 'in', distinct('userId'))
    .where('groups.id', 'in', distinct('groupId'))
    .execute();

  const live = new Set(signIns.map(({ id }) => id));
  const versions = new Map(
    memberships.map(({ groupId, userId, version }) => [`${groupId} ${userId}`, version]),
  );
  for (const listener of listeners) {
    const { socket, signInId, groupId, userId } = listener;
    const version = versions.get(`${groupId} ${userId}`);
    if (!live.has(signInId)) refuse(socket, { code: 'unauthorized' });
    else if (version !== undefined) sendVersion(listener, version);
    else if (groupId !== null) refuse(socket, { code: 'forbidden' });
  }
}
