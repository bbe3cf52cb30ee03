import { getAccount } from '@multipush/contract/account';
import { startOidcProvider } from '../fakes/oidc.ts';
import { button, choose, dialogButton, expect, heading, test } from './console/fixture.ts';
import { openTab } from './fixture.ts';

test.use({ worldOptions: { fakes: { oidc: startOidcProvider }, settings: { SIGN_UP: 'closed', OIDC_NAME: 'Okta' } } });

test('the console links an OpenID provider, signs in with it, and deletes the account by it', async ({
  page,
  world,
  openConsole,
}) => {
  world.oidc.visitor = { sub: 'ops' };
  const ops = await openConsole('/account');
  await button(page, 'Link Okta').click();
  await expect(button(page, 'Unlink Okta')).toBeVisible();
  await button(page, 'Sign out').click();
  await button(page, 'Agree and continue').click();
  await button(page, 'Sign in with Okta').click();
  await expect(page.getByText(ops.address).first()).toBeVisible();
  expect(page.url()).toBe(`${world.url}/#/account`);

  await button(page, 'Delete account').click();
  await choose(page, 'Okta');
  await dialogButton(page, 'Delete account').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText('Your account is being deleted.')).toBeVisible();
});

test('the app says why an OpenID sign-in failed, and joins an account by a verified address', async ({
  page,
  world,
  openSignIn,
}) => {
  const ops = await world.signIn();
  await page.setViewportSize({ width: 320, height: 568 });
  await openSignIn();
  await button(page, 'Sign in with Okta').click();
  await expect(page.getByText("The provider didn't confirm this sign-in.")).toBeInViewport({ ratio: 1 });

  world.oidc.visitor = { sub: 'ops', email: ops.address, email_verified: true };
  await button(page, 'Sign in with Okta').click();
  await expect(heading(page, 'Inbox')).toBeVisible();
  await openTab(page, 'Account');
  await page.getByRole('button', { name: 'Sign-in methods' }).click();
  await button(page, 'Unlink Okta').click();
  await dialogButton(page, 'Unlink').click();
  await button(page, 'Link Okta').click();
  await expect(page.getByText('Okta linked')).toBeVisible();
  expect((await ops.call(getAccount)).methods).toEqual(['email', 'oidc']);
});
