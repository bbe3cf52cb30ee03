import { sendMessage } from '@multipush/contract/send';
import { listTokens } from '@multipush/contract/tokens';
import { button, dialogButton, expect, expectAccessible, test } from './fixture.ts';
import { chip, clipboard, field, group, openFromSendTab, rowOf, shown } from './sending-page.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the token stays masked on screen, and is whole in what is copied', async ({ page, world, openApp }) => {
  const { token } = await openApp();
  await button(page, 'Token & Docs').click();
  await button(page, 'Copy').click();
  await expect.poll(() => clipboard(page)).toBe(token);
  await expect(shown(page, `${world.url}/api/openapi.json`)).toBeVisible();
  await expectAccessible(page);

  const [script, assistant] = await button(page, 'Copy with token').all();
  await script.click();
  await expect.poll(() => clipboard(page)).toMatch(new RegExp(`^curl ${world.url}/api/send.*Bearer ${token}`, 's'));
  await assistant.click();
  await expect.poll(() => clipboard(page)).toContain(`${world.url}/mcp`);
  await page.getByRole('radio', { name: 'Skill' }).click();
  await assistant.click();
  await expect.poll(() => clipboard(page)).toContain(`export MULTIPUSH_TOKEN=${token}`);
  expect(await page.content()).not.toContain(token);

  await button(page, 'Show token').click();
  await expect(shown(page, token)).toBeVisible();
});

test('Regenerate asks first, and then only the new token works', async ({ page, world, openApp }) => {
  const ops = await openApp();
  await openFromSendTab(page, 'Token & Docs');
  await button(page, 'Regenerate').click();
  await dialogButton(page, 'Cancel').click();
  await ops.send({ title: 'Still works' });

  await button(page, 'Regenerate').click();
  await dialogButton(page, 'Regenerate').click();
  await expect(shown(page, 'Token regenerated')).toBeVisible();
  await expect(ops.send({ title: 'Too late' })).rejects.toThrow('invalid_token');

  await button(page, 'Copy').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  const renewed = await clipboard(page);
  await world.withToken(renewed).call(sendMessage, { body: { title: 'Works again' } });
  await expect(shown(page, new RegExp(`^•+${renewed.slice(-4)}$`))).toBeVisible();
});

test('a named token is made with its defaults, edited and revoked', async ({ page, openApp }) => {
  const ops = await openApp();
  const added = async () => (await ops.call(listTokens)).items.filter(({ id }) => id !== ops.tokenId);
  await openFromSendTab(page, 'Token & Docs');
  await button(page, 'New token').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Must not be empty');

  await field(page, 'Name').fill('Alertmanager');
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await button(page, 'Ring me every minute, and text me after five').click();
  await button(page, 'Add step').click();
  await button(page, 'Remove step 2').click();
  await button(page, 'Save').click();
  await expect(group(page, 'Step 2').getByRole('alert')).toHaveText('Must not be empty');
  for (const [list, channel] of Object.entries({ Channels: 'Slack', Fallback: 'Email', 'Step 2': 'Telegram' })) {
    await group(page, list).getByRole('button', { name: 'Others' }).click();
    await chip(page, list, channel).click();
  }
  await page.getByRole('switch', { name: 'Must be acknowledged' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(rowOf(page, 'Name and defaults')).toContainText(
    [
      'Sends to App push, Slack',
      'Urgent priority',
      'Falls back to Email',
      'Escalates to App push after 1 min, then every 1 min',
      'Escalates to Telegram after 10 min',
      'Must be acknowledged',
    ].join('\n'),
  );
  expect(await added()).toMatchObject([
    {
      name: 'Alertmanager',
      defaultChannels: ['app', 'slack'],
      defaultPriority: 'urgent',
      defaultFallback: ['email'],
      defaultEscalate: [
        { afterSeconds: 60, repeatSeconds: 60, channels: ['app'] },
        { afterSeconds: 600, channels: ['telegram'] },
      ],
      defaultMustAcknowledge: true,
    },
  ]);

  await rowOf(page, 'Name and defaults').click();
  for (const step of [2, 1]) await button(page, `Remove step ${step}`).click();
  await button(page, 'Save').click();
  await expect.poll(added).toMatchObject([{ defaultFallback: ['email'], defaultEscalate: null }]);

  await rowOf(page, 'Name and defaults').click();
  await button(page, 'Revoke').click();
  await dialogButton(page, 'Revoke').click();
  await expect(shown(page, new RegExp(`^•+${ops.token.slice(-4)}$`))).toBeVisible();
  expect(await added()).toEqual([]);
});
