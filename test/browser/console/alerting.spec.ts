import { addHeartbeat, heartbeatsOf, rings, runAround, subscribeTo } from '../alerting-page.ts';
import { expectTitles } from '../inbox-page.ts';
import {
  button,
  choose,
  copied,
  dialogButton,
  expect,
  expectAccessible,
  field,
  heading,
  railLink,
  section,
  test,
} from './fixture.ts';

const status = (page, label) => page.getByRole('status').getByText(label, { exact: true });

test.describe('at noon in Shanghai', () => {
  const startAt = '2030-03-05T12:00:00+08:00';
  test.use({ timezoneId: 'Asia/Shanghai', worldOptions: { startAt } });
  test.beforeEach(({ page }) => page.clock.install({ time: startAt }));

  test('quiet hours silence a push, and urgent passes them', async ({ page, world, openConsole }) => {
    const ops = await openConsole('/alerts', { as: await world.signInOnPhone({ timeZone: 'UTC' }) });
    const ringsAt = (priority) => rings(world, () => ops.send({ title: 'Disk full', priority }));
    await page.getByRole('switch', { name: 'Quiet hours' }).press('Space');
    await expect(page.getByText('22:00 to 07:00 the next day')).toBeVisible();
    await field(page, 'Until').fill('');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Choose two different times');
    await expectAccessible(page);

    await field(page, 'Until').fill('13:00');
    await button(page, 'Save').click();
    await expect(page.getByText('22:00 to 13:00 the next day')).toBeVisible();
    await button(page, 'Switch to Asia/Shanghai').click();
    await expect(page.getByText('Asia/Shanghai', { exact: true })).toBeVisible();
    expect([await ringsAt('high'), await ringsAt('urgent')]).toEqual([false, true]);
  });

  test('a mute silences its own token or topic until it is lifted', async ({ page, world, openConsole }) => {
    const ops = await openConsole('/alerts', { as: await world.signInOnPhone() });
    const post = await subscribeTo(world, ops, 'Releases');
    const whatRings = async () => [
      await rings(world, () => ops.send({ title: 'Disk full' })),
      await rings(world, post),
    ];
    await button(page, 'Mute “Default”').click();
    await expectAccessible(page);
    await page.getByRole('menuitem', { name: 'For 1 week' }).click();
    await expect(section(page, 'Mute a token')).toContainText('Muted until Mar 12, 2030 12:0');
    expect(await whatRings()).toEqual([false, true]);

    await button(page, 'Change the mute of “Default”').click();
    await page.getByRole('menuitem', { name: 'Unmute', exact: true }).click();
    await expect(section(page, 'Mute a token')).toContainText('Rings');
    await railLink(page, 'Discover').click();
    await choose(page, 'Subscribed');
    await page.getByRole('link', { name: 'Releases' }).click();
    await button(page, 'Mute “Releases”').click();
    await page.getByRole('menuitem', { name: 'Until I unmute it' }).click();
    await railLink(page, 'Alerts').click();
    await expect(section(page, 'Mute a topic')).toContainText('Muted until you unmute it');
    expect(await whatRings()).toEqual([true, false]);
  });
});

test('a heartbeat is created, fails, recovers, and is paused and deleted', async ({ page, world, openConsole }) => {
  const ops = await openConsole('/heartbeats');
  await expect(page.getByText('Know when a job stops running')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New heartbeat').click();
  await field(page, 'Name').fill('Backup');
  await choose(page, 'Cron');
  await field(page, 'Cron expression').fill('');
  await field(page, 'Time zone').fill('Europe/Berlin');
  await field(page, 'Grace time').fill('2');
  await field(page, 'Grace time: unit').selectOption('Hours');
  await dialogButton(page, 'Save').click();
  await expect(field(page, 'Cron expression')).toHaveAccessibleDescription(/Must be five fields/);
  await expectAccessible(page);
  await field(page, 'Cron expression').fill('30 2 1 * *');
  await dialogButton(page, 'Save').click();
  await expect(status(page, 'Waiting')).toBeVisible();
  expect(await heartbeatsOf(ops)).toMatchObject([
    { schedule: { cron: '30 2 1 * *', timeZone: 'Europe/Berlin' }, graceSeconds: 7200 },
  ]);

  await button(page, 'Copy: With the exit status').click();
  await runAround(await copied(page), 'exit 3');
  await expect(status(page, 'Failed')).toBeVisible();
  await expectAccessible(page);
  await runAround(await copied(page), 'true');
  await expect(status(page, 'Up')).toBeVisible();

  const [{ url }] = await heartbeatsOf(ops);
  await fetch(`${url}?ping=1500`);
  await fetch(`${url}/start`);
  await expect(status(page, 'Running')).toBeVisible();
  await world.advance({ seconds: 20 });
  await fetch(url, { method: 'POST', body: 'Packing\n12 files' });
  await expect(section(page, 'Run time')).toContainText('Median 11 s · Longest 20 s');
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Succeeded · 20 s.*12 files/ }).click();
  await expect(page.getByRole('dialog')).toContainText(/Packing\s12 files/);
  await dialogButton(page, 'Close').click();

  await button(page, 'Pause').click();
  await expect(status(page, 'Paused')).toBeVisible();
  await button(page, 'Delete').click();
  await dialogButton(page, 'Delete').click();
  await expect(page.getByText('Heartbeat deleted')).toBeVisible();
  expect(await heartbeatsOf(ops)).toEqual([]);
  await railLink(page, 'Inbox').click();
  await expectTitles(page, ['Backup has recovered']);
});

test('the open heartbeat stays open when another fails, and can be edited', async ({ page, openConsole }) => {
  const ops = await openConsole('/heartbeats');
  await addHeartbeat(ops);
  await expect(heading(page, 'Backup')).toBeVisible();
  await fetch(`${(await addHeartbeat(ops, { name: 'Report' })).url}/fail`);
  await expect(page.getByRole('link', { name: /called/i })).toHaveText([/^Report.*Failed/, /^Backup.*Waiting/]);

  await button(page, 'Edit heartbeat').click();
  await expect(field(page, 'Name')).toHaveValue('Backup');
  await field(page, 'Runs every').fill('48');
  await dialogButton(page, 'Save').click();
  await expect(page.getByText('Every 2 days')).toBeVisible();
  await expect(page.getByText('0 0 */2 * * /path/to/job')).toBeVisible();
});
