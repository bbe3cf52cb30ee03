import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { startWebPush } from '../fakes/web-push.ts';
import { createDeployment } from '../world/deployment.ts';
import { freePort } from '../world/ports.ts';
import { button, expectAccessible, field, heading, railLink, runCopiedCurl } from './console/fixture.ts';
import { connectPushService } from './push-service.ts';

const PASSWORD = 'correct horse battery';
const DESK = { viewport: { width: 1280, height: 800 }, permissions: ['clipboard-read', 'clipboard-write'] };

test.use({ serviceWorkers: 'allow' });

/** Reads a QR code as a phone's own camera does. */
async function addressIn(qrCode) {
  const wasmBinary = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  return (await readBarcodes(await qrCode.screenshot()))[0].text;
}

/** Answers the browser's prompt. A permission that came sooner could take away the button that asks for it. */
async function allowWhenAsked(page: Page) {
  await page.exposeFunction('allowNotifications', () => page.context().grantPermissions(['notifications']));
  await page.evaluate(`{
    const ask = Notification.requestPermission.bind(Notification);
    Notification.requestPermission = () => allowNotifications().then(() => ask());
    undefined;
  }`);
}

async function createAccount(page, link, address) {
  await page.goto(link);
  await field(page, 'Email or phone number').fill(address);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Agree and create account').click();
  await expect(heading(page, 'Get Started')).toBeVisible();
}

test('a fresh install rings a phone in five steps, and a second user needs no shell', async ({
  page: phone,
  browser,
}) => {
  await using cleanUp = new AsyncDisposableStack();
  const webPush = cleanUp.adopt(await startWebPush({ now: Date.now }), (fake) => fake.close());
  const pushService = await connectPushService(phone, webPush);
  const desk = await cleanUp.use(await browser.newContext(DESK)).newPage();
  const PORT = String(await freePort());
  const deployment = cleanUp.use(await createDeployment({ PUBLIC_URL: `http://127.0.0.1:${PORT}` }));

  const server = await deployment.start({ PORT });
  const [printedLink] = server.output().match(/http\S+\/#\/link\/\S+/);
  await createAccount(desk, printedLink, 'ops@example.com');

  const pairingLink = await addressIn(desk.getByRole('img', { name: 'Pairing QR code' }));
  await phone.goto(pairingLink);
  await expect(button(phone, 'Agree')).toBeVisible();
  expect(await deployment.database.query('select status from pairings')).toEqual([{ status: 'waiting' }]);
  await button(phone, 'Agree').click();
  await expect(desk.getByText(await phone.getByText(/^\d\d$/).innerText(), { exact: true })).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Confirm').click();

  await allowWhenAsked(phone);
  await button(phone, 'Turn on').click();
  await expect.poll(() => webPush.sent).toHaveLength(1);
  await pushService.deliver();
  await expect(desk.getByText('It rang')).toBeVisible();

  await runCopiedCurl(desk, 'Copy with token');
  await expect.poll(() => webPush.sent).toHaveLength(2);
  await expect(phone.getByText(webPush.sent[1].message.title).first()).toBeVisible();

  await railLink(desk, 'Server').click();
  await button(desk, 'Invite someone').click();
  const inviteLink = await desk.getByRole('dialog').getByText('/#/link/').innerText();
  const colleague = cleanUp.use(await browser.newPage());
  await createAccount(colleague, inviteLink, 'mei@example.com');

  for (const usedLink of [printedLink, inviteLink]) {
    await colleague.goto('about:blank');
    await colleague.goto(usedLink);
    await expect(colleague.getByText('This link has been used or has expired')).toBeVisible();
  }
  await colleague.goto(pairingLink);
  await button(colleague, 'Agree').click();
  await expect(colleague.getByText('That code is wrong, used, declined or expired.')).toBeVisible();
  await button(colleague, 'Cancel').click();
  await field(colleague, 'Email or phone number').fill('mei@example.com');
  await field(colleague, 'Password').fill(PASSWORD);
  await button(colleague, 'Sign in').click();
  await expect(colleague.getByText('No messages yet')).toBeVisible();
});
