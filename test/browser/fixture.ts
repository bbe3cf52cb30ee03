import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import type axe from 'axe-core';
import type { Person } from '../world/person.ts';
import { startWorld, type World, type WorldOptions } from '../world/world.ts';
import { openAppAt, pages, type Look } from './open-app.ts';

export { expect };

interface OpenOptions extends Look {
  /** Whose account the app is signed in to, as a device of its own. A new account by default. */
  as?: Person;
  /** Another page, as from `browser.newPage()`. */
  page?: Page;
}

interface Fixtures {
  /** Give settings and fakes with `test.use({ worldOptions })`. */
  worldOptions: WorldOptions<any>;
  world: World & Record<string, any>;
  /** Opens the Inbox. The person that it gives is the same account on another device. */
  openApp: (options?: OpenOptions) => Promise<Person>;
  /** Opens Sign-In, with consent already given. */
  openSignIn: (options?: Omit<OpenOptions, 'as'>) => Promise<void>;
}

/** Each test has its own server, and fails on a fault that the server logs or an error that the page leaves uncaught. */
export const test = base.extend<Fixtures>({
  worldOptions: [{}, { option: true }],

  world: async ({ worldOptions }, provide) => {
    const world = await startWorld({ pages, startAt: new Date().toISOString(), ...worldOptions });
    await provide(world);
    await world.close();
    expect(world.faults()).toEqual([]);
  },

  // Naming the world here makes it outlive the page.
  page: async ({ world: _world, page }, provide) => {
    const uncaught: Error[] = [];
    page.on('pageerror', (error) => uncaught.push(error));
    await provide(page);
    expect(uncaught).toEqual([]);
  },

  openApp: ({ world, page: mainPage }, provide) =>
    provide(async ({ as, page = mainPage, ...look } = {}) => {
      const person = as ?? (await world.signIn());
      const { session } = await world.signIn({ address: person.address, device: { name: 'Web app', platform: 'web' } });
      await openAppAt(page, world.url, look, session);
      if (session.user.status === 'active') await expect(page.getByRole('tab').first()).toBeVisible();
      return person;
    }),

  openSignIn: ({ world, page: mainPage }, provide) =>
    provide(({ page = mainPage, ...look } = {}) => openAppAt(page, world.url, look)),
});

const axeSource = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');
const WCAG: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

/** The builder reaches into frames, but loads axe afresh at least twice a scan, which takes longer than scanning. */
async function scan(page: Page) {
  if (page.frames().length > 1) return new AxeBuilder({ page, axeSource }).options(WCAG).analyze();
  if (await page.evaluate('!window.axe')) await page.evaluate(axeSource);
  return page.evaluate<Pick<axe.AxeResults, 'violations'>>(
    `axe.run(${JSON.stringify(WCAG)}).then(({ violations }) => ({ violations }))`,
  );
}

/** Scans what the page shows now against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  const { violations } = await scan(page);
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary }))),
  ).toEqual([]);
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const dialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
