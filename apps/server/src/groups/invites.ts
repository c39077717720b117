import { randomBytes } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_CODE_LENGTH, type Group } from '@tripspan/core';
import { customAlphabet } from 'nanoid';
import type { GroupRow } from '../db/tables/groups.ts';
import type { Database } from '../db/tables/index.ts';
import { saveGroup, type Change } from './change.ts';

const newCode = customAlphabet(INVITE_ALPHABET, INVITE_CODE_LENGTH);

export function findByCode(db: Database, inviteCode: string): Promise<GroupRow | undefined> {
  return db
    .selectFrom('groups')
    .selectAll()
    .where('inviteCode', '=', inviteCode)
    .executeTakeFirst();
}

export async function newInvite(
  db: Database,
): Promise<Pick<GroupRow, 'inviteCode' | 'inviteSecret'>> {
  let inviteCode = newCode();
  while (await findByCode(db, inviteCode)) inviteCode = newCode();
  return { inviteCode, inviteSecret: randomBytes(16).toString('base64url') };
}

/** The old code and the old link both stop working. */
export async function replaceInvite(change: Change): Promise<Group> {
  return saveGroup(change, await newInvite(change.db));
}
