import { chmod, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { sendMessage } from '@multipush/contract/send';
import { startWire } from '../fakes/wire.ts';
import { query } from '../world/database.ts';
import { createDeployment } from '../world/deployment.ts';
import { freePort } from '../world/ports.ts';
import { program, scratchFolder } from './programs.ts';

/** Gives the address of the same database through it. */
async function startPgBouncer(databaseUrl, mode) {
  const url = new URL(databaseUrl);
  const [folder, port] = [await scratchFolder(), await freePort()];
  const password = url.password ? `password=${decodeURIComponent(url.password)}` : '';
  const settings = [
    '[databases]',
    `* = host=${url.hostname} port=${url.port || 5432} user=${url.username} ${password}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = any',
    `pool_mode = ${mode}`,
  ];
  await writeFile(join(folder, 'pgbouncer.ini'), settings.join('\n'));
  await chmod(folder, 0o755);
  // It refuses to run as root.
  const running = program('pgbouncer')(
    ...(process.getuid?.() === 0 ? ['-u', 'nobody'] : []),
    join(folder, 'pgbouncer.ini'),
  );
  const ended = running.catch(() => {});
  onTestFinished(async () => {
    running.child.kill('SIGKILL');
    await ended;
  });

  url.host = `127.0.0.1:${port}`;
  await expect.poll(() => query(url.href, 'select')).toHaveLength(1);
  return url.href;
}

test('PgBouncer in session mode carries sends, deliveries and live events', async () => {
  await using deployment = await createDeployment();
  const server = await deployment.start({ DATABASE_URL: await startPgBouncer(deployment.database.url, 'session') });
  const [user, receiver] = [await deployment.signIn(server.url), await startWire(() => ({}))];
  onTestFinished(() => receiver.close());
  await user.addInstance({ url: receiver.url });
  const live = await user.live();
  const sent = await user.script.call(sendMessage, {
    query: { wait: 30 },
    body: { title: 'Hi', channels: ['webhook'] },
  });
  expect([sent.deliveries, await live.item(sent.id)]).toMatchObject([[{ status: 'delivered' }], { title: 'Hi' }]);
});

test('transaction mode is refused by name', async () => {
  await using deployment = await createDeployment();
  const DATABASE_URL = await startPgBouncer(deployment.database.url, 'transaction');
  await expect(deployment.start({ DATABASE_URL })).rejects.toThrow(/^DATABASE_URL .* transaction mode: .*\n$/);
});
