import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Logger } from 'pino';
import { StartupError } from '../settings/startup-error.ts';
import { openDatabase, type Db } from './database.ts';

const folder = new URL('../../migrations/', import.meta.url);

async function getMigrations() {
  const fromFile = (name: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(new URL(name, folder), 'utf8')).execute(db);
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

/** Safe to run from several processes at once: the migrator holds a lock. */
export async function migrate(url: string, log: Logger) {
  await using db = openDatabase(url, log, { max: 1, query_timeout: undefined, pipeline: false });
  await checkReachable(db, url);
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
