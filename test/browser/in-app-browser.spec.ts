import { startWire } from '../fakes/wire.ts';
import { button, dialogButton, expect, expectAccessible, test } from './fixture.ts';
import { body, row } from './inbox-page.ts';

const WARNING = 'Third-party site — proceed carefully';

/** The server trusts its own host, 127.0.0.1. The same site under the name localhost is a third party. */
async function startSite(world) {
  const site = await world.startFake(() =>
    startWire(({ url }) =>
      url.pathname === '/away'
        ? { status: 302, headers: { location: `${thirdParty}/landing` } }
        : {
            headers: { 'content-type': 'text/html' },
            text: `<html lang="en"><title>Site</title><h1>Page ${url.pathname}</h1>`,
          },
    ),
  );
  const thirdParty = site.url.replace('127.0.0.1', 'localhost');
  return { trusted: site.url, thirdParty };
}

async function expectPage(page, url) {
  await expect.poll(() => page.frame({ url })?.locator('h1').isVisible()).toBe(true);
}

test('a trusted site opens with its address and no warning', async ({ page, world, openApp }) => {
  const url = `${(await startSite(world)).trusted}/status`;
  const ops = await openApp();
  await ops.send({ title: 'Status', url });
  await row(page, 'Status').click();
  await button(page, 'Open Link').click();

  await expectPage(page, url);
  await expect(page.getByText(url)).toBeVisible();
  await expect(page.getByText(WARNING)).toBeHidden();
  await button(page, 'Close').click();
  await expect(button(page, 'Open Link')).toBeVisible();
});

test('a link in the body to a third party is warned of, and can be shared', async ({ page, world, openApp }) => {
  const url = `${(await startSite(world)).thirdParty}/offer`;
  await page.addInitScript(() => (navigator.share = async (link) => void Object.assign(window, { shared: link })));
  const ops = await openApp({ theme: 'dark' });
  await ops.send({ title: 'News', content: `See [the offer](${url})` });
  await row(page, 'News').click();
  await body(page).getByRole('link', { name: 'the offer' }).click();

  await expectPage(page, url);
  await expect(page.getByText(WARNING)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Share').click();
  await dialogButton(page, 'Share…').click();
  expect(await page.evaluate('shared')).toMatchObject({ url });
});

test('the warning follows a redirect from a trusted site', async ({ page, world, openApp }) => {
  const { trusted, thirdParty } = await startSite(world);
  const ops = await openApp();
  await ops.send({ title: 'Moved', url: `${trusted}/away` });
  await row(page, 'Moved').click();
  await button(page, 'Open Link').click();

  await expect(page.getByText(WARNING)).toBeVisible();
  await expectPage(page, `${thirdParty}/landing`);
});

test("another app's link asks first", async ({ page, openApp }) => {
  const ops = await openApp();
  await ops.send({ title: 'Call', url: 'tel:+15550100' });
  await row(page, 'Call').click();
  await button(page, 'Open Link').click();
  await expect(page.getByRole('dialog', { name: 'Open this in another app?' })).toContainText('tel:+15550100');
});
