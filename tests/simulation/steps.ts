import assert from 'node:assert/strict';
import { Offline } from '@tripspan/client';
import { Refusal, windowOf } from '@tripspan/core';
import type { Device } from './device.ts';
import { answerValue, DAYS, slotsShown } from './model.ts';
import { ANN, BOB, type Stage, type Tab } from './stage.ts';

const STATUSES = { '.': null, u: 'unavailable', m: 'maybe' } as const;
const AFTER_A_TAP = { '.': 'u', u: 'm', m: '.' } as const;

/** What can happen in a run. Each step is given the tab that the user is at. */
export function createSteps(stage: Stage) {
  const { world, server, network, model, groupId, ann, bob, tabs } = stage;
  /** Devices whose user is waiting for a sign-in or a sign-out. */
  const waiting = new Set<Device>();
  let restoreBackup: (() => Promise<void>) | null = null;
  let lastTab: Tab | null = null;

  async function settle(device: Device): Promise<void> {
    while (!device.isSettled()) await world.pass(10);
  }

  function wait({ device }: Tab, action: Promise<unknown>): void {
    waiting.add(device);
    void action
      .catch((error) => assert(error instanceof Offline || error instanceof Refusal, error))
      .then(() => {
        waiting.delete(device);
        // The other tabs must hear of it before the user can get to them.
        lastTab = null;
      });
  }

  function signIn(tab: Tab, id: string): void {
    const provider = { signIn: async () => ({ provider: 'email' as const, token: `test:${id}` }) };
    wait(tab, tab.client.auth.signIn(provider));
  }

  /** `choose` gets the slots on screen, makes its taps, and gives what each slot should become. */
  const tapping =
    (choose: (tab: Tab, shown, days: string[]) => [string, string][]) => async (tab: Tab) => {
      // Nobody moves between tabs faster than the tabs tell each other.
      if (lastTab !== tab) await settle(tab.device);
      lastTab = tab;
      tab.unwatch ??= tab.client.groups.watch(groupId);
      const view = tab.state()?.snapshot;
      if (!view || waiting.has(tab.device)) return;
      const shown = slotsShown(
        view,
        view.members.find(({ userId }) => userId === tab.user()!.id)!,
      );
      for (const [slot, value] of choose(
        tab,
        shown,
        DAYS.filter((day) => day in shown),
      )) {
        world.log(() => `${tab.name} taps ${slot} to ${value}`);
        model.tapped(tab.device.name, tab.name, tab.membershipId, slot, value);
      }
      for (const each of tabs) each.checked = null;
      stage.checkScreen(tab);
    };

  function restartServer(): void {
    server.restart();
    network.cutEverything();
  }

  const steps = {
    tap: tapping(({ client }, shown, days) => {
      const day = world.pick(days.slice(0, 3));
      client.marks.cycle(groupId, day);
      return [[day, AFTER_A_TAP[shown[day]]]];
    }),
    paint: tapping(({ client }, shown, days) => {
      const value = world.pick(['.', 'u', 'm'] as const);
      client.marks.apply(
        groupId,
        days.map((date) => ({ date, status: STATUSES[value] })),
      );
      return days.filter((day) => shown[day] !== value).map((day) => [day, value]);
    }),
    answer: tapping((tab) => {
      const done = world.chance(0.7);
      const window = windowOf(tab.state()!.snapshot!.group);
      tab.client.marks.setAnswered(groupId, done);
      return [['answer', answerValue(done ? window : null)]];
    }),
    lookAway(tab: Tab) {
      tab.unwatch?.();
      tab.unwatch = null;
    },
    foreground: (tab: Tab) => tab.foreground(),
    toggleAirplaneMode: ({ device }: Tab) => device.setConnected(!device.connected),
    /** Killed without notice, though not within the instant that a tap takes to reach the disk. */
    async restartTab(tab: Tab) {
      await settle(tab.device);
      if (waiting.has(tab.device)) return;
      tab.link.alive = false;
      tabs[tabs.indexOf(tab)] = stage.openTab(tab.device, tab.name, world.chance(0.6));
    },
    restartServer,
    async editWindow() {
      const first = world.between(0, 3) + (world.chance(0.25) ? 10 : 0);
      const last = first + world.between(2, 6);
      await bob.call('updateGroup', { windowStart: DAYS[first], windowEnd: DAYS[last] });
    },
    async leaveOrRejoin() {
      const isMember = model.membershipOf(ann.userId);
      if (isMember) await ann.call('leave');
      if (!isMember || world.chance(0.7)) await stage.annJoins();
    },
    async expireSignIn({ device }: Tab) {
      await server.handle('signOut', { bearer: device.token() }).catch(() => {});
    },
    async signOut(tab: Tab) {
      await settle(tab.device);
      if (tab.user() && !waiting.has(tab.device)) wait(tab, tab.client.auth.signOut());
    },
    async backUpOrRestore() {
      const restore = restoreBackup;
      restoreBackup = null;
      if (restore) return restore();
      const [restoreServer, restoreModel] = [await server.backUp(), model.backUp()];
      restoreBackup = async () => {
        await restoreServer();
        restoreModel(server.version());
        restartServer();
        await world.pass(1000);
      };
    },
  };

  return {
    steps,
    /** Someone signs in wherever nobody is: mostly Ann, but Bob borrows her devices. */
    signInIfOut(tab: Tab, id = world.chance(0.75) ? ANN : BOB): void {
      const { started, user } = tab.client.store.getState();
      if (started && !user && !waiting.has(tab.device) && tab.device.isSettled()) signIn(tab, id);
    },
    isIdle: () => waiting.size === 0,
  };
}
