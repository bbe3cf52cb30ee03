import { resolve } from 'node:path';
import { expect, test } from './fixture.ts';

test.use({ worldOptions: { pages: { app: resolve('dev/pages/app'), console: resolve('dev/pages/console') } } });

test("under npm run dev, the server's links lead on to the bundlers' ports", async ({ page, world }) => {
  const port = Number(new URL(world.url).port);
  await page.route(
    (url) => url.origin !== world.url,
    (route) => route.fulfill({ body: 'A bundler' }),
  );
  for (const [path, hash, offset] of [
    ['/app/', '#pair=482913572046', 1],
    ['/', '#/link/secret', 2],
  ] as const) {
    await page.goto(world.url + path + hash, { waitUntil: 'commit' });
    await expect(page).toHaveURL(`http://127.0.0.1:${port + offset}/${hash}`);
  }
});
