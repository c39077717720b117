import { changeGroup } from '../groups/change.ts';
import type { Handlers } from '../http/handlers.ts';
import { applyBatch } from './batches.ts';
import { setMarks } from './marks.ts';

export const markHandlers = {
  setMark: (context, { caller, params, body }) =>
    changeGroup(context, caller, params.id, 'member', async (change) => {
      await setMarks(change, [{ date: params.date, status: body.status }]);
      return { version: change.group.version };
    }),
  sendMarks: (context, { caller, params, body }) =>
    changeGroup(context, caller, params.id, 'member', async (change) => {
      await applyBatch(change, body);
      return { version: change.group.version };
    }),
} satisfies Handlers<'setMark' | 'sendMarks'>;
