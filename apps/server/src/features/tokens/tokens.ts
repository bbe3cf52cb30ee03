import { randomBytes } from 'node:crypto';
import type { NewToken } from '@multipush/contract/tokens';
import type { Core } from '../../core.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import { newId } from '../../db/ids.ts';
import { sendTokenIn } from '../../http/presented-token.ts';
import { currentDate } from '../../outside/clock.ts';
import { fingerprint, type Vault } from '../../vault.ts';

export const TOKEN_COLUMNS = [
  'id',
  'name',
  'last4',
  'defaultChannels',
  'defaultPriority',
  'defaultFallback',
  'defaultEscalate',
  'defaultMustAcknowledge',
  'lastUsedAt',
  'createdAt',
] as const;

/** An access token is a JWT, which has dots. */
export const looksLikeSendToken = (text: string) => !text.includes('.');

export const holdsSendToken = (text: string) => sendTokenIn(text) !== undefined;

/** A double click selects it whole, and it is a valid ntfy topic and path segment. */
export function mintToken(vault: Vault) {
  const token = `mp_${randomBytes(16).toString('hex')}`;
  return { token, stored: { tokenHash: fingerprint(token), sealedToken: vault.seal(token), last4: token.slice(-4) } };
}

/** The driver would write a list of steps as an array rather than as JSON. */
export const asColumns = <Fields extends Partial<NewToken>>({ defaultEscalate, ...others }: Fields) => ({
  ...others,
  defaultEscalate: defaultEscalate && JSON.stringify(defaultEscalate),
});

export async function addToken(
  { db, clock, vault }: Pick<Core, 'db' | 'clock' | 'vault'>,
  userId: string,
  { defaultChannels = ['app'], ...chosen }: NewToken & { topicId?: string },
) {
  const { token, stored } = mintToken(vault);
  const added = await withUserLock(db, userId, (tx) =>
    tx
      .insertInto('sendTokens')
      .values({ id: newId(), userId, ...asColumns(chosen), defaultChannels, ...stored, createdAt: currentDate(clock) })
      .returning(TOKEN_COLUMNS)
      .executeTakeFirstOrThrow(),
  );
  return { ...added, token };
}

export const findToken = (db: Db, token: string) =>
  db
    .selectFrom('sendTokens')
    .innerJoin('users', 'users.id', 'userId')
    .select(['sendTokens.id', 'userId', 'topicId'])
    .where('tokenHash', '=', fingerprint(token))
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
