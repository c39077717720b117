import {
  standingOf,
  type Day,
  type GroupSummary,
  type Snapshot,
  type Standing,
} from '@tripspan/core';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { inConsistentRead } from '../db/transaction.ts';
import { Prepared } from '../http/prepared.ts';
import { notAMember, requireMember } from '../members/access.ts';
import { loadSnapshots, withMarkRecords } from './snapshots.ts';

/** One version of a group, and what has been worked out from it. It is the same for every member. */
interface Held {
  snapshot: Snapshot;
  compact?: Prepared;
  standing?: { today: Day; value: Standing };
}

const CACHE_BYTES = 32 * 1024 * 1024;
const GROUPS_PER_LOAD = 50;

function createCaches() {
  return {
    held: new LRUCache<string, Held>({
      maxSize: CACHE_BYTES,
      sizeCalculation: ({ snapshot: { members } }) =>
        4096 + members.length * (1024 + 2 * (members[0]?.days.length ?? 0)),
    }),
    full: new LRUCache<string, { snapshot: Snapshot; answer: Prepared }>({
      maxSize: CACHE_BYTES / 2,
      sizeCalculation: ({ answer }) => 2 * answer.plain.length,
    }),
    /** After a change every member asks at once, and one load serves them all. */
    loading: new Map<string, Promise<Held[]>>(),
  };
}

const cachesByServer = new WeakMap<Context, ReturnType<typeof createCaches>>();

function cachesOf(context: Context) {
  if (!cachesByServer.has(context)) cachesByServer.set(context, createCaches());
  return cachesByServer.get(context)!;
}

async function load(context: Context, groupIds: string[]): Promise<Held[]> {
  const snapshots = await inConsistentRead(context, (db) =>
    loadSnapshots(db, groupIds, context.origin()),
  );
  return snapshots.map((snapshot) => {
    const held = { snapshot };
    cachesOf(context).held.set(snapshot.group.id, held);
    return held;
  });
}

const memberOf = (snapshot: Snapshot | undefined, userId: string) =>
  snapshot?.members.find((member) => member.userId === userId);

async function read(context: Context, groupId: string, userId: string): Promise<Held> {
  const { version } = await requireMember(context, groupId, userId);
  const { held, loading } = cachesOf(context);
  const cached = held.get(groupId);
  if (cached?.snapshot.version === version) return cached;

  const key = `${groupId} ${version}`;
  if (!loading.has(key))
    loading.set(
      key,
      load(context, [groupId]).finally(() => loading.delete(key)),
    );
  const [loaded] = await loading.get(key)!;
  // It may be newer than the check above, and must not show a removed member the new invite.
  if (!loaded || !memberOf(loaded.snapshot, userId)) throw notAMember();
  return loaded;
}

export async function readSnapshot(
  context: Context,
  groupId: string,
  userId: string,
): Promise<Snapshot> {
  return (await read(context, groupId, userId)).snapshot;
}

export async function readCompact(
  context: Context,
  groupId: string,
  userId: string,
): Promise<Prepared> {
  const held = await read(context, groupId, userId);
  return (held.compact ??= new Prepared(JSON.stringify(held.snapshot)));
}

export async function readFull(
  context: Context,
  groupId: string,
  userId: string,
): Promise<Prepared> {
  const { version } = await requireMember(context, groupId, userId);
  const { full } = cachesOf(context);
  const cached = full.get(groupId);
  if (cached?.snapshot.version === version) return cached.answer;

  return inConsistentRead(context, async (db) => {
    const [snapshot] = await loadSnapshots(db, [groupId], context.origin());
    if (!snapshot || !memberOf(snapshot, userId)) throw notAMember();
    const answer = new Prepared(JSON.stringify(await withMarkRecords(db, snapshot)));
    full.set(groupId, { snapshot, answer });
    return answer;
  });
}

/** The user's trips, newest first. Only those that have changed are loaded again. */
export async function listGroups(
  context: Context,
  userId: string,
  today: Day,
): Promise<GroupSummary[]> {
  const rows = await context.db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .select(['groupId', 'version'])
    .where('userId', '=', userId)
    .execute();

  const all: Held[] = [];
  const stale: string[] = [];
  for (const { groupId, version } of rows) {
    const cached = cachesOf(context).held.get(groupId);
    if (cached?.snapshot.version === version) all.push(cached);
    else stale.push(groupId);
  }
  while (stale.length > 0) all.push(...(await load(context, stale.splice(0, GROUPS_PER_LOAD))));

  return all
    .flatMap((held) => {
      const { snapshot } = held;
      const member = memberOf(snapshot, userId);
      if (!member) return [];
      if (held.standing?.today !== today)
        held.standing = { today, value: standingOf(snapshot, today) };
      const { membershipId, answered } = member;
      return {
        ...snapshot.group,
        ...held.standing.value,
        version: snapshot.version,
        membershipId,
        answered,
      };
    })
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
}
