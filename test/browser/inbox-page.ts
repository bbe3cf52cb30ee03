import type { Page } from '@playwright/test';
import { expect } from './fixture.ts';

export const rows = (page: Page) => page.getByTestId('message');
export const row = (page: Page, title: string) => rows(page).filter({ has: page.getByText(title, { exact: true }) });
export const unreadDots = (page: Page) => rows(page).getByRole('img', { name: 'Unread' });
export const body = (page: Page) => page.getByTitle('Message body').contentFrame();

/** The list reuses its rows, so their order in the document is not their order on the screen. */
const titles = (page: Page) =>
  rows(page).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => (element as HTMLElement).innerText.split('\n')[0]),
  );

export const expectTitles = (page: Page, expected: string[]) => expect.poll(() => titles(page)).toEqual(expected);

/** Tells the page of a tap on a notification, as its service worker does. */
export const passOnTap = (page: Page, tappedMessageId: string) =>
  page.evaluate(
    `navigator.serviceWorker.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: { tappedMessageId } })}))`,
  );
