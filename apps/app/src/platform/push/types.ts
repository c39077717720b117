import type { PushChannel, Unsubscribe } from '@tripspan/client';

/** The part of a channel that talks to Apple's or Google's push service. */
export type Transport = Pick<PushChannel, 'name' | 'register' | 'onTokenChange' | 'onMessage'>;

/** A phone's notifications: `system.ts` on iOS, `system.android.ts` on Android. */
export interface NotificationSystem extends Pick<
  PushChannel,
  'permission' | 'requestPermission' | 'show'
> {
  /** Runs as the code loads, which may be with no screen. */
  listen(): void;
  /** Null when this build has no push service. */
  transport(): (Transport & { name: 'apns' | 'fcm' }) | null;
  /** The data of the notification whose tap started the app. */
  initialTap(): Promise<unknown>;
  onTap(listener: (data: unknown) => void): Unsubscribe;
}
