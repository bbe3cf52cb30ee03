import { existsSync } from 'node:fs';
import type { Core } from './core.ts';
import { statement } from './db/database.ts';
import { createFirstAccountLink } from './features/sign-in/links.ts';
import { builtPages } from './http/pages.ts';

const describeDatabase = statement<{ encoding: string; hasAccounts: boolean; hasOperator: boolean }>(`
  select current_setting('server_encoding') as encoding, exists (select from users) as has_accounts,
    exists (select from users where is_operator) as has_operator`);

/** What the operator of a server that has started still has to do. */
export async function startupWarnings(needs: Pick<Core, 'db' | 'clock' | 'settings'>) {
  const [database] = await describeDatabase(needs.db);
  return [
    !Object.values(builtPages).every(existsSync) && 'The app and the console are not built: run `npm run build`',
    database?.encoding !== 'UTF8' &&
      'The database is not in UTF-8, which all text but ASCII needs: restore a dump into one that is',
    !database?.hasAccounts &&
      `There is no account yet. Open ${(await createFirstAccountLink(needs)).url} within a day to create yours`,
    database?.hasAccounts === true &&
      !database.hasOperator &&
      'There is no operator. To appoint one, run: npm run admin -- grant-operator you@example.com',
  ].filter((warning) => warning !== false);
}
