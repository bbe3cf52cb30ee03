import { describeLink } from '@multipush/contract/links';
import { loseNextAnswer } from '../lose-answer.ts';
import {
  button,
  choose,
  dialogButton,
  expect,
  expectAccessible,
  field,
  railLink,
  runCopiedCurl,
  section,
  test,
} from './fixture.ts';

const [OPS, MEI] = ['ops@example.com', 'mei@example.com'];

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function signInAsOperator(world) {
  const ops = await world.signIn({ address: OPS });
  await world.admin('grant-operator', OPS);
  return ops;
}

async function manage(page, address, action) {
  await button(page, `Manage ${address}`).click();
  await page.getByRole('menuitem', { name: action }).click();
  await dialogButton(page, action).click();
}

/** Closes the dialog, and gives what the server then says of its link. */
async function takeLink(page, world) {
  const url = await page.getByRole('dialog').getByText('/#/link/').innerText();
  await dialogButton(page, 'Done').click();
  return async () => (await world.anyone.request(describeLink, { body: { secret: url.split('/').at(-1) } })).body;
}

test('an operator invites, recovers, disables and hands over, and the log tells it', async ({
  page,
  world,
  openConsole,
}) => {
  const mei = await world.signIn({ address: MEI });
  await openConsole('/operator', { as: await signInAsOperator(world) });

  await loseNextAnswer(page, '/api/operator/invites');
  await button(page, 'Invite someone').click();
  await expect(page.getByText('The server is taking too long')).toBeVisible();
  await button(page, 'Invite someone').click();
  const invite = await takeLink(page, world);
  expect(await invite()).toMatchObject({ purpose: 'invite' });
  await button(page, 'Revoke').click();
  await dialogButton(page, 'Revoke').click();
  await expect(page.getByText('No unused invite links')).toBeVisible();
  expect(await invite()).toMatchObject({ code: 'link_expired' });

  await manage(page, OPS, 'Dismiss as operator');
  await expect(page.getByText('The server would have no operator left')).toBeVisible();

  await page.getByRole('searchbox').fill('mei');
  await expect(button(page, `Manage ${OPS}`)).toBeHidden();
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('mei');
  await manage(page, MEI, 'Make recovery link');
  expect(await (await takeLink(page, world))()).toEqual({ purpose: 'recovery', address: MEI });
  await manage(page, MEI, 'Disable');
  await expect(section(page, 'Accounts')).toContainText('Disabled');
  await expect(mei.send({ title: 'Hi' })).rejects.toThrow('401');
  await expectAccessible(page);

  await openTab(page, 'Log');
  await world.admin('enable-account', MEI);
  await expect(page.getByRole('tabpanel')).toContainText(
    /^Enabled mei@example.comAdmin command.*Disabled mei@example.comops@.*Made a recovery link for mei@.*Revoked an invite/,
  );

  await openTab(page, 'Accounts');
  await manage(page, MEI, 'Make operator');
  await expect(page.getByText(`Made ${MEI} an operator`)).toBeVisible();
  await manage(page, OPS, 'Dismiss as operator');
  await expect(railLink(page, 'Server')).toBeHidden();
  await expect(page).not.toHaveURL(/operator/);
});

test("a confirmation's buttons are stacked at one width where they do not fit side by side", async ({
  page,
  world,
  openConsole,
}) => {
  // Narrow enough for that in any typeface.
  await page.setViewportSize({ width: 240, height: 568 });
  await world.signIn({ address: MEI });
  await openConsole('/operator', { as: await signInAsOperator(world) });
  await button(page, `Manage ${MEI}`).click();
  await page.getByRole('menuitem', { name: 'Make recovery link' }).click();
  const verb = (await dialogButton(page, 'Make recovery link').boundingBox())!;
  const cancel = (await dialogButton(page, 'Cancel').boundingBox())!;
  expect(cancel).toMatchObject({ x: verb.x, width: verb.width });
  expect(cancel.y).toBeGreaterThan(verb.y);
});

test("providers are tested, and health counts everyone's failures without their words", async ({
  page,
  world,
  openConsole,
}) => {
  await (await world.signIn()).send({ title: 'Private', channels: ['app', 'sms'] });
  await openConsole('/operator/providers', { as: await signInAsOperator(world) });
  await expect(section(page, 'Push')).toContainText(/JPushNot configuredNeedsJPUSH_APP_KEY/);
  await button(page, 'Test Web Push').click();
  await expect(section(page, 'Push')).toContainText('None of your devices');
  await button(page, 'Test Email (SMTP)').click();
  await dialogButton(page, 'Send test').click();
  await expect(section(page, 'Email, SMS and calls')).toContainText('It accepted the test');
  expect(world.smtp.sent).toMatchObject([{ to: [OPS] }]);
  await expectAccessible(page);

  await openTab(page, 'Health');
  await choose(page, '7 days');
  await expect(section(page, 'Failed').getByRole('img')).toHaveCount(28);
  await expect(page.getByRole('group', { name: 'Failed' })).toHaveText('Failed1of 2 finished');
  await expect(section(page, 'Failed')).toContainText('By channel: SMS 1');
  await expect(page.getByRole('main')).not.toContainText('Private');
  await expectAccessible(page);
});

test("an API key's sample works, and the key then shows its use until it is revoked", async ({ page, openConsole }) => {
  await openConsole('/account');
  await button(page, 'New key').click();
  await field(page, 'Name').fill('Status board');
  await dialogButton(page, 'Create key').click();
  await runCopiedCurl(page, 'Copy curl');
  await dialogButton(page, 'Done').click();
  await page.reload();
  await expect(section(page, 'API keys')).toContainText(/Status board.*Read · Last used/);
  await button(page, 'Revoke Status board').click();
  await dialogButton(page, 'Revoke').click();
  await expect(section(page, 'API keys')).not.toContainText('Status board');
});
