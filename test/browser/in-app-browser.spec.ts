import { startWire } from '../fakes/wire.ts';
import { freePort } from '../world/ports.ts';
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
            text: `<html lang="en"><title>Site</title><h1>Page ${url.pathname}</h1><a href="${site.url}/next">Onward</a>`,
          },
    ),
  );
  const thirdParty = site.url.replace('127.0.0.1', 'localhost');
  return { site, trusted: site.url, thirdParty };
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

test('the bar stops naming a third party that has been left, by a redirect or by a link', async ({
  page,
  world,
  openApp,
}) => {
  const { trusted, thirdParty } = await startSite(world);
  const shortener = await world.startFake(() =>
    startWire(() => ({ status: 302, headers: { location: `${trusted}/landing` } })),
  );
  const ops = await openApp();
  await ops.send({
    title: 'News',
    content: `[short](${shortener.url.replace('127.0.0.1', 'localhost')}) [long](${thirdParty}/offer)`,
  });
  await row(page, 'News').click();
  const elsewhere = page.getByRole('heading', { name: 'Another page' });

  await body(page).getByRole('link', { name: 'short' }).click();
  await expect(elsewhere).toBeVisible();
  await button(page, 'Close').click();

  await body(page).getByRole('link', { name: 'long' }).click();
  await expectPage(page, `${thirdParty}/offer`);
  await expect(page.getByRole('heading', { name: new URL(thirdParty).host })).toBeVisible();
  await page
    .frame({ url: `${thirdParty}/offer` })
    .getByRole('link')
    .click();
  await expectPage(page, `${trusted}/next`);
  await expect(elsewhere).toBeVisible();
});

test('a dead or hanging host gives an error, and Reload gets the page once it is back', async ({
  page,
  world,
  openApp,
}) => {
  const { site, thirdParty } = await startSite(world);
  await page.clock.install();
  const ops = await openApp();
  await ops.send({
    title: 'Outage',
    content: `[dead](http://127.0.0.1:${await freePort()}/) [hanging](${thirdParty}/status)`,
  });
  await row(page, 'Outage').click();
  const failure = page.getByText("This page didn't load");

  await body(page).getByRole('link', { name: 'dead' }).click();
  await expect(failure).toBeVisible();
  await button(page, 'Close').click();

  site.misbehave('hang');
  await body(page).getByRole('link', { name: 'hanging' }).click();
  await expect(button(page, 'Reload')).toBeVisible();
  await expect.poll(() => page.clock.fastForward(5000).then(() => failure.isVisible())).toBe(true);
  site.misbehave(undefined);
  await button(page, 'Reload').click();
  await expectPage(page, `${thirdParty}/status`);
});

test('a double tap opens one screen, and closes one', async ({ page, world, openApp }) => {
  const doubleTap = (control) => control.evaluate((element) => [element.click(), element.click()]);
  const ops = await openApp();
  await ops.send({ title: 'Status', url: `${(await startSite(world)).trusted}/status` });
  await doubleTap(row(page, 'Status'));
  await doubleTap(button(page, 'Open Link'));
  await expect(page.locator('[aria-label=Reload]')).toHaveCount(1);
  await doubleTap(button(page, 'Close'));
  await expect(button(page, 'Open Link')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Status')).toBeVisible();
});

test("a sheet stays above a keyboard that covers the page, as WebKit's does", async ({ page, world, openApp }) => {
  const ops = await openApp();
  await ops.send({ title: 'Status', url: `${(await startSite(world)).trusted}/status` });
  await row(page, 'Status').click();
  await button(page, 'Open Link').click();
  await button(page, 'Share').click();
  await page.evaluate(`
    Object.defineProperty(visualViewport, 'height', { value: 500 });
    visualViewport.dispatchEvent(new Event('resize'));`);
  const lastRow = dialogButton(page, 'Open in browser');
  await expect
    .poll(() => lastRow.evaluate((element) => element.getBoundingClientRect().bottom))
    .toBeLessThanOrEqual(500);
});

test("another app's link asks first", async ({ page, openApp }) => {
  const ops = await openApp();
  await ops.send({ title: 'Call', url: 'tel:+15550100' });
  await row(page, 'Call').click();
  await button(page, 'Open Link').click();
  await expect(page.getByRole('dialog', { name: 'Open this in another app?' })).toContainText('tel:+15550100');
});

test('the question about a long link keeps its buttons in sight on a small phone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const ops = await openApp();
  await ops.send({ title: 'Write', url: `mailto:ops@example.com?body=${'Disk%20full%20'.repeat(60)}` });
  await row(page, 'Write').click();
  await button(page, 'Open Link').click();
  for (const name of ['Cancel', 'Open']) await expect(dialogButton(page, name)).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});
