import { streams, type Notice } from '@tripspan/core';
import type { Context } from '../context.ts';
import { createJob } from '../job.ts';
import { openStream } from '../net/stream.ts';
import type { PushChannel, Unsubscribe } from '../ports.ts';
import type { SignIn } from '../sync/group-sync.ts';

type Source = 'stream' | 'push';

const TWINS_WITHIN_MS = 60_000;

/** Hears the user's notices wherever they are in the app, and keeps this device's push token registered. */
export function createNotices(
  { ports, store, emit }: Context,
  { token, api }: SignIn,
  onNews: () => void,
) {
  let channel: PushChannel | null = null;
  let subscriptions: Unsubscribe[] = [];
  let registered: string | null = null;

  let unpaired: { text: string; source: Source; atMs: number }[] = [];

  /** A notice may come by stream, by push, or by both in either order. It is told once. */
  function tell(notice: Notice, source: Source): void {
    const text = `${notice.type} ${notice.groupId} ${notice.body}`;
    const atMs = ports.clock.nowMs();
    const twin = unpaired.find(
      (one) => one.text === text && one.source !== source && atMs - one.atMs < TWINS_WITHIN_MS,
    );
    unpaired = unpaired.filter((one) => one !== twin && atMs - one.atMs < TWINS_WITHIN_MS);
    if (twin) return;
    unpaired.push({ text, source, atMs });
    emit({ type: 'notice', notice });
    onNews();
  }

  const stream = openStream<Notice>(ports, {
    path: streams.user,
    token,
    onMessage(notice) {
      tell(notice, 'stream');
      if (channel?.name === 'local') channel.show(notice).catch(() => {});
    },
    onRefused: onNews,
  });

  function currentChannel(): PushChannel | null {
    const { config } = store.getState();
    const best = config && ports.pushChannel(config);
    if (best && best.name !== channel?.name) {
      for (const unsubscribe of subscriptions) unsubscribe();
      channel = best;
      subscriptions = [
        best.onTokenChange(() => void registration.run()),
        best.onMessage((notice) => tell(notice, 'push')),
      ];
    }
    return channel;
  }

  const registration = createJob(ports, async () => {
    const current = currentChannel();
    if (!current) return;
    const pushPermission = await current.permission();
    store.setState({ pushPermission });
    // Without permission this device is no push target, so that the user gets mail instead.
    const body =
      pushPermission === 'granted'
        ? { channel: current.name, token: await current.register() }
        : { channel: 'local' as const, token: 'none' };
    if (body.token !== registered) await api('setPushToken', { body });
    registered = body.token;
  });

  return {
    register: () => void registration.run(),
    reconnect: () => stream.reconnect(),
    async enablePush(): Promise<void> {
      if (store.getState().pushPermission === 'undecided')
        await currentChannel()
          ?.requestPermission()
          .catch(() => {});
      await registration.run();
    },
    stop(): void {
      stream.close();
      registration.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
