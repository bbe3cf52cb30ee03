import type { Page } from '@playwright/test';
import { button, openTab } from './fixture.ts';

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const rowOf = (page: Page, start: string) => page.getByRole('button', { name: new RegExp(`^${start}`) });
export const clipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

export const chip = (page: Page, within: string, name: string) =>
  group(page, within).getByRole('checkbox', { name, exact: true });

export async function openFromSendTab(page: Page, name: 'Test Send' | 'Channels' | 'Token & Docs') {
  await openTab(page, 'Send');
  await button(page, name).click();
}

export async function openSend(page: Page, title: string) {
  await openTab(page, 'Send');
  await page.getByTestId('send').filter({ hasText: title }).click();
}

export async function openChannel(page: Page, name: string) {
  await openFromSendTab(page, 'Channels');
  await page.getByRole('button').getByText(name, { exact: true }).click();
}
