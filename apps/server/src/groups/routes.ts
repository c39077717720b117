import { earliestToday } from '@tripspan/core';
import type { Handlers } from '../http/handlers.ts';
import { CONFIRMATIONS } from '../users/limits.ts';
import { changeGroup, deleteGroups } from './change.ts';
import { confirm, reopen } from './confirming.ts';
import { replaceInvite } from './invites.ts';
import { listGroups, readCompact, readFull } from './reading.ts';
import { nudge } from './reminders.ts';
import { createGroup, editGroup } from './settings.ts';

export const groupHandlers = {
  async listGroups(context, { caller, query }) {
    return {
      groups: await listGroups(context, caller.userId, query.today ?? earliestToday(context.now())),
    };
  },
  createGroup: (context, { caller, body }) => createGroup(context, caller.userId, body),
  getGroup: (context, { caller, params, query }) =>
    (query.view === 'compact' ? readCompact : readFull)(context, params.id, caller.userId),
  updateGroup: (context, { caller, params, body }) =>
    changeGroup(context, caller, params.id, 'owner', (change) => editGroup(change, body)),
  async deleteGroup(context, { caller, params }) {
    await changeGroup(context, caller, params.id, 'owner', (change) =>
      deleteGroups(change, [params.id]),
    );
    return {};
  },
  async confirm(context, { caller, params, body }) {
    await context.limits.consume(CONFIRMATIONS, caller.userId);
    return changeGroup(context, caller, params.id, 'owner', (change) => confirm(change, body));
  },
  reopen: (context, { caller, params }) => changeGroup(context, caller, params.id, 'owner', reopen),
  nudge: async (context, { caller, params }) => ({
    nudged: await changeGroup(context, caller, params.id, 'owner', nudge),
  }),
  replaceInvite: (context, { caller, params }) =>
    changeGroup(context, caller, params.id, 'owner', replaceInvite),
} satisfies Handlers<
  | 'listGroups'
  | 'createGroup'
  | 'getGroup'
  | 'updateGroup'
  | 'deleteGroup'
  | 'confirm'
  | 'reopen'
  | 'nudge'
  | 'replaceInvite'
>;
