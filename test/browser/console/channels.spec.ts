import { button, expect, section, test } from './fixture.ts';

test('app push that rings nothing leads to pairing', async ({ page, openConsole }) => {
  await openConsole('/channels/app');
  await page.getByRole('link', { name: 'Pair a phone' }).click();
  await expect(page.getByRole('img', { name: 'Pairing QR code' })).toBeVisible();
});

test('a channel that the server lacks leads only an operator to its settings', async ({ page, world, openConsole }) => {
  const ops = await openConsole('/channels/sms');
  await expect(page.getByText('can turn this channel on')).toBeVisible();
  await expect(button(page, 'See what it needs')).toBeHidden();

  await world.admin('grant-operator', ops.address);
  await page.reload();
  await button(page, 'See what it needs').click();
  await expect(section(page, 'Email, SMS and calls')).toContainText('TWILIO_ACCOUNT_SID');
});
