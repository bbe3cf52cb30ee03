import { collectWebLogin, startWebLogin, webLoginQr } from '@multipush/contract/web-login';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { QRCode } from 'react-qr-code';
import { createClient } from '../world/client.ts';
import { launchCameraPhone } from './camera.ts';
import { button, dialogButton, expect, expectAccessible, openTab, test } from './fixture.ts';
import { loseNextAnswer } from './lose-answer.ts';

const FIREFOX_ON_LINUX = 'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';
const QUESTION = 'Sign in to web console on Firefox/Linux?';
const EXPIRED = 'QR expired, refresh on the web page';

async function pictureOf(page, value) {
  await page.setContent(renderToStaticMarkup(createElement(QRCode, { value })));
  return page.locator('svg').screenshot();
}

async function startLogin(world, page) {
  const desk = createClient(world.url, () => ({ origin: world.url, 'user-agent': FIREFOX_ON_LINUX }));
  const { id, secret } = await desk.call(startWebLogin);
  return {
    picture: await pictureOf(page, webLoginQr(id)),
    collect: () => desk.call(collectWebLogin, { params: { id }, body: { secret } }),
  };
}

async function scan(phone, openApp, picture) {
  await phone.pointAt(picture);
  const person = await openApp({ page: phone.page });
  await openTab(phone.page, 'Account');
  await button(phone.page, 'QR Scanner').click();
  return person;
}

test('a scan and Confirm sign the browser in despite a lost answer, and the same code then reads as expired', async ({
  world,
  page,
  openApp,
}) => {
  const login = await startLogin(world, page);
  await using phone = await launchCameraPhone();
  const person = await scan(phone, openApp, login.picture);
  await expect(phone.page.getByRole('heading', { name: QUESTION })).toBeVisible();
  expect(await login.collect()).toEqual({ status: 'scanned', user: null });
  await expectAccessible(phone.page);

  await loseNextAnswer(phone.page, '/confirm');
  await dialogButton(phone.page, 'Confirm').click();
  await expect.poll(login.collect).toMatchObject({ status: 'confirmed', user: { id: person.id } });
  await button(phone.page, 'Retry').click();
  await expect(phone.page.getByText('Signed in on Firefox/Linux')).toBeVisible();

  await button(phone.page, 'QR Scanner').click();
  await expect(phone.page.getByText(EXPIRED)).toBeVisible();
  await expectAccessible(phone.page);
});

test('Cancel ends the code, and turns the camera off', async ({ world, page, openApp }) => {
  const login = await startLogin(world, page);
  await using phone = await launchCameraPhone();
  await scan(phone, openApp, login.picture);
  await expect(phone.page.getByRole('heading', { name: QUESTION })).toBeVisible();
  const stream = await phone.page.locator('video').evaluateHandle((video: HTMLVideoElement) => video.srcObject);

  await dialogButton(phone.page, 'Cancel').click();
  await expect.poll(login.collect).toEqual({ status: 'expired', user: null });
  await expect.poll(() => stream.evaluate(({ active }: MediaStream) => active)).toBe(false);
});

test('a code that runs out while the question is open signs nobody in', async ({ world, page, openApp }) => {
  const login = await startLogin(world, page);
  await using phone = await launchCameraPhone();
  await scan(phone, openApp, login.picture);
  await expect(phone.page.getByRole('heading', { name: QUESTION })).toBeVisible();
  await world.advance({ seconds: 120 });
  await dialogButton(phone.page, 'Confirm').click();
  await expect(phone.page.getByText(EXPIRED)).toBeVisible();
  expect(await login.collect()).toEqual({ status: 'expired', user: null });
});

test('a refused camera is explained; once allowed, it tells a foreign code from ours', async ({ page, openApp }) => {
  await using phone = await launchCameraPhone({ allowsCamera: false });
  await scan(phone, openApp, await pictureOf(page, 'https://example.com/menu'));
  await expect(phone.page.getByText('Camera access is off')).toBeVisible();
  await expectAccessible(phone.page);

  await button(phone.page, 'Settings').click();
  await phone.page.context().grantPermissions(['camera']);
  await dialogButton(phone.page, 'Retry').click();
  await expect(phone.page.getByText("That isn't a Multipush sign-in code.")).toBeVisible();
});

test('the scanner is fetched only when it is opened, and says so where there is no camera', async ({
  page,
  openApp,
}) => {
  await page.addInitScript(() => (navigator.mediaDevices.enumerateDevices = async () => []));
  const fetched = [];
  page.on('request', (request) => /scanner|zxing/.test(request.url()) && fetched.push(request.url()));
  await openApp();
  await openTab(page, 'Account');
  await expect(button(page, 'QR Scanner')).toBeVisible();
  expect(fetched).toEqual([]);

  await button(page, 'QR Scanner').click();
  await expect(page.getByText("Can't use the camera")).toBeVisible();
  expect(fetched).not.toEqual([]);
});
