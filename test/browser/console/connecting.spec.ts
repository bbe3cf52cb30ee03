import { startGotify } from '../../fakes/gotify.ts';
import { connectUptimeKuma, findWebhook, writeOwnRequest } from '../connecting-flow.ts';
import { button, expect, railLink, section, test } from './fixture.ts';

test('a tool is connected, and then a webhook with a request of its own', async ({ page, world, openConsole }) => {
  const user = await openConsole('/tokens');
  await user.addInstance((await world.startFake(startGotify)).instance);
  await connectUptimeKuma(page, world, user);
  await button(page, 'Close').click();
  await expect(section(page, 'Refused requests')).toContainText('POST /hooks/uptime-kuma/:token');

  await railLink(page, 'Channels').click();
  await findWebhook(page, 'link');
  await writeOwnRequest(page, world, () => button(page, 'Edit Home').click());
});
