// What the service workers of app and console share. Each lives one folder below the server, and supplies `openMessage`.

async function show({ title, body, messageId, priority, badge, reportKey }) {
  await self.registration.showNotification(title, {
    body,
    // A push that is delivered twice replaces itself and rings once.
    tag: messageId,
    icon: '../app/icon-192.png',
    badge: '../app/mark.png',
    silent: priority === 'low',
    requireInteraction: priority === 'urgent',
  });
  // A phone can be rung by a server that it cannot reach, such as one behind a VPN.
  await Promise.allSettled([
    self.navigator.setAppBadge?.(badge),
    fetch('../api/web-push/shown', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ messageId, reportKey }),
      signal: AbortSignal.timeout(10_000),
    }),
  ]);
}

async function reportNewSubscription() {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  for (const page of windows) page.postMessage({ hasNewSubscription: true });
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));
self.addEventListener('pushsubscriptionchange', (event) => event.waitUntil(reportNewSubscription()));
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.openMessage(event.notification.tag));
});
