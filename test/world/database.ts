import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from '@multipush/server/settings/startup-error';

export async function query(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export function withDatabase(serverUrl: string, name: string) {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

/** DATABASE_URL, or the local server under the role that Linux packages or Homebrew give it. */
export async function findPostgres() {
  const { DATABASE_URL } = process.env;
  const local = ['postgres', userInfo().username].map((role) => `postgres://${role}@127.0.0.1:5432`);
  const candidates = (DATABASE_URL ? [DATABASE_URL] : local).map((url) => withDatabase(url, 'postgres'));
  let fault = '';
  for (const url of candidates) {
    try {
      await query(url, 'select');
      return url;
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      fault ||= `${new URL(url).host} (${message || code})`;
    }
  }
  throw new StartupError(
    `Cannot use PostgreSQL at ${fault}: start it, or set DATABASE_URL to postgres://user:password@host/multipush_dev.`,
  );
}

/** Under a test runner it starts as a copy of the run's template, and elsewhere empty. */
export async function createScratchDatabase(template = process.env.TEST_TEMPLATE ?? 'template1') {
  const server = await findPostgres();
  const name = `${process.env.TEST_TEMPLATE ?? 'multipush_scratch'}_${randomBytes(6).toString('hex')}`;
  await query(server, `create database ${name} template ${template}`);
  const url = withDatabase(server, name);
  return {
    name,
    url,
    query: (text: string, values?: unknown[]) => query(url, text, values),
    drop: async () => {
      await query(server, `drop database ${name} with (force)`);
    },
  };
}
