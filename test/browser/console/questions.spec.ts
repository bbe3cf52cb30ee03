import { rows } from '../inbox-page.ts';
import { answerQuestions, guardTypedReply, scheduleAndCancel } from '../question-flow.ts';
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

test('a typed reply is not discarded unasked', async ({ page, openConsole }) => {
  const ops = await openConsole('/inbox');
  await ops.send({ title: 'Firing: disk', key: 'disk', allowReply: true });
  await rows(page).click();
  await page.getByRole('textbox', { name: 'Reply' }).fill('On my way');
  await guardTypedReply(page, ops);
});
