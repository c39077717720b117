import { i18n } from '@lingui/core';
import { state as firebase, tap } from '@react-native-firebase/messaging';
import notifications, { EventType, state as kit } from 'react-native-notify-kit';
import { links } from '../../src/platform/links';
import { pushChannelFor } from '../../src/platform/push/channel';
import { system } from '../../src/platform/push/system';

const data = { type: 'confirmed', groupId: 'g_81' };
const text = { title: 'Ski week', body: 'The dates are set' };
const openChannel = (fcm = true) => pushChannelFor({ push: { apns: true, fcm } });

beforeAll(() => i18n.loadAndActivate({ locale: 'en', messages: {} }));
beforeEach(() => {
  Object.assign(firebase, { configured: true, launchedBy: null });
  Object.assign(kit, { status: -1, answer: 1, launchedBy: null });
});

test('FCM is used only when the server has it', () => {
  expect([openChannel().name, openChannel(false).name]).toEqual(['fcm', 'local']);
});

test('a build without a Firebase file starts, and uses the local channel', async () => {
  firebase.configured = false;
  system.listen();

  expect(openChannel().name).toBe('local');
  expect(await links.initialPath()).toBeNull();
});

test.each([
  [0, 'denied'],
  [1, 'granted'],
])('looking does not prompt, and the answer %i is "%s"', async (answer, permission) => {
  kit.answer = answer;

  expect(await openChannel().permission()).toBe('undecided');
  expect(notifications.requestPermission).not.toHaveBeenCalled();
  expect(await openChannel().requestPermission()).toBe(permission);
});

test('registering creates the channel that pushes name, and later tokens are passed on', async () => {
  const listener = jest.fn();
  openChannel().onTokenChange(listener);
  firebase.listeners.token('second');

  expect(await openChannel().register()).toBe('fcm-token');
  expect(notifications.createChannel.mock.calls).toMatchObject([[{ id: 'trips', name: 'Trips' }]]);
  expect(listener.mock.calls).toEqual([['second']]);
});

test('a push that arrives in front becomes a notice, and one that is not ours does not', () => {
  const handler = jest.fn();
  openChannel().onMessage(handler);

  firebase.listeners.message({ data: { ...data, groupId: '../profile' } });
  firebase.listeners.message({ data, notification: text });

  expect(handler.mock.calls).toEqual([[{ ...data, ...text }]]);
});

test('a local notice shows only with permission, and names in it stay text', async () => {
  const notice = { ...data, title: '<b>Ski</b>', body: 'Ann & Bo joined' };
  await openChannel().show(notice);
  kit.status = 1;
  await openChannel().show(notice);

  expect(notifications.displayNotification.mock.calls).toMatchObject([
    [
      {
        title: '&lt;b&gt;Ski&lt;/b&gt;',
        body: 'Ann &amp; Bo joined',
        data,
        android: { channelId: 'trips' },
      },
    ],
  ]);
});

test('a tap on a push or a local notice opens the trip, and a swipe does not', async () => {
  system.listen();
  const listener = jest.fn();
  const stop = links.onPath(listener);
  const event = (type, groupId) => ({
    type,
    detail: { notification: { data: { ...data, groupId } } },
  });

  tap({ data });
  kit.listeners.foreground(event(EventType.PRESS, 'front'));
  await kit.listeners.background(event(EventType.PRESS, 'back'));
  kit.listeners.foreground(event(EventType.DISMISSED, 'swiped'));
  stop();

  expect(listener.mock.calls.flat()).toEqual(['/trips/g_81', '/trips/front', '/trips/back']);
});

test('either kind of tap opens the trip from a cold start', async () => {
  kit.launchedBy = { notification: { data: { ...data, groupId: 'local' } } };
  expect(await links.initialPath()).toBe('/trips/local');

  kit.launchedBy = null;
  firebase.launchedBy = { data };
  expect(await links.initialPath()).toBe('/trips/g_81');
});

test('a tap waits for screens that are not up yet, but one that was followed does not return', async () => {
  system.listen();
  tap({ data });
  expect(await links.initialPath()).toBe('/trips/g_81');

  const stop = links.onPath(() => {});
  tap({ data });
  stop();
  expect(await links.initialPath()).toBeNull();
});
