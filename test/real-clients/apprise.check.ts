import { expect } from 'vitest';
import { test } from '../dialects/reader.ts';
import { program } from './programs.ts';

const apprise = program('apprise');
const [title, body] = ['磁盘告警', 'R&D disk is 95% full'];

test.for([
  { url: 'gotify://HOST/gotify/TOKEN', priority: 'normal' },
  { url: 'gotify://HOST/gotify/TOKEN?priority=emergency&format=markdown', priority: 'urgent' },
  // Without its mode, a mistake in the address would send to ntfy.sh.
  { url: 'ntfy://HOST/TOKEN?mode=private&priority=max', priority: 'urgent' },
  { url: 'ntfy://ops:TOKEN@HOST/backups?mode=private', priority: 'normal' },
  { url: 'bark://HOST/TOKEN?level=timeSensitive', priority: 'high' },
  { url: 'mmost://HOST/slack/TOKEN', priority: 'normal' },
  { url: 'json://HOST/hooks/json/TOKEN', priority: 'normal' },
])('Apprise sends to $url, and notices a wrong token', async ({ url, priority }, { world, user }) => {
  const notify = (token: string) =>
    apprise('--title', title, '--body', body, url.replace('HOST', new URL(world.url).host).replace('TOKEN', token));

  await notify(user.token);
  expect(await user.latest()).toMatchObject({ title, priority, text: expect.stringContaining(body) });
  await expect(notify('mp_wrong')).rejects.toMatchObject({ code: 1 });
});
