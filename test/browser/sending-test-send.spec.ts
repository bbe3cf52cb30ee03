import { listDeliveries } from '@multipush/contract/deliveries';
import { getMessage } from '@multipush/contract/inbox';
import { createToken, listRefusals, revokeToken } from '@multipush/contract/tokens';
import { button, dialogButton, expect, expectAccessible, test } from './fixture.ts';
import { loseNextAnswer } from './lose-answer.ts';
import { chip, field, group, openFromSendTab, rowOf } from './sending-page.ts';

async function send(page) {
  await button(page, 'Send').click();
  return group(page, 'Message ID')
    .getByText(/^[0-9a-f-]{36}$/)
    .innerText();
}

test('Test Send sends every field, and shows the message ID', async ({ page, world, openApp }) => {
  const ops = await openApp();
  await ops.addInstance({ url: (await world.startReceiver()).url });
  await openFromSendTab(page, 'Test Send');
  await field(page, 'Title').fill('Disk full');
  await field(page, 'Body').fill('**db-1** is at 91%');
  await field(page, 'URL').fill(' https://example.com/hosts/db-1 ');
  await button(page, 'Add param').click();
  await field(page, 'Key 1').fill('host');
  await field(page, 'Value 1').fill('db-1');
  await button(page, 'Add param').click();
  await rowOf(page, 'More').click();
  await page.getByRole('radio', { name: 'High' }).click();
  await field(page, 'Folding key').fill('disk/db-1');
  await field(page, 'Tags').fill(' prod，数据库, PROD,');
  await chip(page, 'Fallback', 'Webhook').click();
  await button(page, 'Add step').click();
  await chip(page, 'Step 1', 'Webhook').click();
  await field(page, 'After (min)').fill('1,5');
  await expectAccessible(page);

  const id = await send(page);
  await expectAccessible(page);
  const message = await ops.call(getMessage, { params: { id } });
  expect(message).toMatchObject({ title: 'Disk full', content: '**db-1** is at 91%', priority: 'high' });
  expect(message.tags).toEqual(['prod', '数据库']);
  expect([message.url, message.params]).toEqual(['https://example.com/hosts/db-1', { host: 'db-1' }]);
  expect(await ops.call(listDeliveries, { params: { id } })).toMatchObject({
    fallback: { channels: ['webhook'] },
    escalation: { channels: ['webhook'], dueAt: new Date(world.now() + 90_000).toISOString() },
  });

  await dialogButton(page, 'Close').click();
  expect(await send(page)).not.toBe(id);
  expect((await ops.inbox()).items).toHaveLength(1);
});

test('a send whose answer was lost is not doubled by the next try', async ({ page, openApp }) => {
  const ops = await openApp();
  await openFromSendTab(page, 'Test Send');
  await field(page, 'Title').fill('Disk full');
  await loseNextAnswer(page, '/api/send');
  await button(page, 'Send').click();
  await expect(page.getByText('The server is taking too long')).toBeVisible();
  const id = await send(page);
  expect((await ops.inbox()).items).toMatchObject([{ id }]);
});

test("a blank Test Send shows its fault, and is not among the token's refused requests", async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const ops = await openApp();
  await openFromSendTab(page, 'Test Send');
  await rowOf(page, 'More').click();
  await button(page, 'Send').click();
  await expect(page.getByText('Enter a title or a body.')).toBeInViewport();
  expect((await ops.call(listRefusals, { params: { id: ops.tokenId } })).items).toEqual([]);
});

test('Test Send puts each fault beside its field, and asks before losing text', async ({ page, openApp }) => {
  const ops = await openApp();
  await openFromSendTab(page, 'Test Send');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a title or a body.');
  await expect(field(page, 'Title')).toBeFocused();

  await field(page, 'Title').fill('Disk full');
  await field(page, 'Instance code').fill('two words');
  await field(page, 'URL').fill('example.com');
  for (const number of [1, 2]) {
    await button(page, 'Add param').click();
    await field(page, `Key ${number}`).fill('host');
  }
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText([/^Must be 1 to 32/, /^Must be a whole link/, 'Already used above']);
  expect((await ops.inbox()).items).toEqual([]);

  await button(page, 'Back').click();
  await dialogButton(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Disk full');
});

test('choosing a token shows its defaults, which one send can turn off, and another takes over once it is revoked', async ({
  page,
  openApp,
}) => {
  const ops = await openApp();
  const defaultEscalate = { afterSeconds: 600, channels: ['email'] };
  const pager = await ops.call(createToken, {
    body: {
      name: 'Pager',
      defaultPriority: 'urgent',
      defaultFallback: ['email'],
      defaultEscalate,
      defaultMustAcknowledge: true,
    },
  });
  await openFromSendTab(page, 'Test Send');
  await field(page, 'Title').fill('Only a drill');
  await rowOf(page, 'Send token').click();
  await page.getByRole('radio', { name: 'Pager' }).click();
  await rowOf(page, 'More').click();
  await expect(page.getByRole('radio', { name: 'Urgent' })).toBeChecked();
  await chip(page, 'Fallback', 'Email').click();
  await button(page, 'Remove step 1').click();
  await page.getByRole('switch', { name: 'Must be acknowledged' }).uncheck();

  const story = await ops.call(listDeliveries, { params: { id: await send(page) } });
  expect(story).toMatchObject({ title: 'Only a drill', priority: 'urgent', fallback: null, alert: null });
  expect((await ops.inbox()).items).toMatchObject([{ source: 'Pager' }]);

  await dialogButton(page, 'Close').click();
  await ops.call(revokeToken, { params: { id: pager.id } });
  await expect(rowOf(page, 'Send token')).toBeHidden();
  const again = await ops.script.call(listDeliveries, { params: { id: await send(page) } });
  expect(again).toMatchObject({ title: 'Only a drill', priority: 'urgent' });
});
