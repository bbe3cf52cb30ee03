import { createRule, listRules, updateRule } from '@multipush/contract/rules';
import { group } from '../sending-page.ts';
import { button, choose, expect, expectAccessible, field, railLink, section, test } from './fixture.ts';

test('a rule is made, moved and edited without undoing what another tab did', async ({ page, openConsole }) => {
  const ops = await openConsole('/alerts');
  const tick = (within, name) => group(page, within).getByText(name, { exact: true }).click();
  await ops.send({ title: 'Replica lagging' });
  await ops.call(createRule, { body: { match: { tag: 'staging' }, set: { inboxOnly: true } } });
  await page.getByRole('link', { name: /^Rules/ }).click();
  await button(page, 'New rule').click();
  await expect(railLink(page, 'Alerts')).toHaveAttribute('aria-current', 'page');
  await field(page, 'Name (optional)').fill('Databases');
  await tick('When', 'Words');
  await field(page, 'Title or body contains any of').fill('replica\ndeadlock');
  await expect(section(page, 'Recent messages')).toContainText('Replica lagging');
  await tick('Then set', 'Priority');
  await choose(page, 'Urgent');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Move Databases up').click();
  await expect(button(page, 'Edit Rule 2')).toBeVisible();

  await button(page, 'Edit Databases').click();
  await ops.call(updateRule, { params: (await ops.call(listRules)).items[0], body: { name: 'DBA' } });
  await tick('When', 'Hours');
  await field(page, 'From').fill('18:00');
  await button(page, 'Save').click();
  await expect(page.getByText('Must differ from the start')).toBeVisible();
  await field(page, 'Until').fill('09:00');
  await expect(page.getByText('Must differ from the start')).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByText('“replica” or “deadlock” · 18:00–09:00')).toBeVisible();
  expect((await ops.call(listRules)).items[0]).toMatchObject({ name: 'DBA', set: { priority: 'urgent' } });
});
