// The part of the service worker that rings. The build adds the part that opens the app offline.

async function show({ title, body, messageId, priority, badge }) {
  await self.registration.showNotification(title, {
    body,
    // A push that is delivered twice replaces itself and rings once.
    tag: messageId,
    icon: 'icon-192.png',
    badge: 'mark.png',
    silent: priority === 'low',
    requireInteraction: priority === 'urgent',
  });
  await self.navigator.setAppBadge?.(badge);
}

/** The console has the same origin, and its tabs are not ours. */
async function appWindows() {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return windows.filter(({ url }) => url.startsWith(self.registration.scope));
}

async function openMessage(messageId) {
  const [app] = await appWindows();
  if (!app) return self.clients.openWindow(`./?message=${encodeURIComponent(messageId)}`);
  app.postMessage({ tappedMessageId: messageId });
  return app.focus();
}

async function reportNewSubscription() {
  for (const app of await appWindows()) app.postMessage({ hasNewSubscription: true });
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));
self.addEventListener('pushsubscriptionchange', (event) => event.waitUntil(reportNewSubscription()));
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openMessage(event.notification.tag));
});
