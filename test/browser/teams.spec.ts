import { button, dialogButton, openTab, test } from './fixture.ts';
import { runTeam } from './team-flow.ts';

test('a team is set up, takes an alert and is left, in the app', async ({ page, world, openApp }) => {
  test.slow();
  const ana = await openApp({ as: await world.signInOnPhone() });
  async function go(tab: string, screen?: string) {
    const tabs = page.getByRole('tab', { name: 'Topics' }).last();
    while (!(await tabs.isVisible())) await button(page, 'Back').click();
    await openTab(page, tab);
    if (screen) await button(page, screen).click();
  }

  await go('Account', 'Teams');
  await runTeam(page, world, ana, {
    choose: (within, label, name) =>
      within.getByRole('radiogroup', { name: label }).getByRole('radio', { name }).click(),
    pickFromMenu: (name) => dialogButton(page, name).click(),
    switchTo: (name) => page.getByRole('radio', { name }).click(),
    openTokens: () => go('Send', 'Token & Docs'),
    openInbox: () => go('Inbox'),
    openStats: () => go('Send'),
    openHeartbeats: () => go('Send', 'Heartbeats'),
  });
});
