import { readFile } from 'node:fs/promises';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { startClawBot } from '../fakes/clawbot.ts';
import { startQq } from '../fakes/qq.ts';
import { startTwilio } from '../fakes/twilio.ts';
import { startWeChat } from '../fakes/wechat.ts';
import { button, dialogButton, expect, expectAccessible, test } from './fixture.ts';
import { field, group, openChannel, openSend, shown } from './sending-page.ts';

test.use({ worldOptions: { fakes: { sms: startTwilio, wechat: startWeChat, qq: startQq, clawbot: startClawBot } } });

// Left to itself, the decoder would be fetched from a CDN.
const decoder = await readFile(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(decoder).buffer } });

const qrImage = (page) => page.getByRole('img', { name: /^QR code/ });
const codeIn = ({ sent }) => sent.at(-1).text.match(/\b\d{6}\b/)[0];
const expectState = (page, state) => expect(shown(page, new RegExp(`^${state}$`))).toBeVisible();

/** As on the same phone: from a screenshot of the whole screen. */
async function readQr(page) {
  await expect(qrImage(page)).toBeInViewport({ ratio: 1 });
  const [found] = await readBarcodes(await page.screenshot(), { formats: ['QRCode'], tryInvert: false });
  return found.text;
}

test('a failed SMS leads to binding the number, and Retry then delivers it', async ({ page, world, openApp }) => {
  const ops = await openApp();
  await ops.send({ title: 'Disk full', channels: ['sms'] });
  await openSend(page, 'Disk full');
  await button(page, 'Set up SMS').click();
  await field(page, 'Phone number').fill('12');
  await button(page, 'Send code').click();
  await expect(field(page, 'Phone number')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await field(page, 'Phone number').fill('+86 138 0013 8000');
  await button(page, 'Send code').click();
  await expect(page.getByRole('button', { name: /^Resend in/ })).toBeDisabled();
  await expectAccessible(page);
  await field(page, '6-digit code').fill(codeIn(world.sms));
  await button(page, 'Confirm').click();
  await expect(shown(page, '+8613800138000')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Retry SMS').click();
  await expect(group(page, 'SMS')).toContainText('Delivered');
  expect(world.sms.sent.at(-1)).toMatchObject({ to: '+8613800138000', text: expect.stringContaining('Disk full') });
});

test('email is bound by its code, not by a wrong one, and can be unbound', async ({ page, world, openApp }) => {
  const ops = await openApp();
  await openChannel(page, 'Email');
  await field(page, 'Email address').fill('pager@example.com');
  await button(page, 'Send code').click();
  // The code that was sent still works for someone who cancels and asks again too soon.
  await button(page, 'Cancel').click();
  await button(page, 'Send code').click();
  const code = codeIn(world.smtp);
  await field(page, '6-digit code').fill(code === '000000' ? '111111' : '000000');
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toHaveText(/^That code is wrong/);
  await field(page, '6-digit code').fill(code);
  await button(page, 'Confirm').click();
  await expectState(page, 'Ready');
  await expectAccessible(page);

  await button(page, 'Unbind').click();
  await dialogButton(page, 'Unbind').click();
  await expectState(page, 'Not set');
  const { deliveries } = await ops.send({ title: 'Disk full', channels: ['email'] });
  expect(deliveries).toMatchObject([{ error: 'channel not configured' }]);
});

test('WeChat is bound from a screenshot in dark mode, after its first QR code expires', async ({
  page,
  world,
  openApp,
}) => {
  const ops = await openApp({ theme: 'dark' });
  await openChannel(page, 'WeChat');
  const first = await readQr(page);
  await expectAccessible(page);
  await world.advance({ minutes: 11 });
  await button(page, 'Start over').click();

  const second = await readQr(page);
  expect(second).not.toBe(first);
  await world.wechat.scan(second);
  await expectState(page, 'Ready');
  await ops.send({ title: 'Disk full', channels: ['wechat'] });
  await expect.poll(() => world.wechat.sent).toHaveLength(1);
});

test('QQ is bound by sending its bot the code on screen', async ({ page, world, openApp }) => {
  await openApp();
  await openChannel(page, 'QQ bot');
  const code = await page.getByTestId('binding-code').innerText();
  expect(world.qq.pending()).toEqual([{ qr: await readQr(page), code }]);
  await expectAccessible(page);

  await world.qq.writeToBot(code);
  await expectState(page, 'Ready');
});

test('ClawBot warns first, then takes a scan, pairing digits and a first message', async ({ page, world, openApp }) => {
  await openApp();
  await openChannel(page, 'WeChat ClawBot');
  await expect(shown(page, 'A WeChat account holds one ClawBot')).toBeVisible();
  await expectAccessible(page);
  expect(world.clawbot.calls).toEqual([]);
  await button(page, 'Accept and continue').click();

  const digits = world.clawbot.scan(await readQr(page));
  await field(page, 'Pairing digits').fill('0000');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Those digits did not match')).toBeVisible();
  await field(page, 'Pairing digits').fill(digits);
  await button(page, 'Confirm').click();
  await expect(shown(page, 'send it any message')).toBeVisible();
  world.clawbot.writeToBot('hello');
  await expectState(page, 'Ready');

  world.clawbot.disconnect();
  await expectState(page, 'Check');
  await button(page, 'Bind again').click();
  await expect(page.getByRole('dialog')).toContainText('A WeChat account holds one ClawBot');
});
