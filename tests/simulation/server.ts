import { EventEmitter } from 'node:events';
import type { RouteName } from '@tripspan/core';
import { authenticate } from '../../apps/server/src/auth/sign-ins.ts';
import { createLocalBus } from '../../apps/server/src/bus/bus.ts';
import { readConfig } from '../../apps/server/src/config.ts';
import { liftVersions } from '../../apps/server/src/db/lift-versions.ts';
import { migrate } from '../../apps/server/src/db/migrate.ts';
import { openSqlite } from '../../apps/server/src/db/sqlite.ts';
import { createDispatcher } from '../../apps/server/src/http/dispatch.ts';
import { problemOf } from '../../apps/server/src/http/errors.ts';
import { Prepared } from '../../apps/server/src/http/prepared.ts';
import { NO_RATE_LIMITS } from '../../apps/server/src/limits/rate-limits.ts';
import { requireMember } from '../../apps/server/src/members/access.ts';
import { createLog } from '../../apps/server/src/operations/logging.ts';
import { createSecrets } from '../../apps/server/src/secrets.ts';
import { recheckAll } from '../../apps/server/src/stream/heartbeat.ts';
import { createHub, refuse, sendVersion } from '../../apps/server/src/stream/hub.ts';
import type { World } from './world.ts';

export const ORIGIN = 'http://simulation.invalid';

const GROUP_TABLES = ['groups', 'memberships', 'dayMarks', 'syncCursors'] as const;

/** A third of all requests, with no part in sync: each is answered afresh only after a sign-out. */
const INCIDENTAL: RouteName[] = ['config', 'getMe', 'setPushToken'];

const db = openSqlite(':memory:');
await migrate(db, 'sqlite');
const lasting = {
  db,
  config: readConfig({ TEST_MODE: '1' }),
  limits: NO_RATE_LIMITS,
  secrets: createSecrets('simulation'),
  log: createLog('error'),
  origin: () => ORIGIN,
};

export interface Request {
  bearer?: string | null;
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

/** The server's own handlers, database and hub, without HTTP. Users stay from seed to seed. */
export async function startServer(world: World) {
  await db.deleteFrom('groups').execute();
  await db.deleteFrom('signIns').execute();
  const remembered = new Map<string, string>();
  let version = 1;
  let node = boot();

  function boot() {
    const context = { ...lasting, bus: createLocalBus(), now: world.now };
    context.bus.subscribe('groupChanged', (event) => (version = event.version));
    return { context, dispatch: createDispatcher(context), hub: createHub(context.bus) };
  }

  return {
    /** The version of the run's one group. */
    version: () => version,
    storedWindow: () =>
      db.selectFrom('groups').select(['windowStart', 'windowEnd']).executeTakeFirstOrThrow(),
    restart: () => void (node = boot()),
    heartbeat: () => recheckAll(node.context, node.hub),

    /** Gives the answer's text, or throws the refusal. */
    async handle(name: RouteName, { bearer = null, params = {}, query = {}, body }: Request) {
      const key = `${name} ${bearer}`;
      if (name === 'signOut') remembered.clear();
      if (remembered.has(key)) return remembered.get(key)!;
      const answer = await node.dispatch(name, { bearer, params, query, body, ip: '127.0.0.1' });
      const text = answer instanceof Prepared ? answer.plain.toString() : JSON.stringify(answer);
      if (INCIDENTAL.includes(name)) remembered.set(key, text);
      return text;
    },

    /** Gives the function that tells the server that the socket has closed. */
    async admit(token: string, groupId: string | null, ends: { send; close }) {
      const socket = Object.assign(new EventEmitter(), ends) as never as Parameters<
        typeof refuse
      >[0];
      const caller = await authenticate(node.context, token);
      if (!caller) return void refuse(socket, { code: 'unauthorized' });
      const listener = {
        ...caller,
        socket,
        groupId,
        admitted: true,
        version: 0,
        answeredPing: true,
      };
      try {
        if (groupId)
          sendVersion(
            listener,
            (await requireMember(node.context, groupId, caller.userId)).version,
          );
      } catch (error) {
        return void refuse(socket, problemOf(error));
      }
      node.hub.add(listener);
      return () => socket.emit('close');
    },

    /** Gives the function that restores it. */
    async backUp() {
      const rows = await Promise.all(
        GROUP_TABLES.map((table) => db.selectFrom(table).selectAll().execute()),
      );
      return async () => {
        await db.deleteFrom('groups').execute();
        for (const [index, table] of GROUP_TABLES.entries())
          if (rows[index]!.length > 0) await db.insertInto(table).values(rows[index]!).execute();
        await liftVersions(db, world.now());
        ({ version } = await db.selectFrom('groups').select('version').executeTakeFirstOrThrow());
      };
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
