import { answerQuestions, scheduleAndCancel } from '../question-flow.ts';
import { railLink, test } from './fixture.ts';

test("an assistant's question is answered, and a message's other buttons work", async ({
  page,
  world,
  openConsole,
}) => {
  await answerQuestions(page, world, await openConsole('/inbox'), () => {});
});

test('a send is scheduled, counted against its token, listed and cancelled', async ({ page, world, openConsole }) => {
  await scheduleAndCancel(page, world, await openConsole('/log'), {
    openTestSend: () => railLink(page, 'Test Send').click(),
    openTokens: () => railLink(page, 'Token').click(),
    async openScheduled() {
      await railLink(page, 'Send log').click();
      await page.getByRole('link', { name: /^Scheduled/ }).click();
    },
  });
});
