import { setQuietHours } from '@multipush/contract/alerting';
import { createHeartbeat, deleteHeartbeat, listHeartbeats, updateHeartbeat } from '@multipush/contract/heartbeats';
import { listInstances, updateInstance } from '@multipush/contract/instances';
import { createToken, listTokens, revokeToken, updateToken } from '@multipush/contract/tokens';
import { at, someone } from '../../topics/scene.ts';
import { loseNextAnswer } from '../lose-answer.ts';
import { button, dialogButton, expect, field, test } from './fixture.ts';

const schedule = { periodSeconds: 3600 };

test('an editor saves only what was changed in it', async ({ page, world, openConsole }) => {
  const ops = await someone(world);
  const topic = await ops.create();
  const instance = await ops.addInstance({ url: 'https://example.com/old' });
  const heartbeat = await ops.call(createHeartbeat, { body: { name: 'Backup', schedule, graceSeconds: 60 } });
  await openConsole('/tokens', { as: ops });

  async function renameDuring(path, opener, editElsewhere) {
    await page.goto(`${world.url}/#${path}`);
    await button(page, opener).click();
    await field(page, 'Name').fill('Renamed');
    await editElsewhere();
    await field(page, 'Name').press('Enter');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  const defaultEscalate = { channels: ['email'], afterSeconds: 120 };
  for (const [path, opener, id, update, list, body] of [
    ['/tokens', 'Edit token', ops.tokenId, updateToken, listTokens, { defaultEscalate }],
    ['/channels/webhook', 'Edit ops', instance.id, updateInstance, listInstances, { url: 'https://example.com/new' }],
    ['/heartbeats', 'Edit heartbeat', heartbeat.id, updateHeartbeat, listHeartbeats, { graceSeconds: 900 }],
  ]) {
    await renameDuring(path, opener, () => ops.call(update, { params: { id }, body }));
    expect((await ops.call(list)).items).toMatchObject([{ name: 'Renamed', ...body }]);
  }

  let madePrivate;
  await renameDuring(`/topics/${topic.id}`, 'Edit topic', async () => {
    madePrivate = await ops.change(topic, { visibility: 'private' });
    await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();
  });
  expect(await ops.view(topic)).toEqual({ ...madePrivate, name: 'Renamed' });
});

test('saving again after a lost reply makes one, whose address shows no other once it is gone', async ({
  page,
  world,
  openConsole,
}) => {
  const ops = await openConsole('/tokens');
  await ops.call(createHeartbeat, { body: { name: 'Backup', schedule, graceSeconds: 60 } });
  for (const [path, opener, list, remove, goneText] of [
    ['/tokens', 'New token', listTokens, revokeToken, 'This token has been revoked'],
    ['/heartbeats', 'New heartbeat', listHeartbeats, deleteHeartbeat, /heartbeat.*deleted/],
  ] as const) {
    await page.goto(`${world.url}/#${path}`);
    await button(page, opener).click();
    await field(page, 'Name').fill('Deplyo');
    await loseNextAnswer(page, `/api${path}`);
    await dialogButton(page, 'Save').click();
    await expect(page.getByText('The server is taking too long')).toBeVisible();
    await field(page, 'Name').fill('Deploy');
    await dialogButton(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    const [, ...made] = (await ops.call(list)).items;
    expect(made).toMatchObject([{ name: 'Deploy' }]);

    await ops.call(remove, at(made[0]));
    await expect(page.getByText(goneText)).toBeVisible();
    await expect(page.getByRole('button', { name: /Revoke|Delete/ })).toBeHidden();
  }
});

test("Test Send keeps ticked channels for another token, and shows the API's warnings", async ({
  page,
  world,
  openConsole,
}) => {
  const ops = await world.signIn();
  await ops.call(createToken, { body: { name: 'CI', defaultChannels: ['email'] } });
  for (let number = 1; number <= 14; number++)
    await ops.addInstance({ code: `n${number}`, url: 'https://example.com' });
  await openConsole('/send', { as: ops });
  const channels = page.getByRole('group', { name: 'Channels' });
  await field(page, 'Title').fill('Hello');
  await field(page, 'Instance code').fill('db');
  await button(page, 'Send').click();
  await expect(page.getByText('Ignored "instanceCode"')).toBeVisible();

  await channels.getByText('Webhook · n14').click();
  await page.getByRole('combobox').selectOption({ label: 'CI' });
  await expect(channels.getByRole('checkbox', { name: 'Webhook · n14' })).toBeChecked();
});

test('quiet hours and a binding under way outlast a reload', async ({ page, world, openConsole }) => {
  const ops = await world.signIn();
  await ops.call(setQuietHours, { body: { start: '23:30', end: '06:15' } });
  await openConsole('/alerts', { as: ops });
  const toggle = page.getByRole('switch', { name: 'Quiet hours' });
  await Promise.all([page.waitForResponse('**/quiet-hours'), toggle.press('Space')]);
  await page.reload();
  await expect(toggle).not.toBeChecked();
  await toggle.press('Space');
  await expect(page.getByText(/23:30.*06:15/)).toBeVisible();

  await page.goto(`${world.url}/#/channels/email`);
  await page.getByRole('textbox', { name: 'Email' }).fill('oncall@example.com');
  await button(page, 'Send code').click();
  await expect(button(page, 'Confirm')).toBeVisible();
  await page.reload();
  await expect(page.getByText('oncall@example.com')).toBeVisible();
  await expect(button(page, 'Confirm')).toBeVisible();
});
