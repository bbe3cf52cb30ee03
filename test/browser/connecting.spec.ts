import { startGotify } from '../fakes/gotify.ts';
import { connectUptimeKuma, findWebhook, writeOwnRequest } from './connecting-flow.ts';
import { button, expect, test } from './fixture.ts';
import { openFromSendTab, rowOf, shown } from './sending-page.ts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('a tool is connected, and then a webhook with a request of its own', async ({ page, world, openApp }) => {
  const user = await openApp();
  await user.addInstance((await world.startFake(startGotify)).instance);
  await openFromSendTab(page, 'Token & Docs');
  await connectUptimeKuma(page, world, user);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'POST /hooks/uptime-kuma/:token')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Channels').click();
  await findWebhook(page, 'button');
  await writeOwnRequest(page, world, () => rowOf(page, 'Home').click());
});
