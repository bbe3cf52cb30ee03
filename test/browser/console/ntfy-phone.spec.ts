import { bearer } from '../../world/client.ts';
import { button, copied, expect, expectAccessible, test } from './fixture.ts';

test("Get Started sets up ntfy's app, and shows when it has connected", async ({ page, world, openConsole }) => {
  await openConsole('/start');
  await button(page, "No Google services? Use ntfy's app").click();
  const [read, phone] = ['Read', 'Ring as a phone'].map((name) => page.getByRole('checkbox', { name }));
  await read.uncheck();
  await expect(phone).not.toBeChecked();
  await phone.check();
  await expect(read).toBeChecked();
  await button(page, 'Create key').click();
  await expect(page.getByText('Phone not connected')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Copy address').click();
  const headers = bearer(await page.getByText(/^mpk_/).innerText());
  const stream = await fetch(`${await copied(page)}/inbox/json`, { headers });
  await expect(page.getByText('Phone connected')).toBeVisible();

  await button(page, 'Done').click();
  await page.goto(`${world.url}/#/account`);
  await expect(page.getByText('Read · Phone connected')).toBeVisible();
  await stream.body.cancel();
  await expect(page.getByText('Phone not connected')).toBeVisible();
});
