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
    async delete() {
      const { api } = keeper.require();
      // A full device must not stand in the way of deleting an account.
      await keeper.expectEnd('deletion').catch(() => {});
      await api('deleteMe');
      await keeper.signOut();
    },
    exportData: async () => JSON.stringify(await keeper.require().api('exportMe'), null, 2),
    enablePush: async () => keeper.current()?.notices.enablePush(),
  };
}
