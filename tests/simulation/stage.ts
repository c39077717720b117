import assert from 'node:assert/strict';
import type { ClientEvent } from '@tripspan/client';
import { HEARTBEAT_MS, Refusal, type MarkBatch, type RouteName } from '@tripspan/core';
import { createDevice, type Device } from './device.ts';
import { createModel, DAYS } from './model.ts';
import { createNetwork } from './network.ts';
import { startServer, type Request } from './server.ts';
import type { World } from './world.ts';

export const ANN = 'ann';
export const BOB = 'bob';

/** One trip that Bob owns and Ann has joined, with the model watching the server and every screen. */
export async function setStage(world: World) {
  const server = await startServer(world);
  const model = createModel();
  const userIds = new Map<string, string>();
  let groupId = '';

  async function handle(name: RouteName, request: Request, device = ''): Promise<string> {
    const versionBefore = server.version();
    const userId = userIds.get(request.bearer ?? '')!;
    const batch = request.body as MarkBatch;
    const text = await server.handle(name, request).catch((error) => {
      if (name === 'sendMarks' && error instanceof Refusal && error.problem.code === 'invalid')
        model.refused(device, batch.changes.find(({ seq }) => seq === error.problem.seq)!.date);
      throw error;
    });
    if (name === 'exchange') userIds.set(JSON.parse(text).sessionToken, JSON.parse(text).user.id);
    else if (name === 'sendMarks') model.accepted(server.version(), device, userId, batch);
    else if (name === 'leave') model.left(server.version(), userId);
    else if (server.version() !== versionBefore) model.changed(server.version());
    return text;
  }

  /** Someone's further device, whose requests never fail. */
  async function elsewhere(id: string) {
    const body = { provider: 'email', token: `test:${id}` };
    const { sessionToken: bearer, user } = JSON.parse(await handle('exchange', { body }));
    const call = async (name: RouteName, body?: unknown) =>
      JSON.parse(await handle(name, { bearer, body, params: groupId ? { id: groupId } : {} }));
    if (!user.displayName) await call('updateMe', { displayName: id });
    return { userId: user.id as string, call };
  }

  const [ann, bob] = [await elsewhere(ANN), await elsewhere(BOB)];
  const settings = { name: 'Trip', tripLength: 1, minHeadcount: 1 };
  const group = await bob.call('createGroup', {
    ...settings,
    windowStart: DAYS[1],
    windowEnd: DAYS[5],
  });
  groupId = group.id;

  async function noteJoined({ userId, call }: typeof ann): Promise<void> {
    const { version, members } = await call('getGroup');
    model.joined(version, userId, members.find((member) => member.userId === userId).membershipId);
  }
  async function annJoins(): Promise<void> {
    await ann.call('joinGroup', { code: group.inviteCode });
    await noteJoined(ann);
  }
  await noteJoined(bob);
  await annJoins();

  const network = createNetwork(world, server, handle);
  const beat = () => (world.after(HEARTBEAT_MS, beat), server.heartbeat());
  world.after(HEARTBEAT_MS, beat);

  function openTab(device: Device, name: string, watching = true) {
    const { link, client, foreground } = device.open(name);
    const tab = {
      name,
      device,
      link,
      client,
      foreground,
      unwatch: watching ? client.groups.watch(groupId) : null,
      user: () => client.store.getState().user,
      state: () => client.store.getState().groups[groupId],
      /** The membership and the version that it last showed. */
      membershipId: '',
      version: 0,
      checked: null as unknown,
    };
    client.store.subscribe(
      world.observer(() => {
        const view = tab.state()?.snapshot;
        assert(
          !view || view.version >= tab.version,
          `${name} went back to version ${view?.version}`,
        );
        tab.version = view?.version ?? 0;
        if (!view) return;
        tab.membershipId = view.members.find(
          ({ userId }) => userId === tab.user()!.id,
        )!.membershipId;
      }),
    );
    client.onEvent(
      world.observer((event: ClientEvent) => {
        world.log(() => `${name} is told ${event.type}`);
        assert.notEqual(event.type, 'storageFailed');
        if (event.type === 'membershipEnded') model.toldOfEnd(device.name, tab.membershipId);
        if (event.type === 'markRefused')
          model.toldOfRefusal(device.name, tab.membershipId, event.date!);
      }),
    );
    void client.start();
    return tab;
  }

  const phone = createDevice(world, network, 'phone');
  const browser = createDevice(world, network, 'browser');
  const tabs = [openTab(phone, 'app'), openTab(browser, 'left'), openTab(browser, 'right')];

  function checkScreen(tab: Tab): void {
    const view = tab.state()?.snapshot;
    const settled = tab.device.isSettled();
    if (view) model.checkScreen(tab.device.name, tab.name, view, tab.user()!.id, settled);
    tab.checked = settled && view;
  }
  world.afterEachEvent(() => {
    for (const tab of tabs) if (tab.checked !== tab.state()?.snapshot) checkScreen(tab);
  });

  type Tab = ReturnType<typeof openTab>;
  return { world, server, network, model, groupId, ann, bob, annJoins, tabs, openTab, checkScreen };
}

export type Stage = Awaited<ReturnType<typeof setStage>>;
export type Tab = Stage['tabs'][number];
