import type { Core } from '../../core.ts';
import { StartupError } from '../../startup-error.ts';

/** Under a wrong key the server would start, and then fail every delivery. */
export async function checkSecretKey({ db, vault }: Pick<Core, 'db' | 'vault'>) {
  await db
    .insertInto('keyCheck')
    .values({ sealedText: vault.seal('multipush') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { sealedText } = await db.selectFrom('keyCheck').select('sealedText').executeTakeFirstOrThrow();
  try {
    vault.open(sealedText);
  } catch {
    throw new StartupError(
      "SECRET_KEY is not the key that this database's secrets are sealed under: put that one back.",
    );
  }
}
