import { setTimeout as pause } from 'node:timers/promises';
import { startDatabaseProxy } from '../world/database-proxy.ts';
import { THIS_CHECKOUT, type Deployment } from '../world/deployment.ts';
import { chance, choose } from './options.ts';

const PROCESSES = 3;
const FAULTS = ['kill', 'cut', 'stall'] as const;

async function startMember(deployment: Deployment) {
  const proxy = await startDatabaseProxy(deployment.database.url);
  let server = await deployment.start({ DATABASE_URL: proxy.url }, THIS_CHECKOUT);
  const crashes: string[] = [];

  async function stop() {
    // Only a process that has already exited by itself has an exit code.
    if ((await server.kill('SIGKILL')) !== null) crashes.push(server.output().slice(-2000));
  }

  const lasting = (begin: () => void) => async (ms: number) => {
    begin();
    await pause(ms);
    proxy.mend();
  };

  return {
    url: server.url,
    crashes,
    cut: lasting(proxy.cut),
    stall: lasting(proxy.stall),
    async kill() {
      await stop();
      server = await deployment.start({ DATABASE_URL: proxy.url, PORT: server.port }, THIS_CHECKOUT);
    },
    async close() {
      await stop();
      proxy[Symbol.dispose]();
    },
  };
}

/** Three production processes, each behind a database proxy of its own. */
export async function startCluster(deployment: Deployment) {
  const members = await Promise.all(Array.from({ length: PROCESSES }, () => startMember(deployment)));
  const faults = { kill: 0, cut: 0, stall: 0 };

  return {
    urls: members.map(({ url }) => url),
    faults,

    /** One fault after another, some longer than the server's own timeouts, and every kind at least once. */
    async harassWhile(shouldGoOn: () => boolean) {
      for (let turn = 0; turn < FAULTS.length || shouldGoOn(); turn++) {
        await pause(300 + chance(`calm ${turn}`) * 1200);
        const fault = FAULTS[turn % FAULTS.length]!;
        faults[fault]++;
        await choose(members, `victim ${turn}`)[fault](chance(`length ${turn}`) * (fault === 'stall' ? 8000 : 2000));
      }
    },

    /** Gives the last words of any process that died without being killed. */
    async close() {
      await Promise.all(members.map((member) => member.close()));
      return members.flatMap(({ crashes }) => crashes);
    },
  };
}
