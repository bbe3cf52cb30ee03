import * as routes from '@multipush/contract/inbox';
import type { Core } from '../../core.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { readAll, readMessage, removeMessage } from './changes.ts';
import { changesAfter, inboxOf, inboxPage } from './feed.ts';
import { selectMessages, toMessage } from './items.ts';
import { occurrencesOf } from './occurrences.ts';
import { createFinder } from './search/finder.ts';
import { scheduleSummaries } from './search/runs.ts';

export function addInbox(api: Api, core: Core) {
  const { db } = core;
  const find = createFinder(core);
  scheduleSummaries(core);

  async function catchUp(userId: string, after: number, limit: number) {
    const changes = await changesAfter(db, userId, after, limit);
    const inbox = await inboxOf(db, userId);
    // A cursor is ahead of the inbox when the database has been restored from a backup.
    if (after < inbox.oldestCursor || after > inbox.seq) throw new ApiError('cursor_expired');
    return { ...changes, cursor: String(changes.cursor), unreadCount: inbox.unread };
  }

  api.on(routes.listMessages, ({ userId, query }) =>
    query.after ? catchUp(userId, Number(query.after), query.limit) : inboxPage(db, find, userId, query),
  );

  api.on(routes.getMessage, async ({ userId, params }) =>
    toMessage(
      await selectMessages(db, userId).where('id', '=', params.id).executeTakeFirstOrThrow(orFail('message_not_found')),
    ),
  );

  api.on(routes.getMessages, async ({ userId, body }) => ({
    items: (await selectMessages(db, userId).where('messageId', 'in', body.ids).execute()).map(toMessage),
  }));

  api.on(routes.listOccurrences, ({ userId, params, query }) => occurrencesOf(db, userId, params.id, query));
  api.on(routes.markRead, ({ userId, params, body }) => readMessage(core, userId, params.id, body.readAt));
  api.on(routes.markAllRead, ({ userId, body }) => readAll(core, userId, body));
  api.on(routes.deleteMessage, ({ userId, params }) => removeMessage(core, userId, params.id));
}
