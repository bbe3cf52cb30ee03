import { sql } from 'kysely';
import type { Core } from '../../core.ts';
import { statement, type Db } from '../../db/database.ts';
import { StartupError } from '../../settings/startup-error.ts';
import { createVault, type Vault } from '../../vault.ts';

const selectSealedColumns = statement<{ tableName: string; columnName: string }>(`
  select table_name, column_name from information_schema.columns
  where table_schema = current_schema() and starts_with(column_name, 'sealed_')`);

async function resealAll(tx: Db, from: Vault, to: Vault) {
  for (const { tableName, columnName } of await selectSealedColumns(tx)) {
    const [table, column] = [sql.id(tableName), sql.id(columnName)];
    const { rows } = await sql<{ place: string; sealed: string }>`
      select ctid as place, ${column} as sealed from ${table} where ${column} is not null for update`.execute(tx);
    const places = rows.map(({ place }) => place);
    const resealed = rows.map(({ sealed }) => to.seal(from.open(sealed)));
    await sql`
      update ${table} set ${column} = fresh.sealed
      from unnest(${places}::tid[], ${resealed}::text[]) as fresh (place, sealed)
      where ${table}.ctid = fresh.place`.execute(tx);
  }
}

function opens(vault: Vault, sealed: string) {
  try {
    return Boolean(vault.open(sealed));
  } catch {
    return false;
  }
}

/**
 * Under a wrong key the server would start, and then fail every delivery.
 * If the data is still under PREVIOUS_SECRET_KEY, this moves it all to the new key in one transaction.
 */
export const checkSecretKey = ({ db, vault, settings }: Pick<Core, 'db' | 'vault' | 'settings'>) =>
  db.transaction().execute(async (tx) => {
    await tx
      .insertInto('keyCheck')
      .values({ sealedText: vault.seal('multipush') })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const { sealedText } = await tx.selectFrom('keyCheck').select('sealedText').forUpdate().executeTakeFirstOrThrow();
    if (opens(vault, sealedText)) return;

    const previous = settings.PREVIOUS_SECRET_KEY && createVault(settings.PREVIOUS_SECRET_KEY);
    if (previous && opens(previous, sealedText)) return resealAll(tx, previous, vault);
    throw new StartupError(
      "SECRET_KEY is not the key of this database's secrets: put that one back or, to rotate it, give it as PREVIOUS_SECRET_KEY.",
    );
  });
