import pg from 'pg';
import { createScratchDatabase } from './database.ts';

/** Any change to the schema or to the database's settings gives another value, as it writes a row of a catalogue. */
const SCHEMA_VERSION = `
  select count(*) || ':' || sum(xmin::text::bigint) from (
    select xmin from pg_class where relnamespace = to_regnamespace('public')
    union all select xmin from pg_constraint where connamespace = to_regnamespace('public')
    union all select xmin from pg_proc where pronamespace = to_regnamespace('public')
    union all select a.xmin from pg_attribute a join pg_class c on c.oid = attrelid where relnamespace = to_regnamespace('public')
    union all select xmin from pg_trigger
    union all select s.xmin from pg_db_role_setting s join pg_database d on d.oid = setdatabase where datname = current_database()
  ) as catalogues`;

const INSPECT = `
  select (${SCHEMA_VERSION}) as version,
    array (
      select oid::regclass::text from pg_class
      where relkind = 'r' and relnamespace in (to_regnamespace('public'), to_regnamespace('pgboss'))
        and relname !~ '^kysely_migration' and pg_relation_size(oid) > 0
    ) as tables`;

interface BorrowedDatabase extends Pick<Awaited<ReturnType<typeof createScratchDatabase>>, 'url' | 'query'> {
  giveBack(): Promise<void>;
}

const idle: BorrowedDatabase[] = [];

/** Making and dropping a database costs more than most tests do, so one is emptied and lent again. */
export const borrowDatabase = async () => idle.pop() ?? (await createReusable());

async function createReusable(): Promise<BorrowedDatabase> {
  const { name, url, query, drop } = await createScratchDatabase();
  // The server runs some of pg-boss's statements on its own connections, which must see the test clock too.
  await query(`alter database ${name} set pgboss.test_clock = 'on'`);
  // Only a test runner drops what is left at its end.
  if (!process.env.TEST_TEMPLATE) return { url, query, giveBack: drop };

  const cleaner = new pg.Pool({ connectionString: url, allowExitOnIdle: true }).on('error', () => {});
  const inspect = async (): Promise<{ version: string; tables: string[] }> =>
    (await cleaner.query({ name: 'inspect', text: INSPECT })).rows[0];
  const original = await inspect();
  const [pgBoss] = await query('select version from pgboss.version');

  async function giveBack() {
    const { version, tables } = await inspect();
    if (version !== original.version) return cleaner.end().then(drop);
    // In one statement, foreign keys are checked only once all the rows have gone.
    await cleaner.query(`with ${tables.map((table, n) => `t${n} as (delete from ${table})`).join()} select`);
    // Otherwise where the next test's rows lie, and so their order, would depend on this one's.
    await cleaner.query(`vacuum ${tables.join()}`);
    await cleaner.query('insert into pgboss.version (version) values ($1)', [pgBoss.version]);
    idle.push({ url, query, giveBack });
  }

  return { url, query, giveBack };
}
