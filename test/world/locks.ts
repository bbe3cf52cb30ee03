import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A connection of the test's own, which ends with it. */
export async function connectTo(databaseUrl: string) {
  const client = new pg.Client(databaseUrl).on('error', () => {});
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Keeps the locks that `statement` takes until the connection that it gives is ended. */
export async function holdLocks(databaseUrl: string, statement: string) {
  const holder = await connectTo(databaseUrl);
  await holder.query(`begin; ${statement}`);
  return holder;
}

export const holdInbox = (world, { id }) =>
  holdLocks(world.environment.DATABASE_URL, `select from inboxes where user_id = '${id}' for update`);

/** How many statements are waiting for a lock. */
export const lockWaits = async (query) =>
  (await query(`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`)).length;
