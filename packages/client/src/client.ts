import type { ServerConfig } from '@tripspan/core';
import { createStore } from 'zustand/vanilla';
import { accountActions } from './actions/account.ts';
import { authActions } from './actions/auth.ts';
import { groupActions } from './actions/groups.ts';
import { holidayActions } from './actions/holidays.ts';
import { markActions } from './actions/marks.ts';
import type { Context } from './context.ts';
import { createJob } from './job.ts';
import { keys } from './keys.ts';
import { createApi } from './net/api.ts';
import type { Ports, Unsubscribe } from './ports.ts';
import { createKeeper, SIGNED_OUT } from './session/keeper.ts';
import { stable } from './sync/view.ts';
import type { Client, ClientEvent, ClientState } from './types.ts';

const DATE_CHECK_MS = 60_000;
const WAKE_AT_MOST_EVERY_MS = 5000;

export function createClient(ports: Ports): Client {
  const { clock, storage, lifecycle } = ports;
  const listeners = new Set<(event: ClientEvent) => void>();
  const watchers = new Map<string, number>();
  let subscriptions: Unsubscribe[] = [];
  let cancelDateCheck = () => {};
  let wokenAtMs = -Infinity;

  const store = createStore<ClientState>(() => ({
    ...SIGNED_OUT,
    started: false,
    suggestedName: null,
    online: true,
    today: clock.today(),
    config: null,
    pushPermission: 'undecided',
  }));
  const context: Context = {
    ports,
    store,
    apiFor: (token) => createApi(ports, token, setOnline),
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
  const keeper = createKeeper(context, (session) =>
    watchers.forEach((_, groupId) => session.group(groupId).setWatched(true)),
  );

  /** Its retries are also what finds out that the server is back. */
  const configFetch = createJob(ports, async () => {
    const before = store.getState().config;
    const config = stable(await context.apiFor(null)('config'), before);
    if (config === before) return;
    store.setState({ config });
    keeper.current()?.notices.register();
    await storage.update(keys.config, () => config);
  });

  // Requests are tried whatever the device says: a laptop with no network still reaches a server of its own.
  function setOnline(online: boolean): void {
    if (online === store.getState().online) return;
    store.setState({ online });
    if (!online) return void configFetch.run();
    // When a proxy blocks one route, `online` swings with every request, and waking would feed that.
    if (clock.nowMs() - wokenAtMs < WAKE_AT_MOST_EVERY_MS) return;
    wokenAtMs = clock.nowMs();
    keeper.current()?.wake();
  }

  function onConnectivity(connected: boolean): void {
    wokenAtMs = -Infinity;
    if (connected) void configFetch.run();
    else setOnline(false);
  }

  function checkDate(): void {
    cancelDateCheck();
    cancelDateCheck = clock.after(DATE_CHECK_MS, checkDate);
    if (clock.today() === store.getState().today) return;
    store.setState({ today: clock.today() });
    void keeper.current()?.list.refresh();
  }

  function onForeground(): void {
    checkDate();
    void configFetch.run();
    keeper.current()?.wake();
  }

  function watch(groupId: string): Unsubscribe {
    const count = (by: number) => {
      const watching = (watchers.get(groupId) ?? 0) + by;
      if (watching > 0) watchers.set(groupId, watching);
      else watchers.delete(groupId);
      if (watching === Math.max(by, 0))
        keeper
          .current()
          ?.group(groupId)
          .setWatched(watching > 0);
    };
    count(1);
    return () => {
      count(-1);
      keeper.current()?.list.show();
    };
  }

  return {
    store,
    async start() {
      try {
        store.setState({ config: (await storage.get<ServerConfig>(keys.config)) ?? null });
        await keeper.start();
      } catch {
        context.emit({ type: 'storageFailed' });
      }
      subscriptions = [
        lifecycle.onConnectivity(onConnectivity),
        lifecycle.onForeground(onForeground),
      ];
      checkDate();
      store.setState({ started: true });
    },
    stop() {
      for (const stop of [...subscriptions, cancelDateCheck]) stop();
      configFetch.stop();
      keeper.stop();
    },
    onEvent(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    auth: authActions(context, keeper),
    account: accountActions(keeper),
    ...groupActions(context, keeper, watch),
    marks: markActions(context, keeper),
    holidays: holidayActions(context, keeper),
  };
}
