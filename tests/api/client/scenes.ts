import { afterAll, beforeAll } from 'vitest';
import { startMailServer, type MailServer } from '../../harness/accounts.ts';
import { signIn } from '../../harness/api.ts';
import { createTrip, snapshotOf } from '../../harness/seed.ts';
import { createDevice } from './device.ts';

export const newUserId = () => crypto.randomUUID().slice(-12);

/** Starts a server for one test file, and gives the scenes that its tests begin in. */
export function setUpScenes() {
  let server: MailServer;
  beforeAll(async () => void (server = await startMailServer()));
  afterAll(() => server.stop());

  async function trip() {
    const owner = await signIn(server.url, 'Sam');
    const group = await createTrip(owner, { minHeadcount: 1 });
    const device = createDevice(server.url);
    const members = async () => (await snapshotOf(owner, group)).members;
    /** What the server has for whoever joined last. */
    const stored = async () => (await members()).at(-1)!.days;
    return {
      owner,
      group,
      path: `/groups/${group.id}`,
      device,
      tab: await device.open(),
      members,
      stored,
    };
  }

  return {
    server: () => server,
    trip,
    /** Ana has the trip open. `elsewhere` is another device of hers. */
    async member() {
      const scene = await trip();
      const id = newUserId();
      const elsewhere = await signIn(server.url, 'Ana', id);
      await scene.tab.signIn(id);
      await scene.tab.client.groups.join(scene.group.inviteCode.toLowerCase());
      const unwatch = await scene.tab.watch(scene.group);
      // The first fetches must be over, or their answers would race with whatever the test does next.
      await scene.tab.client.groups.load(scene.group.id);
      await scene.tab.client.groups.refreshList();
      return { ...scene, id, elsewhere, unwatch };
    },
    /** A guest has the trip open, and `id` is an account that already exists. */
    async guest() {
      const scene = await trip();
      const id = newUserId();
      await signIn(server.url, 'Ana', id);
      await scene.tab.client.auth.joinAsGuest({
        inviteLink: scene.group.inviteLink,
        displayName: 'Gus',
      });
      await scene.tab.watch(scene.group);
      return { ...scene, id };
    },
  };
}
