import type { Core } from '../../core.ts';
import { generateWebPushKeys, type WebPushKeys } from '../../outside/push/vapid.ts';

/** Of several processes that start together, the first to insert decides. Run it after `checkSecretKey`. */
export const ensureWebPushKeys = ({ db, vault }: Pick<Core, 'db' | 'vault'>) =>
  db.transaction().execute(async (tx) => {
    // Holds off a rotation of SECRET_KEY, and throws after one, so that no pair is sealed under a retired key.
    const { sealedText } = await tx.selectFrom('keyCheck').select('sealedText').forShare().executeTakeFirstOrThrow();
    vault.open(sealedText);
    await tx
      .insertInto('webPushKeys')
      .values({ sealedKeys: vault.seal(generateWebPushKeys()) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

export async function storedWebPushKeys({ db, vault }: Pick<Core, 'db' | 'vault'>) {
  const { sealedKeys } = await db.selectFrom('webPushKeys').select('sealedKeys').executeTakeFirstOrThrow();
  return vault.open<WebPushKeys>(sealedKeys);
}
