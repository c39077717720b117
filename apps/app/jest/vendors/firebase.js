/** `configured` is whether the build had a google-services.json. */
export const state = { configured: false, launchedBy: null, listeners: {} };

const listenFor = (event) => (_messaging, listener) => {
  state.listeners[event] = listener;
  return () => delete state.listeners[event];
};

export const getApps = () => (state.configured ? [{ name: '[DEFAULT]' }] : []);
export function getMessaging() {
  if (!state.configured) throw new Error("No Firebase App '[DEFAULT]' has been created");
  return {};
}
export const getToken = async () => 'fcm-token';
export async function getInitialNotification() {
  const { launchedBy } = state;
  state.launchedBy = null;
  return launchedBy;
}
/** The library reports a tap while the app runs, and also keeps it as the initial notification. */
export function tap(push) {
  state.launchedBy = push;
  state.listeners.opened(push);
}
export const onMessage = listenFor('message');
export const onTokenRefresh = listenFor('token');
export const onNotificationOpenedApp = listenFor('opened');
export const setBackgroundMessageHandler = listenFor('background');
