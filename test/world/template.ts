import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PgBoss } from 'pg-boss';
import { migrate } from '@multipush/server/db/migrate';
import { createLog } from '@multipush/server/log';
import { createScratchDatabase } from './database.ts';

/** The runners' global set-up: one migrated database, which each test copies. Gives the function that drops it. */
export default async function createTemplate() {
  const { name, url, drop } = await createScratchDatabase();
  await migrate(url, createLog('warn'));
  const boss = new PgBoss({ connectionString: url, supervise: false, schedule: false });
  await boss.start();
  await boss.stop();
  process.env.TEST_TEMPLATE = name;
  // Workers and the servers that tests start then compile each file only once between them.
  process.env.NODE_COMPILE_CACHE ??= join(tmpdir(), 'multipush-compile-cache');
  return drop;
}
