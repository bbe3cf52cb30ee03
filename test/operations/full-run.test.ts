import { expect, onTestFinished, test } from 'vitest';
import { listHeartbeats } from '@multipush/contract/heartbeats';
import { sendMessage } from '@multipush/contract/send';
import { requestSignInCode, signInWithCode } from '@multipush/contract/sign-in';
import { listOwnTopics } from '@multipush/contract/topics';
import { createLog } from '@multipush/server/log';
import { DEMO, seed } from '../../dev/seed/seed.ts';
import { createDevService } from '../../dev/server.ts';
import { startStandIns } from '../../dev/stand-ins.ts';
import { createClient } from '../world/client.ts';
import { createScratchDatabase } from '../world/database.ts';
import { createPerson } from '../world/person.ts';
import { freePort } from '../world/ports.ts';

const PUSH_TOKEN = 'the-push-token-of-this-phone';
const BODY = 'the-body-of-this-message';

async function dump(database) {
  const tables = await database.query(
    "select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss')",
  );
  return JSON.stringify(
    await database.query(tables.map(({ name }) => `select t::text from ${name} t`).join(' union all ')),
  );
}

test('in the dev set-up one send is delivered on all 22 channels, and no secret is left in the log or the database', async () => {
  const database = await createScratchDatabase();
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const [codes, logs]: string[][] = [[], []];
  const standIns = await startStandIns(url, ({ text }) => codes.push(text.slice(0, 6)));
  const log = createLog('debug', { write: (line) => logs.push(line) });
  const service = await createDevService(
    { DATABASE_URL: database.url, PUBLIC_URL: url, PORT: String(port) },
    standIns,
    { log },
  );
  await service.start();
  onTestFinished(async () => {
    await standIns.close();
    await service.stop();
    await database.drop();
  });
  await seed(service, standIns);

  const anyone = createClient(url);
  await anyone.call(requestSignInCode, { body: { address: DEMO } });
  const device = { name: 'Phone', platform: 'ios', push: { provider: 'apns', token: PUSH_TOKEN } } as const;
  const body = { address: DEMO, code: codes.at(-1), device, consentAt: new Date().toISOString() };
  const demo = await createPerson(url, await anyone.call(signInWithCode, { body }));
  await anyone.call(requestSignInCode, { body: { address: 'unspent@example.com' } });
  for (const path of [`/bark/${demo.token}/${BODY}`, `/no-such-route/${demo.token}`]) await anyone.fetch(path);

  const channels = service.parts.channels.all.map(({ type }) => type);
  const { deliveries } = await demo.script.call(sendMessage, {
    query: { wait: 30 },
    body: { content: BODY, channels },
  });
  expect(deliveries.map(({ status, note }) => note ?? status)).toEqual(Array(22).fill('delivered'));

  const secrets = [
    demo.token,
    demo.session.accessToken,
    demo.session.refreshToken,
    PUSH_TOKEN,
    (await demo.call(listHeartbeats)).items[0].url.split('/').at(-1),
    (await demo.call(listOwnTopics)).items[0].inviteCode,
    ...standIns.robots.flatMap(({ key, instance }: any) => [key, instance.secret]).filter(Boolean),
    ...[standIns.wechat, standIns.qq, standIns.clawbot].flatMap((provider) => provider.secrets()),
  ];
  const kept = logs.join('') + (await dump(database));
  expect(secrets.filter((secret) => kept.includes(secret))).toEqual([]);
  expect(codes.filter((code) => new RegExp(`(?<![\\w.])${code}\\b`).test(kept))).toEqual([]);
  expect(logs.join('')).not.toContain(BODY);
});
