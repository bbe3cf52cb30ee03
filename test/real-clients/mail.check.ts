import { writeFile } from 'node:fs/promises';
import { devNull } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { worldWithMail } from '../dialects/mail.ts';
import { download, picture } from '../files/samples.ts';
import { program, scratchFolder } from './programs.ts';

const [swaks, msmtp] = [program('swaks'), program('msmtp')];

test('swaks sends a picture to a token, and is refused any other recipient', async () => {
  const { user, port } = await worldWithMail();
  const [file, bytes] = [join(await scratchFolder(), 'door.png'), picture(300_000)];
  await writeFile(file, bytes);
  const mail = [
    '--from',
    'camera@example.com',
    '--h-Subject',
    'Motion',
    '--body',
    'At the door',
    '--attach',
    `@${file}`,
  ];
  const sendTo = (name: string) => swaks('--server', `127.0.0.1:${port}`, '--to', `${name}@example.com`, ...mail);

  await sendTo(user.token);
  const message = await user.latest();
  expect(message).toMatchObject({ title: 'Motion', text: 'At the door', attachments: [{ name: 'door.png' }] });
  expect((await download(message.attachments[0])).equals(bytes)).toBe(true);
  await expect(sendTo('someone')).rejects.toMatchObject({ stdout: expect.stringContaining('550 the send token') });
});

test("msmtp sends cron's mail with the token as its password", async () => {
  const { user, port } = await worldWithMail();
  function send(password: string) {
    const server = [`--file=${devNull}`, '--host=127.0.0.1', `--port=${port}`];
    const login = ['--auth=login', '--user=cron', `--passwordeval=echo ${password}`];
    const running = msmtp(...server, ...login, '--from=root@db-1', 'ops@example.com');
    running.child.stdin.end('Subject: Cron <root@db-1> backup\n\n备份完成\n.hidden was skipped\n');
    return running;
  }

  await send(user.token);
  expect(await user.latest()).toMatchObject({
    title: 'Cron <root@db-1> backup',
    text: '备份完成\n.hidden was skipped',
  });
  await expect(send('mp_wrong')).rejects.toThrow('535');
});
