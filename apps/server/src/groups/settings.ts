import {
  addDays,
  confirmedSpanOf,
  earliestToday,
  sameName,
  settingsProblems,
  spanCovers,
  windowOf,
  type Group,
  type GroupSettings,
  type NewGroup,
} from '@tripspan/core';
import type { Context } from '../context.ts';
import { newId } from '../db/ids.ts';
import type { GroupRow } from '../db/tables/groups.ts';
import { inTransaction } from '../db/transaction.ts';
import { addMember, lockJoiner, refuseGuest, refuseTooManyGroups } from '../members/admission.ts';
import { askAgain } from '../members/answers.ts';
import { strikeOffMembers } from '../members/expected.ts';
import { refuseIf, saveGroup, type Change } from './change.ts';
import { reopen } from './confirming.ts';
import { newInvite } from './invites.ts';
import { toGroup } from './views.ts';

const DEFAULT_OPTIONS = {
  startWeekdays: null,
  answerBy: null,
  expectedNames: [],
  guestsAllowed: true,
};

function toColumns(settings: GroupSettings) {
  const {
    name,
    windowStart,
    windowEnd,
    tripLength,
    minHeadcount,
    answerBy,
    startWeekdays,
    expectedNames,
  } = settings;
  return {
    name,
    windowStart,
    windowEnd,
    tripLength,
    minHeadcount,
    answerBy,
    startWeekdays: startWeekdays && JSON.stringify(startWeekdays.toSorted()),
    expectedNames: JSON.stringify(
      expectedNames.filter(
        (one, index) => expectedNames.findIndex((other) => sameName(one, other)) === index,
      ),
    ),
    guestsAllowed: Number(settings.guestsAllowed),
  };
}

const remindOnFor = ({ answerBy }: GroupSettings) => answerBy && addDays(answerBy, -1);

export function createGroup(context: Context, userId: string, given: NewGroup): Promise<Group> {
  return inTransaction(context, async (tx) => {
    refuseGuest(await lockJoiner(tx, userId), 'create a trip');
    const now = context.now();
    const settings = { ...DEFAULT_OPTIONS, ...given };
    refuseIf(settingsProblems(settings, earliestToday(now))[0]);
    await refuseTooManyGroups(tx, userId);

    const group: GroupRow = {
      ...toColumns(settings),
      ...(await newInvite(tx.db)),
      id: newId(),
      version: 1,
      ownerId: userId,
      remindOn: remindOnFor(settings),
      nudgedAt: null,
      toldAllAnswered: 0,
      status: 'planning',
      confirmedStart: null,
      confirmedEnd: null,
      eventRevision: 0,
      createdAt: now,
      updatedAt: now,
    };
    await tx.db.insertInto('groups').values(group).execute();
    const change = { ...tx, group };
    await addMember(change, userId, now);
    await strikeOffMembers(change);
    return toGroup(group, context.origin());
  });
}

/** Marks are kept. Confirmed dates stand unless one of their days leaves the window. */
export async function editGroup(change: Change, edit: Partial<GroupSettings>): Promise<Group> {
  const { context, group } = change;
  const before = toGroup(group, context.origin());
  const after = { ...before, ...edit };
  refuseIf(settingsProblems(after, earliestToday(context.now()), before)[0]);

  const confirmed = confirmedSpanOf(group);
  if (confirmed && !spanCovers(windowOf(after), confirmed)) await reopen(change);
  const remindOn = after.answerBy === before.answerBy ? group.remindOn : remindOnFor(after);
  const eventRevision =
    group.eventRevision + Number(after.name !== before.name && confirmed !== null);
  await saveGroup(change, { ...toColumns(after), remindOn, eventRevision });
  await strikeOffMembers(change);
  await askAgain(change);
  return toGroup(group, context.origin());
}
