import { webPushReceiver } from '@multipush/client/push/web-push';
import { serverUrl } from '../../state/session.ts';

// In a folder of its own, the worker controls no page. At the root it would claim the app's too, and share its pushes.
const folder = `${serverUrl}/notifications/`;

export const receiver = webPushReceiver({
  installed: async () => navigator.serviceWorker?.getRegistration(folder),
  async active() {
    const registration = await navigator.serviceWorker.register(`${folder}worker.js`);
    const starting = registration.installing ?? registration.waiting;
    while (!registration.active) {
      await new Promise((resolve) => starting?.addEventListener('statechange', resolve, { once: true }));
    }
    return registration;
  },
});
