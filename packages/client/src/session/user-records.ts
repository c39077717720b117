import { keys } from '../keys.ts';
import type { Storage } from '../ports.ts';
import { unsentEntries, withTaps, type SyncRecord } from '../sync/record.ts';

async function keysUnder(storage: Storage, prefix: string): Promise<string[]> {
  return (await storage.keys()).filter((key) => key.startsWith(prefix));
}

export async function wipeUser(storage: Storage, userId: string): Promise<void> {
  for (const key of await keysUnder(storage, keys.user(userId)))
    await storage.update(key, () => undefined);
}

/** Others whose sign-in expired here keep only their unsent marks, for when they come back. */
export async function wipeOthersCaches(storage: Storage, userId: string): Promise<void> {
  for (const key of await keysUnder(storage, keys.users)) {
    if (key.startsWith(keys.user(userId))) continue;
    await storage.update<SyncRecord>(key, (record) =>
      unsentEntries(record).length > 0 ? record : undefined,
    );
  }
}

/** Passes on the taps that a guest made while they were being merged into an account. */
export async function inheritQueues(
  storage: Storage,
  guestId: string,
  userId: string,
): Promise<void> {
  for (const key of await keysUnder(storage, keys.group(guestId))) {
    const record = await storage.get<SyncRecord>(key);
    const taps = unsentEntries(record).map(({ tap }) => tap);
    if (!record || taps.length === 0) continue;
    const members = record.snapshot.members.map((member) =>
      member.userId === guestId ? { ...member, userId } : member,
    );
    await storage.update<SyncRecord>(keys.group(userId, record.snapshot.group.id), (own) =>
      own
        ? withTaps(own, taps)
        : { ...record, snapshot: { ...record.snapshot, members }, inherited: true },
    );
  }
}
