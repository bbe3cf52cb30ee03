// The part of the app's service worker that rings. The build adds the part that opens the app offline.
importScripts('show-push.js');

/** An iPhone may open the app without the address or the message below, so the app also looks here. */
async function storeTap(messageId) {
  const taps = await caches.open('multipush-taps');
  await taps.put('tapped', new Response(JSON.stringify({ messageId, at: Date.now() })));
}

self.openMessage = async (messageId) => {
  await storeTap(messageId).catch(() => undefined);
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  // The console has the same origin, and its tabs are not ours.
  const app = windows.find(({ url }) => url.startsWith(self.registration.scope));
  if (!app) return self.clients.openWindow(`./?message=${encodeURIComponent(messageId)}`);
  app.postMessage({ tappedMessageId: messageId });
  return app.focus();
};
