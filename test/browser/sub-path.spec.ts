import { execFileSync } from 'node:child_process';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { builtPages, checkAppBuild } from '@multipush/server/http/pages';
import { expect, test } from '@playwright/test';
import { startWorld } from '../world/world.ts';
import { body, row } from './inbox-page.ts';
import { openAppAt } from './open-app.ts';

const PUBLIC_URL = 'http://127.0.0.1/push';

test('a build for another sub-path is refused', () => {
  expect(() => checkAppBuild(builtPages, PUBLIC_URL)).toThrow('npm run build');
});

test('the app and the reference work under a sub-path, and load nothing from outside it', async ({ page }) => {
  test.slow();
  await using build = await mkdtempDisposable(join(tmpdir(), 'multipush-app-'));
  execFileSync(process.execPath, ['scripts/build.mts'], {
    cwd: 'apps/mobile',
    env: { ...process.env, PUBLIC_URL, APP_DIST: build.path },
  });
  const pages = { ...builtPages, app: build.path };
  checkAppBuild(pages, PUBLIC_URL);

  await using stack = new AsyncDisposableStack();
  const world = stack.adopt(await startWorld({ pages, settings: { PUBLIC_URL } }), (started) => started.close());
  const root = `${world.url}/push`;
  const strays: string[] = [];
  page.on(
    'request',
    (request) => request.url().startsWith('http') && !request.url().startsWith(root) && strays.push(request.url()),
  );

  const user = await world.signIn();
  await openAppAt(page, root, {}, user.session);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await user.send({ title: 'Disk almost full', content: 'On db-1' });
  await row(page, 'Disk almost full').click();
  await expect(body(page).getByText('On db-1')).toBeVisible();

  await page.goto(`${root}/docs`);
  await expect(page.getByText('Send a message', { exact: true })).toBeVisible();
  await page.goto(root);
  await expect(page).toHaveTitle(/Multipush/);
  expect(strays).toEqual([]);
});
