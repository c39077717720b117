import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getApps } from '@react-native-firebase/app';
import {
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
} from '@react-native-firebase/messaging';
import type { PushPermission } from '@tripspan/client';
import escapeHtml from 'escape-html';
import notifications, {
  AuthorizationStatus,
  EventType,
  type Event,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { notificationId, readNotice } from './notice-data';
import { createSignal } from './signal';
import type { NotificationSystem } from './types';

const taps = createSignal<unknown>();

/** A build without `google-services.json` has no Firebase app, and any call to it would throw. */
const findMessaging = () => (getApps().length > 0 ? getMessaging() : null);

/** The server's pushes name this channel. Creating it again only renames it. */
const createChannel = () =>
  notifications.createChannel({ id: 'trips', name: i18n._(msg`Trips`), sound: 'default' });

function toPermission({ authorizationStatus }: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

const permission = () => notifications.getNotificationSettings().then(toPermission);

function reportTap({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) taps.emit(detail.notification?.data);
  return Promise.resolve();
}

async function initialTap(): Promise<unknown> {
  const messaging = findMessaging();
  const push = messaging && (await getInitialNotification(messaging));
  return push ? push.data : (await notifications.getInitialNotification())?.notification.data;
}

export const system: NotificationSystem = {
  listen() {
    notifications.onForegroundEvent((event) => void reportTap(event));
    notifications.onBackgroundEvent(reportTap);
    const messaging = findMessaging();
    if (!messaging) return;
    onNotificationOpenedApp(messaging, ({ data }) => taps.emit(data));
    // Android shows these pushes by itself, but the library waits for a handler.
    setBackgroundMessageHandler(messaging, () => Promise.resolve());
  },

  permission,
  requestPermission: () => notifications.requestPermission().then(toPermission),

  async show({ title, body, ...data }) {
    if ((await permission()) !== 'granted') return;
    await notifications.displayNotification({
      id: notificationId(data),
      // The library reads both as HTML, and they hold names that users chose.
      title: escapeHtml(title),
      body: escapeHtml(body),
      data,
      android: {
        channelId: await createChannel(),
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  },

  transport() {
    const messaging = findMessaging();
    if (!messaging) return null;
    return {
      name: 'fcm',
      register: () => createChannel().then(() => getToken(messaging)),
      onTokenChange: (listener) => onTokenRefresh(messaging, listener),
      onMessage: (handler) =>
        onMessage(messaging, ({ data, notification }) => {
          const notice = readNotice(data, notification);
          if (notice) handler(notice);
        }),
    };
  },

  initialTap,
  onTap: (listener) =>
    taps.on((data) => {
      listener(data);
      // The libraries keep a tap until it is asked for, and the next activity would open on it.
      initialTap().catch(() => {});
    }),
};
