import { DeviceEventEmitter, NativeModules } from 'react-native';
import { links } from '../../src/platform/links';
import { pushChannelFor } from '../../src/platform/push/channel';
import { system } from '../../src/platform/push/system';

const native = NativeModules.RNCPushNotificationIOS;
const emit = (event, body) => DeviceEventEmitter.emit(event, body);

const data = { type: 'confirmed', groupId: 'g_81' };
const text = { title: 'Ski week', body: 'The dates are set' };
const push = { ...data, aps: { alert: text }, remote: true };
const channel = pushChannelFor({ push: { apns: true, fcm: false } });

beforeAll(system.listen);
beforeEach(() => Object.assign(native.state, { status: 0, answer: 2, launchedBy: null }));

test('APNs is used only when the server has it', () => {
  expect(channel.name).toBe('apns');
  expect(pushChannelFor({ push: { apns: false, fcm: true } }).name).toBe('local');
});

test.each([
  [1, 'denied'],
  [2, 'granted'],
  [3, 'granted'],
])('looking does not prompt, and the answer %i is "%s"', async (answer, permission) => {
  native.state.answer = answer;

  expect(await channel.permission()).toBe('undecided');
  expect(native.requestPermissions).not.toHaveBeenCalled();
  expect(await channel.requestPermission()).toBe(permission);
});

test('registering waits for APNs, whose later tokens are passed on too', async () => {
  const registered = channel.register();
  emit('remoteNotificationsRegistered', { deviceToken: 'first' });
  expect(await registered).toBe('first');

  const listener = jest.fn();
  channel.onTokenChange(listener);
  emit('remoteNotificationsRegistered', { deviceToken: 'second' });
  expect(listener.mock.calls).toEqual([['second']]);
});

test('the same token again is no change, or the client would register without end', async () => {
  emit('remoteNotificationsRegistered', { deviceToken: 'known' });
  const listener = jest.fn();
  channel.onTokenChange(listener);

  const registered = channel.register();
  emit('remoteNotificationsRegistered', { deviceToken: 'known' });

  expect(await registered).toBe('known');
  expect(listener).not.toHaveBeenCalled();
});

test('registering fails with the system’s reason', async () => {
  const registered = channel.register();
  emit('remoteNotificationRegistrationError', { message: 'no valid aps-environment' });

  await expect(registered).rejects.toThrow('no valid aps-environment');
});

test('a push that arrives in front becomes a notice, and one that is not ours does not', () => {
  const handler = jest.fn();
  channel.onMessage(handler);

  emit('remoteNotificationReceived', { aps: { alert: 'Hello' }, remote: true });
  emit('remoteNotificationReceived', push);

  expect(handler.mock.calls).toEqual([[{ ...data, ...text }]]);
});

test('a local notice shows only with permission', async () => {
  await channel.show({ ...data, ...text });
  native.state.status = 2;
  await channel.show({ ...data, ...text });

  expect(native.addNotificationRequest.mock.calls).toMatchObject([[{ ...text, userInfo: data }]]);
});

test('a tap opens the trip, from a cold start too', async () => {
  const listener = jest.fn();
  links.onPath(listener);
  emit('localNotificationReceived', { userInfo: push });
  native.state.launchedBy = push;

  expect(listener.mock.calls).toEqual([['/trips/g_81']]);
  expect(await links.initialPath()).toBe('/trips/g_81');
});
