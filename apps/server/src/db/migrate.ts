import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Logger } from 'pino';
import { fromRoot } from '../root.ts';
import { StartupError } from '../settings/startup-error.ts';
import { openDatabase, type Db } from './database.ts';

const folder = fromRoot('apps/server/migrations');

async function getMigrations() {
  const fromFile = (name: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(join(folder, name), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries((await readdir(folder)).map((name) => [name, fromFile(name)]));
}

async function checkReachable(db: Db, url: string) {
  try {
    await sql`select`.execute(db);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    const place = URL.parse(url)?.host || 'its socket';
    throw new StartupError(
      `Cannot use PostgreSQL at ${place} (${message || code}): start it, or correct DATABASE_URL.`,
    );
  }
}

const backendOf = async (db: Db) =>
  (await sql<{ pid: number }>`select pg_backend_pid() as pid`.execute(db)).rows[0]?.pid;

/** Live events, session settings and prepared statements all need each connection to keep a backend of its own. */
async function checkSessionsAreKept(db: Db) {
  const [first, other, again] = await db
    .connection()
    .execute(async (held) => [await backendOf(held), await backendOf(db), await backendOf(held)]);
  if (first === again && first !== other) return;
  throw new StartupError(
    'DATABASE_URL leads to a pooler in transaction mode: set its pool_mode to session, or connect to PostgreSQL directly.',
  );
}

/** The migrator reads the whole catalogue twice before it finds that there is nothing to do. */
async function isUpToDate(db: Db) {
  const applied = await sql<{ name: string }>`select name from kysely_migration`.execute(db).catch(() => undefined);
  return isDeepStrictEqual(new Set(applied?.rows.map(({ name }) => name)), new Set(await readdir(folder)));
}

/** Safe to run from several processes at once: the migrator holds a lock. */
export async function migrate(url: string, log: Logger) {
  await using db = openDatabase(url, log, { max: 2, query_timeout: undefined, pipeline: false });
  await checkReachable(db, url);
  await checkSessionsAreKept(db);
  if (await isUpToDate(db)) return;
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
