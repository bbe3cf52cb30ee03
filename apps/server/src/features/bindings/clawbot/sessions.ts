import type { Selectable } from 'kysely';
import type { Bot } from '../../../channels/clawbot/api.ts';
import type { Sessions } from '../../../channels/clawbot/channel.ts';
import type { Core } from '../../../core.ts';
import type { Tables } from '../../../db/tables.ts';
import { announceChange } from '../../../live/announce.ts';
import type { Vault } from '../../../vault.ts';

type Needs = Pick<Core, 'db' | 'vault'>;

const unseal = <Row extends Selectable<Tables['clawbotSessions']>>(vault: Vault, row: Row) => ({
  ...row,
  bot: vault.open<Bot>(row.sealedBot),
  context: row.sealedContext && vault.open(row.sealedContext),
  cursor: row.sealedCursor ? vault.open(row.sealedCursor) : '',
});

export async function findSession({ db, vault }: Needs, userId: string) {
  const row = await db
    .selectFrom('clawbotSessions')
    .innerJoin('channelBindings', 'id', 'bindingId')
    .selectAll('clawbotSessions')
    .select(['target as address', 'problem'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row && unseal(vault, row);
}

/** Replaces the binding's bot, and with it all that was known of the old one. */
export async function startSession({ db, vault }: Needs, bindingId: string, bot: Bot) {
  await db.deleteFrom('clawbotSessions').where('bindingId', '=', bindingId).execute();
  await db
    .insertInto('clawbotSessions')
    .values({ bindingId, sealedBot: vault.seal(bot) })
    .execute();
}

export const storedSessions = ({ db, vault }: Needs): Sessions => ({
  find: ({ userId }) => findSession({ db, vault }, userId),

  async countSend({ bindingId }) {
    const row = await db
      .updateTable('clawbotSessions')
      .set((eb) => ({ sent: eb('sent', '+', 1) }))
      .where('bindingId', '=', bindingId)
      .returningAll()
      .executeTakeFirst();
    return row && unseal(vault, row);
  },

  async settleSend({ bindingId, userId }, turn, result) {
    await db
      .updateTable('clawbotSessions')
      .set((eb) => ({
        sent: eb('sent', '-', result === 'sent' ? 0 : 1),
        refused: result === 'failed' ? undefined : result === 'refused',
      }))
      .where((eb) => eb.and({ bindingId, turn }))
      .execute();
    await announceChange(db, [userId], 'channels');
  },
});
