import { expect } from 'vitest';
import { test } from '../world/fixture.ts';
import { watch } from './watch.ts';

const from = (agent: string, method = 'GET') => ({ method, headers: { 'user-agent': agent } });

test("a chat's preview of a heartbeat's URL neither raises its alert nor ends it", async ({ world }) => {
  const { ping, calls, open } = await watch(world);
  const preview = (suffix: string) =>
    Promise.all(
      [
        'Slackbot-LinkExpanding 1.0 (+https://api.slack.com/robots)',
        'TelegramBot (like TwitterBot)',
        'Mozilla/5.0 (compatible; Discordbot/2.0; +https://discordapp.com)',
        'DingTalkBot-LinkService/1.0',
        'Mattermost-Bot/1.1',
      ].map((agent) => ping(suffix, from(agent))),
    );

  await preview('/fail');
  // As the server asks for a message's picture.
  await ping('/fail', { method: 'GET', headers: { accept: 'image/*' } });
  expect(await open()).toEqual([]);

  await ping('/fail', from('backup-bot/1.0'));
  await preview('');
  expect([(await open()).length, (await calls()).length]).toEqual([1, 1]);

  // A slash command posts under the same name as a preview.
  await ping('', from('Mattermost-Bot/1.1', 'POST'));
  expect(await open()).toEqual([]);
});
