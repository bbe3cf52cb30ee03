import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { signInToConsole } from '@multipush/contract/sign-in';
import type { Page } from '@playwright/test';
import type { Person } from '../../world/person.ts';
import { test as base, expect } from '../fixture.ts';

export { button, dialogButton, expect, expectAccessible } from '../fixture.ts';

interface OpenOptions {
  /** A new account by default. */
  as?: Person;
  /** One from `otherBrowser`. */
  page?: Page;
}

interface Fixtures {
  /** Signs a browser in by its cookie and opens a page, such as `/inbox`. */
  openConsole: (path: string, options?: OpenOptions) => Promise<Person>;
  /** A page that shares no cookie with the others. */
  otherBrowser: () => Promise<Page>;
}

/** A test also fails if the console breaks its own content policy, or asks any other host for anything. */
export const test = base.extend<Fixtures>({
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  permissions: ({}, provide) => provide(['clipboard-read', 'clipboard-write']),

  page: async ({ page }, provide) => {
    const breaches: string[] = [];
    await page.exposeFunction('onBreach', (what: string) => breaches.push(what));
    await page.addInitScript("addEventListener('securitypolicyviolation', (event) => onBreach(event.blockedURI))");
    page.on('request', (request) => new URL(request.url()).hostname !== '127.0.0.1' && breaches.push(request.url()));
    await provide(page);
    expect(breaches).toEqual([]);
  },

  openConsole: ({ world, page: mainPage }, provide) =>
    provide(async (path, { as, page = mainPage } = {}) => {
      const person = as ?? (await world.signIn());
      const { address } = person;
      const data = { address, code: await world.admin('sign-in-code', address), consentAt: new Date().toISOString() };
      await page.request.post(world.url + signInToConsole.path, {
        data,
        headers: { origin: world.url },
        failOnStatusCode: true,
      });
      await page.goto(`${world.url}/#${path}`);
      await expect(page.locator('h1')).toBeAttached();
      return person;
    }),

  otherBrowser: async ({ world: _world, browser }, provide) => {
    await using opened = new AsyncDisposableStack();
    await provide(async () => opened.use(await browser.newContext()).newPage());
  },
});

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const section = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
export const railLink = (page: Page, name: string) => page.getByRole('navigation').getByRole('link', { name });
export const choose = (page: Page, option: string) =>
  page.getByRole('radiogroup').getByText(option, { exact: true }).click();
export const copied = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

export async function runCopiedCurl(page: Page, copyButton: string) {
  await page.getByRole('button', { name: copyButton }).click();
  await expect.poll(() => copied(page)).toContain(`curl ${new URL(page.url()).origin}/`);
  await promisify(execFile)('sh', ['-c', await copied(page)], { env: { PATH: process.env.PATH } });
}
