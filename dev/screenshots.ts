import { chromium, type Page } from '@playwright/test';
import { signInToConsole, signInWithCode } from '@multipush/contract/sign-in';
import { builtPages } from '@multipush/server/http/pages';
import { chromiumArgs, chromiumPath } from '../test/browser/chromium.ts';
import { openAppAt, type Look } from '../test/browser/open-app.ts';
import { startWebPush } from '../test/fakes/web-push.ts';
import { createClient } from '../test/world/client.ts';
import { createScratchDatabase } from '../test/world/database.ts';
import { freePort } from '../test/world/ports.ts';
import { DEMO, seed, signInOf } from './seed/seed.ts';
import { createDevService } from './server.ts';
import { startStandIns } from './stand-ins.ts';

const SCALE = 2;

// Takes the README's pictures of the built pages, with the demo account's data.
const database = await createScratchDatabase();
const PORT = String(await freePort());
const url = `http://localhost:${PORT}`;
const standIns = await startStandIns(url, () => {});
const webPush = await startWebPush({ now: Date.now });
const environment = { ...webPush.settings, DATABASE_URL: database.url, PUBLIC_URL: url, PORT };
const service = await createDevService(environment, standIns, { pages: builtPages });
await service.start();
await seed(service, standIns);
// A page's own scale does not reach the frame of a message's body, which would be blurred.
const args = [...chromiumArgs, `--force-device-scale-factor=${SCALE}`];
const browser = await chromium.launch({ executablePath: chromiumPath, args });

async function shoot(page: Page, name: string) {
  await page.waitForTimeout(1500);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

async function openApp(look: Look) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 800 },
    deviceScaleFactor: SCALE,
    permissions: ['notifications'],
  });
  // Without a subscription, the Inbox would say that push is off.
  await page.addInitScript(
    `if (self.PushManager) PushManager.prototype.subscribe = async () => (${webPush.register()})`,
  );
  await openAppAt(
    page,
    url,
    look,
    await createClient(url).call(signInWithCode, { body: await signInOf(service, DEMO) }),
  );
  await page.getByTestId('message').first().waitFor();
  return page;
}

const light = await openApp({ theme: 'light', language: 'en' });
await shoot(light, 'inbox');

const dark = await openApp({ theme: 'dark', language: 'en' });
await dark.getByTestId('message').getByText('Disk almost full on db-1').click();
await shoot(dark, 'message');

const chinese = await openApp({ theme: 'light', language: 'zh' });
await chinese.getByRole('tab', { name: '发送' }).click();
await shoot(chinese, 'stats');

await light.getByRole('tab', { name: 'Send' }).click();
await light.getByRole('button', { name: /Certificate expires/ }).click();
await shoot(light, 'deliveries');

const desk = await browser.newPage({
  viewport: { width: 1280, height: 720 },
  deviceScaleFactor: SCALE,
  locale: 'en-US',
});
await desk.request.post(url + signInToConsole.path, { data: await signInOf(service, DEMO), headers: { origin: url } });
await desk.goto(`${url}/#/inbox`);
await desk.getByTestId('message').getByText('Disk almost full on db-1').click();
await shoot(desk, 'console');

await browser.close();
await webPush.close();
await standIns.close();
await service.stop();
await database.drop();
