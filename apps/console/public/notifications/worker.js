// The console's service worker, which only notifies.
importScripts('../app/show-push.js');

const consoleUrl = new URL('..', self.location).href;

self.openMessage = async (messageId) => {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = windows.find(({ url }) => url.replace(/[?#].*/, '') === consoleUrl);
  if (!tab) return self.clients.openWindow(`${consoleUrl}#/inbox/${messageId.startsWith('test-') ? '' : messageId}`);
  tab.postMessage({ tappedMessageId: messageId });
  return tab.focus();
};
