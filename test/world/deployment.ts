import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { signInWithCode } from '@multipush/contract/sign-in';
import type { Environment } from '@multipush/server/settings/settings';
import manifest from '../../package.json' with { type: 'json' };
import { createClient } from './client.ts';
import { createScratchDatabase } from './database.ts';
import { createPerson } from './person.ts';
import { freePort } from './ports.ts';

const startFlags = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'));
const entry = (name: string) => fileURLToPath(import.meta.resolve(`@multipush/server/${name}`));

/** The arguments that a checkout's `npm start` gives to Node. */
async function startArgumentsOf(checkout: string) {
  const { scripts }: typeof manifest = JSON.parse(await readFile(join(checkout, 'package.json'), 'utf8'));
  const [, ...words] = scripts.start.split(' ');
  return words.map((word) => (word.startsWith('--') ? word : join(checkout, word)));
}

export const THIS_CHECKOUT = join(import.meta.dirname, '../..');

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;

/** The production entry as real processes, on a database of their own and the real clock. */
export async function createDeployment(settings: Environment = {}) {
  const database = await createScratchDatabase();
  const stoppers: (() => Promise<unknown>)[] = [];
  const environment = {
    DATABASE_URL: database.url,
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: 'http://127.0.0.1',
    OUTBOUND_ALLOW_CIDRS: '127.0.0.1/32',
    ...settings,
  };
  // Away from the repository, whose .env is the developer's.
  const optionsWith = (more: Environment) => ({
    cwd: tmpdir(),
    env: {
      PGPASSWORD: process.env.PGPASSWORD,
      NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE,
      ...environment,
      ...more,
    },
  });

  const admin = async (words: string[], more: Environment = {}) =>
    (await promisify(execFile)(process.execPath, [entry('admin'), ...words], optionsWith(more))).stdout;

  /** Runs this source, or a `checkout` as its `npm start` would. Rejects with the output of a process that exits. */
  async function start(more: Environment = {}, checkout?: string) {
    const port = more.PORT ?? String(await freePort());
    const args = checkout ? await startArgumentsOf(checkout) : [...startFlags, entry('main')];
    const child = spawn(process.execPath, args, optionsWith({ ...more, PORT: port }));
    const exited = once(child, 'close').then(([code]) => code as number | null);
    const kill = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), exited);
    stoppers.push(kill);

    let output = '';
    await new Promise<void>((resolve, reject) => {
      void exited.then(() => reject(new Error(output)));
      for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text: string) => {
          output += text;
          if (text.includes('Multipush is ready')) resolve();
        });
      }
    });
    return { url: `http://127.0.0.1:${port}`, port, pid: child.pid ?? 0, output: () => output, kill };
  }

  return {
    database,
    environment,
    admin,
    start,

    async signIn(url: string, address = 'ops@example.com') {
      const body = { address, code: await admin(['sign-in-code', address]), consentAt: new Date().toISOString() };
      return createPerson(url, await createClient(url).call(signInWithCode, { body }));
    },

    async [Symbol.asyncDispose]() {
      await Promise.all(stoppers.map((stop) => stop()));
      await database.drop();
    },
  };
}
