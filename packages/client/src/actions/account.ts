import { checked } from '../net/checked.ts';
import type { Keeper } from '../session/keeper.ts';
import type { Client } from '../types.ts';

export function accountActions(keeper: Keeper): Client['account'] {
  return {
    async update(change) {
      await keeper.saveUser(
        await keeper.require().api('updateMe', { body: await checked('updateMe', change) }),
      );
    },
    delete: () => keeper.signOutAfter(() => keeper.require().api('deleteMe')),
    exportData: async () => JSON.stringify(await keeper.require().api('exportMe'), null, 2),
    enablePush: async () => keeper.current()?.notices.enablePush(),
  };
}
