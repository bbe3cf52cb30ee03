import { setTimeout as pause } from 'node:timers/promises';
import { formTeam } from '../../teams/scene.ts';
import { runTeam } from '../team-flow.ts';
import { dialogButton, expect, field, heading, railLink, test } from './fixture.ts';

test.use({ serviceWorkers: 'allow' });

test('a team is set up, takes an alert and is left, in the console', async ({ page, world, openConsole }) => {
  test.slow();
  const ana = await openConsole('/tokens', { as: await world.signInOnPhone() });
  await expect(page.getByText(/team/i).or(page.getByLabel(/team|Showing/i))).toHaveCount(1);
  const go = (name) => () => railLink(page, name).click();

  await go('Teams')();
  await runTeam(page, world, ana, {
    choose: (within, label, name) => within.getByRole('combobox', { name: label }).selectOption(name),
    pickFromMenu: (name) => page.getByRole('menuitem', { name }).click(),
    switchTo: (name) => field(page, 'Showing').selectOption(name),
    openTokens: go('Token & Docs'),
    openInbox: go('Inbox'),
    openStats: go('Send Stats'),
    openHeartbeats: () =>
      go('Heartbeats')()
        .then(() => heading(page, 'Nightly backup').waitFor())
        .then(() => page.reload()),
  });
});

test('an invite link asks before joining, and a tab then notifies only when its member is paged', async ({
  page,
  world,
  openConsole,
}) => {
  const ana = await world.signInOnPhone();
  const team = await formTeam(world, [ana]);
  const bo = await world.signIn();
  const notified: string[] = [];
  await page.exposeFunction('onNotification', (title: string) => notified.push(title));
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(`
    PushManager.prototype.subscribe = () => Promise.reject(new DOMException('', 'AbortError'));
    self.Notification = class extends Notification { told = onNotification(this.title); };`);
  await openConsole(new URL((await team.seenBy(ana)).inviteUrl).hash.slice(1), { as: bo });
  await expect(heading(page, 'Join Platform')).toBeVisible();
  expect((await team.seenBy(ana)).members).toHaveLength(1);
  await dialogButton(page, 'Join').click();
  await expect(heading(page, 'Platform')).toBeVisible();

  // The page must not promise to notify before the code that does so has come.
  await page.route('**/Notifier-*.js', (route) => pause(1000).then(() => route.continue()));
  await railLink(page, 'Account').click();
  await page.getByRole('switch', { name: 'Notify me in this browser' }).click();
  await expect(page.getByText('only while the console is open')).toBeVisible();
  await team.setRota([ana, bo]);
  await team.send({ title: 'Down', priority: 'urgent', escalate: { afterSeconds: 60, channels: ['app'], to: 'next' } });
  await team.send({ title: 'Deployed' });
  await bo.send({ title: 'His own' });
  await expect.poll(() => notified).toEqual(['His own']);
  await world.advance({ minutes: 1 });
  await expect.poll(() => notified).toEqual(['His own', 'Down']);
});

test('a link from a personal page leaves the chosen team', async ({ page, world, openConsole }) => {
  const as = await world.signIn();
  await formTeam(world, [as]);
  await openConsole('/tokens', { as });
  for (const [from, name] of [
    ['Inbox', 'Token & Docs'],
    ['Alerts', 'Rules'],
  ]) {
    await field(page, 'Showing').selectOption('Platform');
    await expect(field(page, 'Showing')).not.toHaveValue('');
    await railLink(page, from).click();
    await page.getByRole('main').getByRole('link', { name }).click();
    await expect(field(page, 'Showing')).toHaveValue('');
  }
});

test('an invite link that no team has says so as it opens, and only once after a try', async ({
  page,
  openConsole,
}) => {
  await openConsole('/teams/join/ABCD-EFGH-JKMN-PQRS');
  const refusal = page.getByRole('dialog').getByText(/^No team has/);
  await expect(refusal).toBeVisible();
  await dialogButton(page, 'Join').click();
  await expect(field(page, 'Invite code or link')).toHaveAttribute('aria-invalid', 'true');
  await expect(refusal).toHaveCount(1);
});
