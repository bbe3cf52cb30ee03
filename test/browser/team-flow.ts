import { createHeartbeat } from '@multipush/contract/heartbeats';
import { setRota } from '@multipush/contract/rota';
import { joinTeam, listTeams, updateMember } from '@multipush/contract/teams';
import { listTokens } from '@multipush/contract/tokens';
import { acknowledge, actingFor } from '../teams/scene.ts';
import { button, dialogButton, expect, expectAccessible } from './fixture.ts';

/** Sets a team up from the empty list of teams, and uses it. `ui` has the steps in which app and console differ. */
export async function runTeam(page, world, ana, ui) {
  const shown = (text) => page.getByText(text).filter({ visible: true }).first();
  const field = (label) => page.getByRole('textbox', { name: label, exact: true });
  const [bo, cy] = [await world.signInOnPhone(), await world.signIn()];

  await button(page, 'New team').click();
  await field('Team name').fill('Platform');
  await field('Your name (optional)').fill('Ana');
  await dialogButton(page, 'Create').click();
  await expect(shown('Alerts go to everyone')).toBeVisible();
  const teamNow = async () => (await ana.call(listTeams)).items[0];
  const team = await teamNow();
  await expect(shown(team.inviteCode)).toBeVisible();
  await bo.call(joinTeam, { body: { ...team, memberName: 'Bo' } });
  await cy.call(joinTeam, { body: { ...team, memberName: 'Cy' } });
  await expect(shown(cy.address)).toBeVisible();

  await button(page, 'Set up rota').click();
  await button(page, 'Move Cy up').click();
  await field('Days in a shift').fill('0');
  await button(page, 'Save').click();
  await expect(shown('Must be at least 1')).toBeVisible();
  await field('Days in a shift').fill('３');
  await button(page, 'Save').click();
  await expect(shown(/Next: Cy/)).toBeVisible();
  await expect(shown(/nothing that can ring: Cy/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit rota').click();
  await field('Days in a shift').fill('4');
  const reordered = { ...(await teamNow()).rota, userIds: [ana.id, bo.id, cy.id] };
  await ana.call(setRota, { params: team, body: reordered });
  await expect(page.getByText(/Next: Bo/)).toBeAttached();
  await button(page, 'Save').click();
  await expect.poll(async () => (await teamNow()).rota).toEqual({ ...reordered, shiftDays: 4 });

  await button(page, 'Add override').click();
  await ui.choose(page, 'On call instead', 'Bo');
  await field('From').fill(`${new Date(world.now() - 86_400_000).toISOString().slice(0, 10)}T00:00`);
  await button(page, 'Save').click();
  await expect(shown('Bo is on call')).toBeVisible();
  await button(page, 'Remove the override for Bo').click();
  await dialogButton(page, 'Remove').click();
  await expect(shown(/^You are on call$/)).toBeVisible();

  await button(page, 'Edit escalation').click();
  await ui.choose(page.getByRole('group', { name: 'Step 1' }), 'Who', 'Bo');
  for (const chip of ['Others', 'Email']) await page.getByRole('group', { name: 'Step 3' }).getByText(chip).click();
  await button(page, 'Save').click();
  await expect(shown(/^Saved.*Email/)).toBeVisible();
  await expect.poll(async () => (await teamNow()).ladder.map(({ to }) => to)).toEqual([bo.id, 'next', 'everyone']);

  await ui.openTokens();
  await button(page, 'Move to a team').click();
  await ui.pickFromMenu('Platform');
  await dialogButton(page, 'Move').click();
  await expect(shown('Moved to Platform')).toBeVisible();
  expect((await actingFor(team, ana).call(listTokens)).items).toHaveLength(2);

  const alert = await ana.send({ title: 'Disk full', key: 'disk', priority: 'urgent' });
  await ui.openInbox();
  await page
    .getByTestId('message')
    .filter({ hasText: /Disk full.*Platform/ })
    .click();
  const card = page.getByRole('region', { name: 'Alert', exact: true });
  await expect(card).toContainText(/^Firing.*Next: Bo at /);
  await button(page, 'Hand over').click();
  await ui.choose(page, 'To', 'Bo');
  await field('Note (optional)').fill('It is the backups');
  await dialogButton(page, 'Hand over').click();
  await expect(card).toContainText(/^Handed to Bo.*It is the backups/);
  await acknowledge(bo, alert);
  await expect(card).toContainText(/^Acknowledged by Bo/);
  await button(page, 'Timeline').click();
  await expect(page.getByRole('dialog')).toContainText(/Ana → Bo · It is the backups.*App push · Bo/);
  await dialogButton(page, 'Close').click();

  const job = { name: 'Nightly backup', schedule: { periodSeconds: 86_400 }, graceSeconds: 600 };
  await actingFor(team, ana).call(createHeartbeat, { body: job });
  await ui.openStats();
  await expect(page.getByRole('group', { name: 'This week' })).toContainText('1');
  await ui.switchTo('Personal');
  await expect(shown('Noisiest keys')).toBeHidden();
  await ui.switchTo('Platform');
  await expectAccessible(page);
  await ui.openHeartbeats();
  await expect(shown('Nightly backup')).toBeVisible();
  await expect(button(page, 'New heartbeat')).toBeVisible();
  for (const [{ id: userId }, role] of [
    [bo, 'admin'],
    [ana, 'member'],
  ])
    await ana.call(updateMember, { params: { id: team.id, userId }, body: { role } });
  await expect(button(page, 'New heartbeat')).toBeHidden();
  await expect(shown('Nightly backup')).toBeVisible();

  await bo.fetch(`/api/teams/${team.id}/members/${ana.id}`, { method: 'DELETE' });
  await expect(shown('Nightly backup')).toBeHidden();
  await ui.openInbox();
  await expect(page.getByTestId('message')).toHaveCount(0);
}
