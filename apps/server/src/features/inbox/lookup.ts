import type { Core } from '../../core.ts';
import { anyOf, statement } from '../../db/database.ts';
import { describeFiles } from '../../files/describe.ts';
import { selectMessages, toMessage } from './items.ts';

type Needs = Pick<Core, 'db' | 'settings' | 'vault' | 'clock'>;

const EARLIER_MESSAGES = 20;
const EARLIER_BYTES = 64_000;

const selectEarlier = statement<{ id: string; earlierIds: string[] }>(`
  select id, array (
    select id from (
      select id, sum(octet_length(content) + coalesce(octet_length(params::text), 0)) over (order by count desc) as bytes
      from messages
      where alert_id = later.alert_id and deleted_at is null and count < later.count
      order by count desc limit ${EARLIER_MESSAGES}
    ) as earlier
    where bytes <= ${EARLIER_BYTES}
  ) as earlier_ids
  from messages as later where id = any ($1)`);

export async function findMessages(needs: Needs, userId: string, ids: string[]) {
  const rows = await selectMessages(needs.db, userId).where('messageId', '=', anyOf(ids)).execute();
  return rows.map(({ files, ...row }) => ({
    ...toMessage(row),
    attachments: describeFiles(needs, files, { memberId: row.team && userId }),
  }));
}

/** Gives a folded message the latest of the occurrences before it. */
export async function findMessagesWithEarlier(needs: Needs, userId: string, ids: string[]) {
  const messages = await findMessages(needs, userId, ids);
  const foldedIds = messages.filter(({ count }) => count > 1).map(({ id }) => id);
  if (foldedIds.length === 0) return messages;

  const folds = new Map((await selectEarlier(needs.db, foldedIds)).map(({ id, earlierIds }) => [id, earlierIds]));
  const earlier = await findMessages(needs, userId, [...folds.values()].flat());
  const byId = new Map(earlier.map((message) => [message.id, message]));
  return messages.map((message) => ({
    ...message,
    earlier: folds
      .get(message.id)
      ?.slice(0, message.count - 1)
      .flatMap((id) => byId.get(id) ?? []),
  }));
}
