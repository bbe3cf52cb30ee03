import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE } from '@multipush/server/outside/clock';
import { createDeployment } from '../world/deployment.ts';
import { seedUsers } from '../world/population.ts';
import { check, noticesPlantedLosses } from './checker.ts';
import { startCluster } from './cluster.ts';
import { options } from './options.ts';
import { startUnreliableReceiver } from './receiver.ts';
import { sendAll } from './senders.ts';
import { startSyncingClient } from './syncing-client.ts';

const USERS = 200;
const SYNCING_CLIENTS = 20;
const TIME_TO_SETTLE = 5 * MINUTE;

async function run() {
  const startedAt = Date.now();
  using receiver = await startUnreliableReceiver();
  await using deployment = await createDeployment({ SEND_RATE_PER_MINUTE: '100000' });
  const cluster = await startCluster(deployment);
  const users = await seedUsers(deployment, { users: USERS, webhooks: [receiver.url] });
  const clients = users
    .slice(0, SYNCING_CLIENTS)
    .map((user, index) => startSyncingClient(cluster.urls, user, `client ${index}`));

  let isSending = true;
  const [{ acknowledged, setbacks }] = await Promise.all([
    sendAll(cluster.urls, users).finally(() => {
      isSending = false;
      for (const client of clients) client.settle();
    }),
    cluster.harassWhile(() => isSending),
  ]);

  const evidence = { database: deployment.database, acknowledged, clients, taken: receiver.taken };
  const giveUpAt = Date.now() + TIME_TO_SETTLE;
  while ((await check(evidence)).length > 0 && Date.now() < giveUpAt) await pause(3000);
  for (const client of clients) client.stop();

  const broken = [
    ...(await check(evidence)),
    ...(await cluster.close()).map((lastWords) => `a process crashed: ${lastWords}`),
  ];
  if (setbacks[500]) broken.push(`sends answered 500: ${setbacks[500]}`);
  if (broken.length === 0 && !(await noticesPlantedLosses(evidence)))
    broken.push('the checker overlooked a planted loss');
  console.log({
    seed: options.seed,
    seconds: Math.round((Date.now() - startedAt) / 1000),
    acknowledgedSends: acknowledged.length,
    triesRepeatedAfter: setbacks,
    processFaults: cluster.faults,
    receiverFaults: receiver.mishaps,
    repeatedWebhooks: receiver.taken.values().reduce((sum, times) => sum + times - 1, 0),
  });
  return broken;
}

const broken = await run();
console.log(broken.join('\n') || 'Nothing was lost, doubled, missed or stuck. The checker noticed each planted loss.');
process.exit(broken.length === 0 ? 0 : 1);
