import type { PushChannel, PushPermission, Unsubscribe } from '@tripspan/client';
import { notificationId, pathOfNotice } from './notice-data';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'undecided' } as const;

const supported = () => 'Notification' in window && isSecureContext;
const permission = (): PushPermission =>
  supported() ? PERMISSIONS[Notification.permission] : 'unsupported';

const worker = 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;
const taps = new EventTarget();

/** Taps come from this page's own notifications, or from `notification-click.js` in the worker. */
export function onNotificationTap(listener: (path: string) => void): Unsubscribe {
  const listening = new AbortController();
  const handle = (event: Event) => {
    const path = pathOfNotice((event as MessageEvent).data);
    if (path) listener(path);
  };
  for (const source of [taps, worker]) {
    source?.addEventListener('message', handle, { signal: listening.signal });
  }
  return () => listening.abort();
}

export const localChannel: PushChannel = {
  name: 'local',
  permission: () => Promise.resolve(permission()),
  async requestPermission() {
    if (supported()) await Notification.requestPermission();
    return permission();
  },
  register: () => Promise.resolve('browser'),
  onTokenChange: () => () => {},
  onMessage: () => () => {},
  async show({ type, groupId, title, body }) {
    if (permission() !== 'granted') return;
    const data = { type, groupId };
    // Every open tab hears the notice. One tag makes them one notification.
    const options = { body, data, tag: notificationId(data), icon: '/icon-192.png' };
    const registration = await worker?.getRegistration();
    // Phones' browsers show only a worker's notifications; the development server has no worker.
    if (registration?.active) return registration.showNotification(title, options);
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      taps.dispatchEvent(new MessageEvent('message', { data }));
    };
  },
};
