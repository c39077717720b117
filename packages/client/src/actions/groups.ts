import { Refusal, type AnswerOf, type RouteName } from '@tripspan/core';
import type { Context } from '../context.ts';
import { Offline } from '../failures.ts';
import { createTurns } from '../job.ts';
import type { Input } from '../net/api.ts';
import { checked } from '../net/checked.ts';
import type { Keeper } from '../session/keeper.ts';
import type { Client } from '../types.ts';

export function groupActions(
  { store }: Context,
  keeper: Keeper,
  watch: Client['groups']['watch'],
): Pick<Client, 'groups' | 'members'> {
  const heartsInTurn = createTurns();
  const latestHearts = new Map<string, symbol>();

  async function refresh(groupId: string): Promise<void> {
    const { group, list } = keeper.require();
    await group(groupId).refresh();
    list.show();
  }

  /** A refusal also fetches the group, since it often means that the screen was out of date. */
  async function change<Name extends RouteName>(
    name: Name,
    input: Input<Name> & { params: { id: string } },
  ): Promise<AnswerOf<Name>> {
    const answer = await keeper
      .require()
      .api(name, input)
      .catch((error: unknown) => {
        if (error instanceof Refusal) void keeper.current()?.group(input.params.id).refresh();
        throw error;
      });
    await refresh(input.params.id);
    return answer;
  }

  const quit = async (name: 'leave' | 'deleteGroup', id: string) => {
    const { group, api } = keeper.require();
    await group(id).leaveBy(() => api(name, { params: { id } }));
  };

  /** The server must judge by the marks that this user sees. */
  async function afterQueue(id: string): Promise<void> {
    const sync = keeper.require().group(id);
    await sync.flush();
    if (sync.replica.unsentCount() > 0 && !store.getState().online) throw new Offline();
  }

  return {
    groups: {
      watch,
      refreshList: async () => void (await keeper.current()?.list.refresh()),
      async load(id) {
        const sync = keeper.require().group(id);
        const error = await sync.refresh();
        const snapshot = sync.replica.view();
        if (snapshot) return snapshot;
        throw (
          error ??
          new Refusal('forbidden', 'You are not a member of this group', { reason: 'not_a_member' })
        );
      },
      async create(settings) {
        const group = await keeper
          .require()
          .api('createGroup', { body: await checked('createGroup', settings) });
        await refresh(group.id);
        return group;
      },
      async join(code, secret) {
        // A link's code was not typed, and its path stays clear of joi.
        const body = secret ? { code, secret } : await checked('joinGroup', { code });
        const { groupId } = await keeper.require().api('joinGroup', { body });
        await refresh(groupId);
        return groupId;
      },
      update: async (id, edit) =>
        void (await change('updateGroup', {
          params: { id },
          body: await checked('updateGroup', edit),
        })),
      delete: (id) => quit('deleteGroup', id),
      async confirm(id, { start, end }) {
        await afterQueue(id);
        await change('confirm', { params: { id }, body: { start, end } });
      },
      reopen: async (id) => void (await change('reopen', { params: { id } })),
      nudge: async (id) => (await change('nudge', { params: { id } })).nudged,
      replaceInvite: async (id) => void (await change('replaceInvite', { params: { id } })),
      async report(id, report) {
        await keeper
          .require()
          .api('report', { params: { id }, body: await checked('report', report) });
      },
      tripCalendar: async (id) => keeper.require().api('tripCalendar', { params: { id } }),
      async availabilityCsv(id) {
        await afterQueue(id);
        return keeper.require().api('availabilityCsv', { params: { id } });
      },
    },

    members: {
      leave: (id) => quit('leave', id),
      handOver: async (id, userId) =>
        void (await change('transfer', { params: { id }, body: { userId } })),
      update: async (id, userId, edit) =>
        void (await change('updateMember', {
          params: { id, userId },
          body: await checked('updateMember', edit),
        })),
      remove: async (id, userId) => void (await change('removeMember', { params: { id, userId } })),
      async setHeart(id, date, hearted) {
        const { group, api } = keeper.require();
        const key = `${id} ${date}`;
        const own = Symbol();
        latestHearts.set(key, own);
        group(id).replica.showHeart(date, hearted);
        try {
          const { version } = await heartsInTurn(() =>
            api(hearted ? 'addHeart' : 'removeHeart', { params: { id, date } }),
          );
          await group(id).catchUp(version);
        } finally {
          if (latestHearts.get(key) === own) group(id).replica.showHeart(date, undefined);
        }
      },
    },
  };
}
