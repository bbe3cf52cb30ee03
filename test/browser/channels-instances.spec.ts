import { listInstances } from '@multipush/contract/instances';
import { Webhook } from 'standardwebhooks';
import { startTelegram } from '../fakes/telegram.ts';
import { startWebhook } from '../fakes/webhook.ts';
import { addHeartbeat } from './alerting-page.ts';
import { button, dialogButton, expect, expectAccessible, test } from './fixture.ts';
import { clipboard, field, openChannel, openFromSendTab, rowOf, shown } from './sending-page.ts';

const SECRET = 'Signing secret (optional)';
const PASSED = 'The test message was delivered.';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('Channels shows each state, and follows a change made elsewhere', async ({ page, world, openApp }) => {
  const ops = await openApp();
  await openFromSendTab(page, 'Channels');
  await expect(rowOf(page, 'Webhook')).toHaveText('WebhookNot set');
  await expect(shown(page, 'Not on this server')).toBeVisible();
  await expect(rowOf(page, 'SMS')).toHaveCount(0);

  await ops.addInstance({ url: (await world.startReceiver()).url });
  await expect(rowOf(page, 'Webhook')).toHaveText('Webhook1 instanceReady');
  await expectAccessible(page);
});

test('a webhook is tested and saved with a generated secret', async ({ page, world, openApp }) => {
  await openApp();
  const receiver = await world.startReceiver();
  await openChannel(page, 'Webhook');
  await button(page, 'Add instance').click();
  await field(page, 'Webhook URL').fill('example.com/hook');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(['Must not be empty', /^Must be 1 to 32/, /^Must start with http/]);

  await field(page, 'Name').fill('Ops Room');
  await expect(field(page, 'Code')).toHaveValue('ops-room');
  await field(page, 'Webhook URL').fill(receiver.url);
  await button(page, 'Generate secret').click();
  await button(page, 'Copy secret').click();
  receiver.answerOnce({ status: 503 });
  await button(page, 'Test').click();
  await expect(shown(page, /^The test failed: .*503/)).toBeVisible();
  await button(page, 'Test').click();
  await expect(shown(page, PASSED)).toBeVisible();
  await expectAccessible(page);
  const { text, headers } = receiver.calls[1];
  expect(new Webhook(await clipboard(page)).verify(text, headers as any)).toMatchObject({ type: 'message.created' });

  await button(page, 'Save').click();
  await expect(rowOf(page, 'Ops Room')).toHaveText('Ops Roomops-roomDefault');
  await expectAccessible(page);
});

test('a code is unique, the default can move, and deleting it hands it back', async ({ page, world, openApp }) => {
  const ops = await openApp();
  const { url } = await world.startReceiver();
  await ops.addInstance({ url });
  await openChannel(page, 'Webhook');
  await button(page, 'Add instance').click();
  await field(page, 'Code').fill('OPS');
  await field(page, 'Name').fill('Database');
  await field(page, 'Webhook URL').fill(url);
  await page.getByRole('switch', { name: 'Default' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/^Another instance of this type has that code/);

  await field(page, 'Code').fill('db');
  await button(page, 'Save').click();
  await expect(rowOf(page, '(ops|Database)')).toHaveText(['opsops', 'DatabasedbDefault']);

  await rowOf(page, 'Database').click();
  await addHeartbeat(ops, { channels: ['webhook:db'] });
  await addHeartbeat(ops, { name: 'Report', fallback: ['webhook'] });
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText(
    /still used by the heartbeat “Backup”\..*“ops” becomes the default.*there instead: the heartbeat “Report”/s,
  );
  await dialogButton(page, 'Delete').click();
  await expect(rowOf(page, '(ops|Database)')).toHaveText(['opsopsDefault']);
});

test('an edit keeps the hidden secret, unless it is removed', async ({ page, world, openApp }) => {
  const ops = await openApp();
  const saved = async () => (await ops.call(listInstances)).items;
  await ops.addInstance((await world.startFake(startWebhook)).instance);
  await openChannel(page, 'Webhook');
  await rowOf(page, 'ops').click();
  await expect(field(page, SECRET)).toHaveValue('');
  await button(page, 'Test').click();
  await expect(shown(page, PASSED)).toBeVisible();
  await field(page, 'Name').fill('Renamed');
  await expect(shown(page, PASSED)).toBeHidden();
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject([{ name: 'Renamed', code: 'ops', hasSecret: true }]);

  await rowOf(page, 'Renamed').click();
  await button(page, 'Remove secret').click();
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject([{ hasSecret: false }]);
});

test("a type's own fields are drawn, with the server's refusal beside the one at fault", async ({
  page,
  world,
  openApp,
}) => {
  const ops = await openApp();
  const { instance, sent } = await world.startFake(startTelegram);
  await openChannel(page, 'Telegram');
  await button(page, 'Add instance').click();
  await field(page, 'API address').fill(instance.url);
  await field(page, 'Name').fill('Night shift');
  await field(page, 'Bot token').fill(instance.secret);
  await field(page, 'Chat ID').fill('our group');
  await button(page, 'Save').click();
  await expect(field(page, 'Chat ID')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByRole('alert')).toHaveText(/must be a number/i);

  await field(page, 'Chat ID').fill(instance.options.chatId);
  await button(page, 'Save').click();
  await expect(rowOf(page, 'Night shift')).toBeVisible();
  await ops.send({ title: 'Disk full', channels: ['telegram:night-shift'] });
  await expect.poll(() => sent).toMatchObject([{ text: expect.stringContaining('Disk full') }]);
});
