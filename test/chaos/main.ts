import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE } from '@multipush/server/outside/clock';
import { createDeployment } from '../world/deployment.ts';
import { seedTeams, seedUsers } from '../world/population.ts';
import { check, overlookedFaults, OVERTAKEN } from './checker.ts';
import { startCluster } from './cluster.ts';
import { fileOf } from './files.ts';
import { options } from './options.ts';
import { startUnreliableReceiver } from './receiver.ts';
import { sendAll } from './senders.ts';
import { startSyncingClient } from './syncing-client.ts';

const USERS = 200;
const SYNCING_CLIENTS = 20;
const TEAMS = 10;
const TIME_TO_SETTLE = 5 * MINUTE;

async function run() {
  const startedAt = Date.now();
  using receiver = await startUnreliableReceiver();
  await using deployment = await createDeployment({ SEND_RATE_PER_MINUTE: '100000' });
  const cluster = await startCluster(deployment);
  const users = await seedUsers(deployment, { users: USERS, webhooks: [receiver.url] });
  // The teams overlap, and their members are the users whose clients sync.
  const teams = users
    .slice(SYNCING_CLIENTS, SYNCING_CLIENTS + TEAMS)
    .map(({ id }, index) => ({ id, memberIds: users.slice(index, index + 5).map((member) => member.id) }));
  await seedTeams(deployment, teams);
  const clients = users
    .slice(0, SYNCING_CLIENTS)
    .map((user, index) => startSyncingClient(cluster.urls, user, `client ${index}`));

  let isSending = true;
  const [{ acknowledged, unconfirmed, setbacks, tokenEdits }] = await Promise.all([
    sendAll(cluster.urls, users).finally(() => {
      isSending = false;
      for (const client of clients) client.settle();
    }),
    cluster.harassWhile(() => isSending),
  ]);

  const evidence = { database: deployment.database, acknowledged, unconfirmed, clients, arrivals: receiver.arrivals };
  const giveUpAt = Date.now() + TIME_TO_SETTLE;
  const maySettle = async () => (await check(evidence)).some((breach) => !breach.startsWith(OVERTAKEN));
  while ((await maySettle()) && Date.now() < giveUpAt) await pause(3000);
  for (const client of clients) client.stop();

  const broken = [
    ...(await check(evidence)),
    ...(await cluster.close()).map((lastWords) => `a process crashed: ${lastWords}`),
  ];
  if (setbacks[500]) broken.push(`requests answered 500: ${setbacks[500]}`);
  if (tokenEdits === 0) broken.push('no token edit was accepted');
  if (broken.length === 0)
    broken.push(...(await overlookedFaults(evidence)).map((fault) => `the checker overlooked planted ${fault}`));
  const taken = receiver.arrivals.filter(({ wasTaken }) => wasTaken).map(({ id }) => id);
  console.log({
    seed: options.seed,
    seconds: Math.round((Date.now() - startedAt) / 1000),
    acknowledgedSends: acknowledged.length,
    keyedSends: acknowledged.filter(({ key }) => key).length,
    sendsWithFiles: acknowledged.filter(({ title }) => fileOf(title)).length,
    delayedSends: acknowledged.filter(({ sendAt }) => sendAt).length,
    teamSends: acknowledged.filter(({ userId }) => teams.some(({ id }) => id === userId)).length,
    unconfirmedSends: unconfirmed.size,
    tokenEdits,
    triesRepeatedAfter: setbacks,
    processFaults: cluster.faults,
    receiverFaults: receiver.mishaps,
    repeatedWebhooks: taken.length - new Set(taken).size,
  });
  return broken;
}

const broken = await run();
console.log(
  broken.join('\n') ||
    'Nothing was lost, doubled, missed, stuck or out of order. The checker noticed each planted fault.',
);
process.exit(broken.length === 0 ? 0 : 1);
