import { button, openTab, test } from './fixture.ts';
import { answerQuestions, scheduleAndCancel } from './question-flow.ts';

test("an assistant's question is answered, and a message's other buttons work", async ({ page, world, openApp }) => {
  await answerQuestions(page, world, await openApp(), () => button(page, 'Back').click());
});

test('a send is scheduled, counted against its token, listed and cancelled', async ({ page, world, openApp }) => {
  async function openFromSendTab(name: RegExp) {
    if (await button(page, 'Back').isVisible()) await button(page, 'Back').click();
    await openTab(page, 'Send');
    await page.getByRole('button', { name }).click();
  }
  await scheduleAndCancel(page, world, await openApp(), {
    openTestSend: () => openFromSendTab(/^Test Send/),
    openTokens: () => openFromSendTab(/^Token & Docs/),
    openScheduled: () => openFromSendTab(/^Scheduled/),
  });
});
