import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PgBoss } from 'pg-boss';
import { migrate } from '@multipush/server/db/migrate';
import { createLog } from '@multipush/server/log';
import { createScratchDatabase, findPostgres, query } from './database.ts';

/** The runners' global set-up: one migrated database, which tests copy. Gives what drops it and its copies. */
export default async function createTemplate() {
  const { name, url } = await createScratchDatabase();
  await migrate(url, createLog('warn'));
  const boss = new PgBoss({ connectionString: url, supervise: false, schedule: false });
  await boss.start();
  await boss.stop();
  process.env.TEST_TEMPLATE = name;
  // Workers and the servers that tests start then compile each file only once between them.
  process.env.NODE_COMPILE_CACHE ??= join(tmpdir(), 'multipush-compile-cache');

  return async () => {
    const server = await findPostgres();
    const left = await query(server, 'select datname from pg_database where starts_with(datname, $1)', [name]);
    for (const { datname } of left) await query(server, `drop database ${datname} with (force)`);
  };
}
