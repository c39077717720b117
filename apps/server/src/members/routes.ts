import { changeGroup } from '../groups/change.ts';
import type { Handlers } from '../http/handlers.ts';
import { addHeart, removeHeart, updateMember } from './details.ts';
import { join, previewInvite } from './joining.ts';
import { handOver, leave, removeMember } from './leaving.ts';

export const memberHandlers = {
  previewInvite: (context, { body }) => previewInvite(context, body.inviteLink),
  joinGroup: async (context, { caller, ip, body }) => ({
    groupId: await join(context, caller.userId, ip, body),
  }),
  async leave(context, { caller, params }) {
    await changeGroup(context, caller, params.id, 'member', leave);
    return {};
  },
  transfer: (context, { caller, params, body }) =>
    changeGroup(context, caller, params.id, 'owner', (change) => handOver(change, body.userId)),
  updateMember: (context, { caller, params, body }) =>
    changeGroup(context, caller, params.id, 'member', (change) =>
      updateMember(change, params.userId, body),
    ),
  async removeMember(context, { caller, params }) {
    await changeGroup(context, caller, params.id, 'owner', (change) =>
      removeMember(change, params.userId),
    );
    return {};
  },
  addHeart: (context, { caller, params }) =>
    changeGroup(context, caller, params.id, 'member', async (change) => {
      await addHeart(change, params.date);
      return { version: change.group.version };
    }),
  removeHeart: (context, { caller, params }) =>
    changeGroup(context, caller, params.id, 'member', async (change) => {
      await removeHeart(change, params.date);
      return { version: change.group.version };
    }),
} satisfies Handlers<
  | 'previewInvite'
  | 'joinGroup'
  | 'leave'
  | 'transfer'
  | 'updateMember'
  | 'removeMember'
  | 'addHeart'
  | 'removeHeart'
>;
