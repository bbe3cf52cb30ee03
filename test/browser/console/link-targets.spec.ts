import { formTeam } from '../../teams/scene.ts';
import { expect, heading, section, test } from './fixture.ts';

test.use({ viewport: { width: 1280, height: 500 }, worldOptions: { settings: { FILE_MB_PER_ACCOUNT: '1' } } });

const link = (page, name) => page.getByRole('link', { name, exact: true });

async function openUnkeptFile(page, world, { token }) {
  const file = { name: 'core.dump', mimeType: 'application/octet-stream', buffer: Buffer.alloc(2 ** 21) };
  const reply = await page.request.post(`${world.url}/api/send`, {
    headers: { authorization: `Bearer ${token}` },
    multipart: { title: 'Crash', file },
  });
  await page.goto(`${world.url}/#/inbox/${(await reply.json()).id}`);
}

test("Free room leads to the account's files, and holds them in sight until the reader moves on", async ({
  page,
  world,
  openConsole,
}) => {
  const ops = await world.signIn();
  for (let phone = 0; phone < 6; phone++) await world.signInOnPhone({ address: ops.address });
  const devices = Promise.withResolvers<void>();
  await page.route('**/api/devices', (route) => devices.promise.then(() => route.continue()));
  await openUnkeptFile(page, world, await openConsole('/inbox', { as: ops }));
  await link(page, 'Free room').click();
  await expect(heading(page, 'Files')).toBeInViewport();
  devices.resolve();
  const phones = section(page, 'Devices').getByRole('group', { name: 'Pixel 9' });
  await expect(phones).toHaveCount(6);
  await expect(heading(page, 'Files')).toBeInViewport();

  await heading(page, 'Sign-in methods').click();
  await world.signInOnPhone({ address: ops.address });
  await expect(phones).toHaveCount(7);
  await expect(heading(page, 'Sign-in methods')).toBeInViewport();
});

test("and to a team's files", async ({ page, world, openConsole }) => {
  const ops = await world.signIn();
  const team = await formTeam(world, [ops]);
  await openConsole('/inbox', { as: ops });
  await openUnkeptFile(page, world, team);
  await link(page, 'Free room').click();
  await expect(heading(page, 'Platform')).toBeVisible();
  await expect(heading(page, 'Files')).toBeInViewport();
});

test('Manage devices leads to the devices', async ({ page, openConsole }) => {
  await openConsole('/channels/app');
  await link(page, 'Manage devices').click();
  await expect(heading(page, 'Devices')).toBeInViewport();
});
