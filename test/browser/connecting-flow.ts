import type { Page } from '@playwright/test';
import { button, expect, expectAccessible } from './fixture.ts';
import { clipboard, field, group, rowOf, shown } from './sending-page.ts';

/** Starts on Token & Docs, in the app or the console. */
export async function connectUptimeKuma(page: Page, world, user) {
  const scripts: string[] = [];
  page.on('request', (request) => scripts.push(request.url()));
  await expect(shown(page, 'Refused requests')).toHaveCount(0);
  await rowOf(page, 'Connect a tool').click();
  await expect(rowOf(page, 'Grafana')).toBeVisible();
  expect(scripts).toContainEqual(expect.stringContaining('catalogue'));
  await expect(rowOf(page, 'Email')).toHaveCount(0);
  await page.getByRole('searchbox', { name: 'Search tools' }).fill('uptime-ｋuma');
  await expect(rowOf(page, 'Grafana')).toHaveCount(0);
  await rowOf(page, 'Uptime Kuma').click();

  await expect(shown(page, 'Waiting for its first message')).toBeVisible();
  await expect(shown(page, user.token)).toHaveCount(0);
  await button(page, 'Copy Post URL').click();
  await expect.poll(() => clipboard(page)).toBe(`${world.url}/hooks/uptime-kuma/${user.token}`);
  const post = async (body: string) =>
    fetch(await clipboard(page), { method: 'POST', headers: { 'content-type': 'application/json' }, body });
  await post('{"msg": ');
  await expect(shown(page, 'A request came, and was refused: The body is not valid JSON')).toBeVisible();
  await post('{"heartbeat": null, "monitor": null, "msg": "Testing"}');
  await expect(shown(page, /^Received: .*Testing/)).toBeVisible();
  await expectAccessible(page);
}

/** Starts on Channels, with a Gotify instance. `role` is that of a channel's row. */
export async function findWebhook(page: Page, role: 'button' | 'link') {
  const rows = page.getByRole(role, { name: /^(App push|Gotify|Webhook|Matrix)/ });
  const search = page.getByRole('searchbox', { name: 'Search channels' });
  await expect(rows).toHaveText([/Gotify/, /App push/, /Webhook/, /Matrix/]);
  await search.fill('pager');
  await expect(shown(page, 'No such channel')).toBeVisible();
  await search.fill('Web hook');
  await expect(rows).toHaveText([/Webhook/]);
  await rows.click();
}

/** Starts on the Webhook channel. `reopen` opens the saved instance. */
export async function writeOwnRequest(page: Page, world, reopen: () => Promise<void>) {
  const receiver = await world.startReceiver();
  const [headers, body] = [field(page, 'Headers (optional)'), field(page, 'Body (optional)')];
  await button(page, 'Add instance').click();
  await field(page, 'Name').fill('Home');
  await field(page, 'Webhook URL').fill(receiver.url);
  await expect(body).toHaveCount(0);
  await rowOf(page, 'Custom request').click();
  await headers.fill('Authorization: Bearer the-key');
  await body.fill('{"message": "{{titel}}"}');
  await expect(group(page, 'Preview')).toContainText('Has an unknown placeholder: {{titel}}');
  await body.fill('{"message": "{{title}}"}');
  await expect(group(page, 'Preview')).toContainText('{"message": "Test from Multipush"}');
  await expectAccessible(page);
  await button(page, 'Save').click();

  await reopen();
  await expect(headers).toHaveValue('Authorization: ••••••••');
  await button(page, 'Test').click();
  await expect(shown(page, 'The test message was delivered.')).toBeVisible();
  expect(receiver.calls).toMatchObject([
    { headers: { authorization: 'Bearer the-key' }, text: '{"message": "Test from Multipush"}' },
  ]);
}
