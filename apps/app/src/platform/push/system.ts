import PushNotificationIOS from '@react-native-community/push-notification-ios';
import type { PushPermission } from '@tripspan/client';
import type { Notice } from '@tripspan/core';
import { notificationId, readNotice } from './notice-data';
import { createSignal } from './signal';
import type { NotificationSystem } from './types';

const tokens = createSignal<string>();
const tokenChanges = createSignal<string>();
const failures = createSignal<{ message: string }>();
const notices = createSignal<Notice>();
const taps = createSignal<unknown>();

/** The first two `UNAuthorizationStatus` values; all later ones allow notifications. */
const NOT_GRANTED: PushPermission[] = ['undecided', 'denied'];

const permission = () =>
  new Promise<PushPermission>((resolve) => {
    PushNotificationIOS.checkPermissions(({ authorizationStatus = 0 }) =>
      resolve(NOT_GRANTED[authorizationStatus] ?? 'granted'),
    );
  });

/** This prompts only once. Every call also registers with APNs, which answers by an event. */
const ask = () => PushNotificationIOS.requestPermissions({ alert: true, sound: true });

function register(): Promise<string> {
  let stops: (() => void)[];
  return new Promise<string>((resolve, reject) => {
    stops = [tokens.on(resolve), failures.on(({ message }) => reject(new Error(message)))];
    ask().catch(reject);
  }).finally(() => stops.forEach((stop) => stop()));
}

let knownToken: string | undefined;

/** iOS answers each registration with the token, and the client answers a change by registering. */
function onToken(token: string): void {
  tokens.emit(token);
  if (token === knownToken) return;
  knownToken = token;
  tokenChanges.emit(token);
}

export const system: NotificationSystem = {
  listen() {
    PushNotificationIOS.addEventListener('register', onToken);
    PushNotificationIOS.addEventListener('registrationError', failures.emit);
    // The library's name for a tap on any notification, local or not.
    PushNotificationIOS.addEventListener('localNotification', (tap) => taps.emit(tap.getData()));
    PushNotificationIOS.addEventListener('notification', (push) => {
      const notice = readNotice(push.getData(), push.getAlert() as Partial<Notice>);
      if (notice) notices.emit(notice);
    });
  },

  permission,
  requestPermission: () => ask().then(permission),

  async show({ title, body, ...userInfo }) {
    if ((await permission()) !== 'granted') return;
    const id = notificationId(userInfo);
    PushNotificationIOS.addNotificationRequest({ id, title, body, userInfo });
  },

  transport: () => ({
    name: 'apns',
    register,
    onTokenChange: tokenChanges.on,
    onMessage: notices.on,
  }),

  initialTap: async () => (await PushNotificationIOS.getInitialNotification())?.getData(),
  onTap: taps.on,
};
