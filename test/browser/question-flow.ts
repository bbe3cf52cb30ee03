import { Client, StreamableHTTPClientTransport } from '@modelcontextprotocol/client';
import { answerQuestion, getAnswer } from '@multipush/contract/questions';
import type { Page } from '@playwright/test';
import { bearer } from '../world/client.ts';
import type { Person } from '../world/person.ts';
import type { World } from '../world/world.ts';
import { button, dialogButton, expect, expectAccessible } from './fixture.ts';

/** From the inbox, in the app or the console. */
export async function answerQuestions(page: Page, world: World, user: Person, backToInbox: () => unknown) {
  const row = (title: string) => page.getByTestId('message').filter({ hasText: title });
  const card = page.getByRole('region', { name: 'Question' });
  const actions = [
    { id: 'go', label: 'Deploy' },
    { id: 'stop', label: 'Not today' },
  ];

  const assistant = new Client({ name: 'test', version: '1' });
  const requestInit = { headers: bearer(user.token) };
  await assistant.connect(new StreamableHTTPClientTransport(new URL(`${world.url}/mcp`), { requestInit }));
  const asking = assistant.callTool({
    name: 'ask_user',
    arguments: {
      title: 'Ship 2.4?',
      content: 'All **214** tests pass.',
      actions,
      allowReply: true,
      answerWithinSeconds: 900,
    },
  });
  await expect(row('Ship 2.4?')).toContainText('Needs an answer');
  await row('Ship 2.4?').click();
  await card.getByLabel('Reply').fill('先灰度 10%');
  await expectAccessible(page);
  await button(page, 'Deploy').click();
  expect((await asking).structuredContent).toMatchObject({ answer: { action: 'go', text: '先灰度 10%' } });
  await assistant.close();
  await expect(card).toHaveText(/^Answered: Deploy.*\d\d:\d\d先灰度 10%$/);
  await backToInbox();
  await expect(row('Ship 2.4?')).toContainText('Answered');

  const door = await world.startReceiver();
  const others = [
    { label: 'Copy the code of the side door', copy: '4821' },
    { label: 'Ring the bell', request: { url: door.url } },
  ];
  const params = await user.send({ title: 'Let them in?', actions: [actions[1]!, ...others] });
  await row('Let them in?').click();
  const { host } = new URL(door.url);
  await expect(page.getByText(`Calls ${host}`)).toBeVisible();
  await button(page, 'Ring the bell').click();
  await expect(page.getByText(`${host} answered HTTP 200`)).toBeVisible();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy the code of the side door').click();
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toBe('4821');

  await page.context().setOffline(true);
  await expect(card).toContainText('Reconnect to answer');
  await expect(button(page, 'Not today')).toBeDisabled();
  await page.context().setOffline(false);
  expect((await user.call(getAnswer, { params })).answer).toBeNull();
  await user.call(answerQuestion, { params, body: { action: 'stop' } });
  await expect(card).toContainText('Answered: Not today');
  await expect(card.getByRole('button')).toHaveCount(0);
  expect(door.calls).toHaveLength(1);
  await backToInbox();

  await user.send({ title: 'Too late?', actions, answerWithinSeconds: 1 });
  await expect(row('Too late?')).toContainText('Expired');
}

interface Ways {
  openTestSend: () => unknown;
  openTokens: () => unknown;
  openScheduled: () => unknown;
}

export async function scheduleAndCancel(page: Page, world: World, user: Person, ways: Ways) {
  await user.send({ title: 'Renew the certificate', delaySeconds: 86_400 });
  await ways.openTestSend();
  await page.getByLabel('Title', { exact: true }).fill('Lunch?');
  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByLabel('Answer buttons').fill('Yes，No');
  await page.getByLabel('Send after (minutes)').fill('2');
  await button(page, 'Send').click();
  await expect(page.getByText(/^Scheduled for /)).toBeVisible();

  await page.keyboard.press('Escape');

  await ways.openTokens();
  await button(page, 'Regenerate').click();
  await expect(page.getByRole('dialog')).toContainText('Its 2 scheduled sends will be cancelled.');
  await dialogButton(page, 'Cancel').click();

  await ways.openScheduled();
  await button(page, 'Cancel “Renew the certificate”').click();
  await dialogButton(page, 'Cancel send').click();
  await expect(page.getByText('Send cancelled')).toBeVisible();
  await world.advance({ minutes: 2 });
  await expect(page.getByText('Nothing is scheduled')).toBeVisible();
  expect((await user.inbox()).items).toMatchObject([{ title: 'Lunch?', question: { answer: null } }]);
}

/** From an open question with the key `disk`, whose reply holds "On my way". */
export async function guardTypedReply(page: Page, user: Person) {
  const replies = page.getByRole('textbox', { name: 'Reply' });
  const occurrence = page.getByRole('button', { name: 'Still firing: disk' });
  await user.send({ title: 'Still firing: disk', key: 'disk', allowReply: true });
  await occurrence.click();
  await expect(replies).toHaveCount(2);
  await button(page, 'Show').click();
  await dialogButton(page, 'Keep editing').click();
  await expect(replies.first()).toHaveValue('On my way');

  await replies.last().fill('Nearly there');
  await occurrence.click();
  await dialogButton(page, 'Keep editing').click();
  await expect(replies.last()).toHaveValue('Nearly there');
  await occurrence.click();
  await dialogButton(page, 'Discard').click();
  await expect(replies).toHaveCount(1);

  await button(page, 'Show').click();
  await dialogButton(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Still firing: disk' })).toBeVisible();
}
