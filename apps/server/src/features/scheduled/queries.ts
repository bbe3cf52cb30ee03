import type { Selectable } from 'kysely';
import type { NewAction } from '@multipush/contract/actions';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { Callers } from '../../http/api.ts';
import type { Draft } from '../../send/draft.ts';
import type { Vault } from '../../vault.ts';

export const draftOf = (vault: Vault, row: Selectable<Tables['scheduledSends']>): Draft => ({
  ...row.draft,
  ...row.targets,
  actions: row.sealedActions ? vault.open<NewAction[]>(row.sealedActions) : undefined,
});

/** Look here before looking for the message, or a send that goes out between the two is found by neither. */
export const findScheduled = (db: Db, { userId, tokenId }: Callers['userOrToken'], id: string) =>
  db
    .selectFrom('scheduledSends as send')
    .innerJoin('sendTokens', 'sendTokens.id', 'tokenId')
    .selectAll('send')
    .select('defaultPriority')
    .where((eb) => eb.and({ 'send.id': id, 'send.userId': userId, tokenId }))
    .executeTakeFirst();

/** The story of a send to which nothing has happened yet. */
export async function describeScheduled(db: Db, caller: Callers['userOrToken'], id: string) {
  const found = await findScheduled(db, caller, id);
  if (!found) return undefined;
  const { title, createdAt, sendAt, draft, defaultPriority } = found;
  const nothing = { readAt: null, alert: null, escalation: null, fallback: null, shownOn: [], items: [] };
  return { title, priority: draft.priority ?? defaultPriority, createdAt, sendAt, ...nothing };
}
