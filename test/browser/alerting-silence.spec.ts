import { getAlerting, mute, setQuietHours } from '@multipush/contract/alerting';
import { rings, subscribeTo } from './alerting-page.ts';
import { button, dialogButton, expect, expectAccessible, openTab, test } from './fixture.ts';
import { openSend, rowOf, shown } from './sending-page.ts';

const NOON_IN_SHANGHAI = '2030-03-05T12:00:00+08:00';
test.use({ timezoneId: 'Asia/Shanghai', worldOptions: { startAt: NOON_IN_SHANGHAI } });
test.beforeEach(({ page }) => page.clock.install({ time: NOON_IN_SHANGHAI }));

const time = (page, label) => page.getByLabel(label, { exact: true });

async function openAlerts(page) {
  await openTab(page, 'Account');
  await button(page, 'Alerts').click();
}

test("quiet hours in the device's zone silence a push, and urgent passes them", async ({ page, world, openApp }) => {
  const ops = await openApp({ as: await world.signInOnPhone({ timeZone: 'UTC' }) });
  const ringsAt = (priority) => rings(world, () => ops.send({ title: `Disk full, ${priority}`, priority }));
  await openAlerts(page);
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await expect(shown(page, '22:00 to 07:00 the next day')).toBeVisible();

  await time(page, 'From').fill('07:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose two different times')).toBeVisible();
  await expectAccessible(page);
  await time(page, 'Until').fill('13:30');
  await button(page, 'Save').click();
  await expect(shown(page, 'Every day, 07:00 to 13:30')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  expect(await ringsAt('normal')).toBe(true);

  await shown(page, 'Switch to Asia/Shanghai').click();
  await expect(shown(page, 'Switch to Asia/Shanghai')).toBeHidden();
  expect([await ringsAt('high'), await ringsAt('urgent')]).toEqual([false, true]);

  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await expect(shown(page, /^Off$/)).toBeVisible();
  expect(await ringsAt('normal')).toBe(true);

  await button(page, 'Back').click();
  await openSend(page, 'Disk full, high');
  await expect(shown(page, /Inbox only: quiet hours/i).first()).toBeVisible();
});

test('a token is muted for an hour, and a topic for good', async ({ page, world, openApp }) => {
  const ops = await openApp({ as: await world.signInOnPhone() });
  const send = () => ops.send({ title: 'Disk full' });
  await openAlerts(page);
  await expect(shown(page, 'Topics that you subscribe to show here.')).toBeVisible();
  const post = await subscribeTo(world, ops, 'Releases');

  await rowOf(page, 'Default').click();
  await expect(dialogButton(page, 'For 1 week')).toBeVisible();
  await expectAccessible(page);
  await dialogButton(page, 'For 1 hour').click();
  await expect(rowOf(page, 'Default')).toContainText('Muted until Mar 5, 2030 13:0');
  await rowOf(page, 'Releases').click();
  await dialogButton(page, 'Until I unmute it').click();
  await expect(rowOf(page, 'Releases')).toContainText('Muted until you unmute it');
  expect([await rings(world, send), await rings(world, post)]).toEqual([false, false]);
  expect((await ops.inbox()).unreadCount).toBe(2);

  await world.advance({ minutes: 65 });
  await page.clock.fastForward('01:05:00');
  await expect(rowOf(page, 'Default')).toContainText('Rings');
  expect([await rings(world, send), await rings(world, post)]).toEqual([true, false]);

  await rowOf(page, 'Releases').click();
  await dialogButton(page, 'Unmute').click();
  await expect(rowOf(page, 'Releases')).toContainText('Rings');
  expect(await rings(world, post)).toBe(true);
});

test('a change made elsewhere shows, and one that fails says so', async ({ page, openApp }) => {
  const ops = await openApp();
  await openAlerts(page);
  await expect(rowOf(page, 'Default')).toContainText('Rings');
  await ops.call(setQuietHours, { body: { start: '23:15', end: '06:00' } });
  const saved = await ops.call(mute, { params: { id: ops.tokenId }, body: {} });
  await expect(time(page, 'From')).toHaveValue('23:15');
  await expect(rowOf(page, 'Default')).toContainText('Muted');

  await page.route('**/api/alerting/**', (route) => route.abort());
  await page.getByRole('switch').click();
  await expect(shown(page, /reach the server/)).toBeVisible();
  await expect(page.getByRole('switch')).toBeChecked();
  await rowOf(page, 'Default').click();
  await dialogButton(page, 'Unmute').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('reach the server');
  await dialogButton(page, 'Close').click();

  await time(page, 'From').fill('21:00');
  await button(page, 'Back').click();
  await dialogButton(page, 'Discard').click();
  expect(await ops.call(getAlerting)).toEqual(saved);
});
