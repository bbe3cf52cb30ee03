import { listHandles } from '@multipush/contract/handles';
import { listRules, replaceRules } from '@multipush/contract/rules';
import { startSlack } from '../fakes/slack.ts';
import { formTeam } from '../teams/scene.ts';
import { button, dialogButton, expect, expectAccessible, openTab, test } from './fixture.ts';
import { chip, field, openChannel, openSend, rowOf, shown } from './sending-page.ts';

test('a rule is tried on recent messages, put first, named in Delivery Detail and deleted', async ({
  page,
  openApp,
}) => {
  const ops = await openApp();
  const info = { title: 'Disk at 70%', params: { severity: 'info' } };
  for (const message of [info, { ...info, title: 'Cache warmed' }, { title: 'Site down' }]) await ops.send(message);
  await openTab(page, 'Account');
  await button(page, 'Alerts').click();
  await rowOf(page, 'Rules').click();
  await expect(shown(page, 'No rules')).toBeVisible();
  await ops.call(replaceRules, {
    body: { items: [{ name: 'Disks', match: { words: 'disk' }, set: { priority: 'high' } }] },
  });
  await expect(rowOf(page, 'Disks')).toHaveText('Disks“disk”→ High priority');

  await button(page, 'New rule').click();
  await field(page, 'Name (optional)').fill('Chatter');
  await chip(page, 'When', 'Params').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Must look like severity=critical')).toBeVisible();
  await field(page, 'Has these params or labels').fill('severity=info');
  await expect(shown(page, 'Would have caught 1 of the last 3 messages.')).toBeVisible();
  await expect(shown(page, '“Disks” comes first')).toBeVisible();
  await chip(page, 'Then set', 'Escalation').click();
  await button(page, 'Add step').click();
  await chip(page, 'Then set', 'Inbox only').click();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, 'Reorder').click();
  await button(page, 'Move Chatter up').click();
  await expect(button(page, 'Move Chatter up')).toBeDisabled();
  await button(page, 'Done').click();
  await ops.send({ ...info, title: 'Disk at 71%' });
  await rowOf(page, 'Chatter').click();
  await button(page, 'Delete').click();
  await dialogButton(page, 'Delete').click();
  await expect.poll(async () => (await ops.call(listRules)).items).toMatchObject([{ name: 'Disks' }]);

  await page.reload();
  await openSend(page, 'Disk at 71%');
  await expect(shown(page, 'Routed by the rule “Chatter”')).toBeVisible();
});

test('an instance asks whom to mention only once it is to mention people', async ({ page, world, openApp }) => {
  const slack = await world.startFake(startSlack);
  await (await openApp()).addInstance({ ...slack.instance, name: 'Room' });
  await openChannel(page, 'Slack');
  await rowOf(page, 'Room').click();
  await expect(field(page, 'People to mention')).toBeHidden();
  await page.getByRole('radio', { name: 'People' }).click();
  await field(page, 'People to mention').fill('@mei');
  await button(page, 'Test').click();
  await expect(shown(page, /must look like U012AB3CD/i)).toBeVisible();
  await field(page, 'People to mention').fill('U012AB3CD');
  await button(page, 'Test').click();
  await expect.poll(() => slack.sent[0]?.mentions).toContain('<@U012AB3CD>');
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved$/)).toBeVisible();
});

test("a member enters their handle, and sees the team's rules but cannot change them", async ({
  page,
  world,
  openApp,
}) => {
  const member = await world.signIn();
  const team = await formTeam(world, [await world.signIn(), member]);
  await team.asAdmin.call(replaceRules, { body: { items: [{ name: 'Staging', match: {}, set: {} }] } });
  await openApp({ as: member });
  await openTab(page, 'Account');
  await rowOf(page, 'Teams').click();
  await rowOf(page, 'Platform').click();
  await rowOf(page, 'Your chat handles').click();
  await field(page, 'Slack').fill('<@U012AB3CD>');
  await field(page, 'Discord').fill('bo');
  await button(page, 'Save').click();
  await expect(field(page, 'Discord')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Discord').clear();
  await button(page, 'Save').click();
  await rowOf(page, 'Rules').click();
  await expect(shown(page, 'Staging')).toBeVisible();
  await expect(button(page, 'New rule').or(rowOf(page, 'Staging'))).toHaveCount(0);
  expect((await member.call(listHandles, { params: team })).items.filter(({ handle }) => handle)).toMatchObject([
    { handle: 'U012AB3CD' },
  ]);
});
