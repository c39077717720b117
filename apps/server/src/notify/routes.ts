import type { Handlers } from '../http/handlers.ts';
import { fileReport } from './reports.ts';

export const notifyHandlers: Handlers<'report'> = {
  async report(context, { caller, params, body }) {
    await fileReport(context, caller.userId, params.id, body);
    return {};
  },
};
