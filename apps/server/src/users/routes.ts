import type { Handlers } from '../http/handlers.ts';
import { deleteAccount } from './deletion.ts';
import { exportUser } from './export.ts';
import { EXPORTS } from './limits.ts';
import { readUser, updateProfile } from './profile.ts';
import { setPushTarget } from './push-target.ts';

export const userHandlers: Handlers<
  'getMe' | 'updateMe' | 'deleteMe' | 'exportMe' | 'setPushToken'
> = {
  getMe: (context, { caller }) => readUser(context, caller.userId),
  updateMe: (context, { caller, body }) => updateProfile(context, caller.userId, body),

  async deleteMe(context, { caller }) {
    await deleteAccount(context, caller.userId);
    return {};
  },

  async exportMe(context, { caller }) {
    await context.limits.consume(EXPORTS, caller.userId);
    return exportUser(context, caller.userId);
  },

  async setPushToken(context, { caller, body }) {
    await setPushTarget(context, caller, body);
    return {};
  },
};
