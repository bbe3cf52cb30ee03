import { expect, type Page } from '@playwright/test';

/**
 * Makes the fake the push service of this page's browser: it issues subscriptions for the key that the page names,
 * and what it decrypts is handed to the real service worker. Call it before the page opens.
 * `folder` is where the worker lives: the console's is in `notifications`.
 */
export async function connectPushService(page: Page, webPush: any, folder = 'app') {
  const context = page.context();
  const subscriptions = new Map<string, string>();
  await page.exposeFunction('subscribeAtFake', (key: string) => {
    if (!subscriptions.has(key)) subscriptions.set(key, webPush.register(key));
    return JSON.parse(subscriptions.get(key)!);
  });
  await page.addInitScript(
    'if (self.PushManager) PushManager.prototype.subscribe = (options) => subscribeAtFake(options.applicationServerKey)',
  );

  const devTools = await context.newCDPSession(page);
  let registration: { registrationId: string; scopeURL: string } | undefined;
  devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
    registration ??= registrations.find(({ scopeURL }) => scopeURL.endsWith(`/${folder}/`));
  });
  await devTools.send('ServiceWorker.enable');
  const inWorker = (script: string): Promise<any> =>
    context
      .serviceWorkers()
      .find((worker) => worker.url().includes(`/${folder}/`))!
      .evaluate(script);

  return {
    inWorker,
    /** The browser issues a new subscription when next asked, and tells nobody. */
    replaceSubscription: () => subscriptions.clear(),

    /** Hands the worker a decrypted push, by default the latest, and waits until it has been shown. */
    async deliver(message = webPush.sent.at(-1).message) {
      // A repeated push changes nothing that can be seen, so the worker notes that it has put one up.
      await inWorker(`{
        const show = ServiceWorkerRegistration.prototype.showNotification.bind(registration);
        registration.showNotification = (...details) => show(...details).then(() => (self.hasShown = true));
        self.hasShown = false;
      }`);
      const { registrationId, scopeURL } = registration!;
      const push = { origin: new URL(scopeURL).origin, registrationId, data: JSON.stringify(message) };
      await devTools.send('ServiceWorker.deliverPushMessage', push);
      await expect.poll(() => inWorker('hasShown')).toBe(true);
    },
    shown: () =>
      inWorker('registration.getNotifications().then((all) => all.map(({ title, body }) => ({ title, body })))'),
    /** With an `action`, it presses that button. */
    tap: (action = '') =>
      inWorker(
        `registration.getNotifications().then(([notification]) => dispatchEvent(new NotificationEvent('notificationclick', { notification, action: '${action}' })))`,
      ),
  };
}
