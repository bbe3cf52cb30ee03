import { startClawBot } from '../../fakes/clawbot.ts';
import { button, expect, field, section, test } from './fixture.ts';

test.use({ worldOptions: { fakes: { clawbot: startClawBot } } });

test('a guided binding goes from its warning through a scan and digits to ready', async ({
  page,
  world,
  openConsole,
}) => {
  await openConsole('/channels/clawbot');
  await button(page, 'Accept and continue').click();
  await expect.poll(() => world.clawbot.pending()).toHaveLength(1);

  await field(page, 'Pairing digits').fill(world.clawbot.scan(world.clawbot.pending()[0].qr));
  await button(page, 'Confirm').click();
  await expect(page.getByText('send it any message').first()).toBeVisible();
  await expect(button(page, 'Unbind')).toBeVisible();
  await expect(page.getByRole('heading', { name: /Use another|Bind again/ })).toBeHidden();
  world.clawbot.writeToBot('hello');
  await expect(page.getByRole('link', { name: /^WeChat ClawBot/ })).toContainText('Ready');
  await expect(button(section(page, 'Bind again'), 'Accept and continue')).toBeVisible();
});
