import { existsSync } from 'node:fs';
import { statement, type Db } from './db/database.ts';
import { builtPages } from './http/pages.ts';

const describeDatabase = statement<{ encoding: string; hasAccounts: boolean }>(
  "select current_setting('server_encoding') as encoding, exists (select from users) as has_accounts",
);

/** What the operator of a server that has started still has to do. */
export async function startupWarnings(db: Db) {
  const [database] = await describeDatabase(db);
  return [
    !Object.values(builtPages).every(existsSync) && 'The app and the console are not built: run `npm run build`',
    database?.encoding !== 'UTF8' &&
      'The database is not in UTF-8, which all text but ASCII needs: restore a dump into one that is',
    !database?.hasAccounts &&
      'There is no account yet. To make the first, run: npm run admin -- sign-in-code you@example.com',
  ].filter((warning) => warning !== false);
}
