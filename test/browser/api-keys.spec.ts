import { listKeys } from '@multipush/contract/api-keys';
import { listTokens } from '@multipush/contract/tokens';
import { button, dialogButton, expect, expectAccessible, openTab, test } from './fixture.ts';
import { loseNextAnswer } from './lose-answer.ts';
import { field, shown } from './sending-page.ts';

test('a key is made once despite a lost reply, shown once, and revoked', async ({ page, world, openApp }) => {
  const mei = await openApp();
  await openTab(page, 'Account');
  await button(page, 'API keys').click();
  await button(page, 'New key').click();
  await field(page, 'Name').fill('Terraform');
  await page.getByRole('switch', { name: 'Read' }).click();
  await button(page, 'Create key').click();
  await expect(shown(page, 'Choose at least one')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Manage' }).click();
  await loseNextAnswer(page, listKeys.path);
  await button(page, 'Create key').click();
  await expect(shown(page, 'The server is taking too long')).toBeVisible();
  await button(page, 'Create key').click();
  const script = world.withToken(await shown(page, /^mpk_/).innerText());
  expect((await script.request(listTokens)).status).toBe(200);
  expect((await mei.call(listKeys)).items).toMatchObject([{ name: 'Terraform', scopes: ['manage'] }]);

  await button(page, 'Done').click();
  await button(page, 'Revoke Terraform').click();
  await dialogButton(page, 'Revoke').click();
  await expect(shown(page, 'No API keys')).toBeVisible();
  expect((await script.request(listTokens)).status).toBe(401);
});
