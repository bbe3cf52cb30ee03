import pg from 'pg';
import { StartupError } from '@multipush/server/settings/startup-error';
import { findPostgres, query, withDatabase } from '../test/world/database.ts';

const NO_SUCH_DATABASE = '3D000';

/** DATABASE_URL, or multipush_dev on the local server. It is created if it is missing. */
export async function prepareDatabase() {
  const url = process.env.DATABASE_URL || withDatabase(await findPostgres(), 'multipush_dev');
  // The server words any other fault when it starts.
  const isMissing = await query(url, 'select').then(
    () => false,
    ({ code }) => code === NO_SUCH_DATABASE,
  );
  if (isMissing) {
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await query(withDatabase(url, 'postgres'), `create database ${pg.escapeIdentifier(name)}`).catch(
      ({ message }: Error) => {
        throw new StartupError(`Cannot create the database ${name} (${message}): give its user CREATEDB.`);
      },
    );
  }
  return url;
}
