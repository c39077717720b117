/* global self */
// Part of the service worker: a tap on a notification opens its trip, in an open tab if there is one.
async function openTrip(data) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(`/trips/${data.groupId}`);
  tab.postMessage(data);
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openTrip(event.notification.data));
});
