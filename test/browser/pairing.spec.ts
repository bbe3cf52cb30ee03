import { listDevices } from '@multipush/contract/devices';
import { launchCameraPhone } from './camera.ts';
import { button, expect, expectAccessible, field, heading, test } from './console/fixture.ts';
import { openAppAt } from './open-app.ts';

const codeOn = (page) => page.getByText(/^\d{4} \d{4} \d{4}$/);

test('an installed app scans the code, and moves to the server that it names', async ({ page, world, openConsole }) => {
  const ops = await openConsole('/start');
  await using phone = await launchCameraPhone();
  await phone.pointAt(await page.getByRole('img', { name: 'Pairing QR code' }).screenshot());
  await openAppAt(phone.page, await world.addServer(), {});
  await button(phone.page, 'Pair with the console').click();
  await button(phone.page, 'Scan the QR code').click();
  await expect(phone.page.getByText(`The console at ${world.url} now asks`)).toBeVisible();
  await button(page, 'Confirm').click();

  await phone.page.getByRole('tab', { name: 'Account' }).click();
  await expect(phone.page.getByText(ops.address)).toBeVisible();
  await expect(phone.page.getByText(new URL(world.url).host)).toBeVisible();
  await expect(button(page, 'Pair another phone')).toBeVisible();
});

test("an iPhone's browser leaves the code for the installed app, which types it; a declined one is replaced", async ({
  page,
  openConsole,
  openSignIn,
  otherBrowser,
}) => {
  const ops = await openConsole('/start');
  const [safari, installed] = [await otherBrowser(), await otherBrowser()];
  await safari.addInitScript('delete self.PushManager; navigator.standalone = false');
  const link = await page.getByRole('link', { name: 'Open the app on this device' }).getAttribute('href');
  await safari.goto(link);
  await button(safari, 'Agree').click();
  await expect(heading(safari, 'First add this to your Home Screen')).toBeVisible();
  const first = await codeOn(safari).innerText();

  await openSignIn({ page: installed });
  await button(installed, 'Pair with the console').click();
  await field(installed, 'Pairing code').fill(first);
  await button(installed, 'Continue').click();
  await button(page, 'Decline').click();
  await expect(installed.getByText('That code is wrong, used, declined or expired.')).toBeVisible();
  await expectAccessible(installed);
  expect((await ops.call(listDevices)).items).toHaveLength(2);

  await field(installed, 'Pairing code').fill(await codeOn(page).innerText());
  await button(installed, 'Continue').click();
  await button(page, 'Confirm').click();
  await expect(heading(installed, 'Inbox')).toBeVisible();
  await installed.goto('about:blank');
  await installed.goto(link);
  await expect(installed.getByText('This phone is already signed in.')).toBeVisible();
});

test('a code that is typed below the camera is refused in sight, on a small phone', async ({ page, openSignIn }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openSignIn();
  await button(page, 'Pair with the console').click();
  await button(page, 'Scan the QR code').click();
  await expect(page.getByText("Can't use the camera")).toBeVisible();
  await field(page, 'Pairing code').fill('123412341234');
  await button(page, 'Continue').click();
  await expect(page.getByText('That code is wrong, used, declined or expired.')).toBeInViewport({ ratio: 1 });
});
