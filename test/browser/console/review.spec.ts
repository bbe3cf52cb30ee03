import { appointReviewer, someone } from '../../topics/scene.ts';
import { openTab } from '../fixture.ts';
import { button, dialogButton, expect, expectAccessible, field, test } from './fixture.ts';

test('a decision covers what the reviewer read, and the lists hold still', async ({ page, world, openConsole }) => {
  const [owner, reviewer] = [await someone(world), await appointReviewer(world)];
  const topics = {};
  for (const name of ['First', 'Second', 'Third', 'Fourth']) topics[name] = await owner.create({ name });
  const card = (name) => page.getByRole('article', { name });
  await page.setViewportSize({ width: 1280, height: 1300 });
  await openConsole('/review', { as: reviewer });
  const place = await card('Fourth').boundingBox();

  await reviewer.approve(topics.First);
  await owner.change(topics.Second, { name: 'Free money' });
  await expect(card('First')).toContainText('No longer in this list');
  await expect(card('Second')).toContainText('This has changed');
  await expect(button(card('Second'), 'Approve')).toBeHidden();
  await button(card('Third'), 'Approve').dblclick({ delay: 100 });
  await expect(card('Third').getByRole('status')).toBeFocused();
  expect(await card('Fourth').boundingBox()).toEqual(place);
  expect(await owner.discover()).toEqual(['First', 'Third']);
  await expectAccessible(page);
  await button(card('Second'), 'Show the new version').click();
  await expect(button(card('Free money'), 'Approve')).toBeVisible();

  await button(card('Fourth'), 'Reject').click();
  await field(page, 'Reason').fill('Say who publishes it');
  await owner.change(topics.Fourth, { description: 'By nobody' });
  await dialogButton(page, 'Reject').click();
  await expect(page.getByRole('alert')).toContainText('The topic has changed');
  await dialogButton(page, 'Show the new version').click();
  await expect(page.getByRole('dialog')).toContainText('By nobody');
  await dialogButton(page, 'Reject').click();
  await expect(card('Fourth').getByRole('status')).toBeFocused();
  expect(await owner.view(topics.Fourth)).toMatchObject({ reason: 'Say who publishes it' });

  for (const topic of [topics.First, topics.Third]) await reviewer.suspend(topic);
  await openTab(page, 'Topics');
  await button(page, 'Undo rejection').click();
  await expect(card('Fourth')).toContainText('Rejection undone');
  await field(page, 'Status').selectOption('suspended');
  await expect(page.getByRole('article')).toHaveCount(2);
  await button(card('Third'), 'Restore').dblclick({ delay: 100 });
  await expect(card('Third')).toContainText('Restored');
  expect(await owner.discover()).toEqual(['Third']);

  await page.setViewportSize({ width: 360, height: 800 });
  await openTab(page, 'Log');
  expect((await page.getByText('Restored · Third').boundingBox()).width).toBeGreaterThan(180);
});
