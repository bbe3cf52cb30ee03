import { handleAlerts } from '../alert-flow.ts';
import { test } from './fixture.ts';

test('open alerts head the inbox, and are acknowledged, snoozed and resolved from their messages', async ({
  page,
  world,
  openConsole,
}) => {
  const ops = await openConsole('/inbox', { as: await world.signInOnPhone() });
  await handleAlerts(page, world, ops, () => {});
});
