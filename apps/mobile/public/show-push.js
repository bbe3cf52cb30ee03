// What the service workers of app and console share. Each lives one folder below the server, and supplies `openMessage`.

const post = (action, { messageId, reportKey }) =>
  fetch(`../api/web-push/${action}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ messageId, reportKey }),
    signal: AbortSignal.timeout(10_000),
  });

function notify(push) {
  const { title, body, messageId, alertId, priority, acknowledge } = push;
  return self.registration.showNotification(title, {
    body,
    image: push.picture,
    data: push,
    // A message that is pushed twice replaces itself and rings once. Each push of an alert replaces the last, and rings.
    tag: alertId ?? messageId,
    renotify: Boolean(alertId),
    actions: acknowledge ? [{ action: 'acknowledge', title: acknowledge.label }] : [],
    icon: '../app/icon-192.png',
    badge: '../app/mark.png',
    silent: priority === 'low',
    requireInteraction: priority === 'urgent' || Boolean(acknowledge),
  });
}

async function show(push) {
  await notify(push);
  // A phone can be rung by a server that it cannot reach, such as one behind a VPN.
  await Promise.allSettled([self.navigator.setAppBadge?.(push.badge), post('shown', push)]);
}

async function sendAcknowledgement(push) {
  const reply = await post('acknowledge', push).catch(() => undefined);
  if (!reply?.ok) await notify({ ...push, body: push.acknowledge.failed });
}

async function reportNewSubscription() {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  for (const page of windows) page.postMessage({ hasNewSubscription: true });
}

self.addEventListener('push', (event) => event.waitUntil(show(event.data.json())));
self.addEventListener('pushsubscriptionchange', (event) => event.waitUntil(reportNewSubscription()));
self.addEventListener('notificationclick', (event) => {
  // One that version 0.3 showed has only its tag.
  const push = event.notification.data ?? { messageId: event.notification.tag };
  event.notification.close();
  event.waitUntil(event.action === 'acknowledge' ? sendAcknowledgement(push) : self.openMessage(push.messageId));
});
