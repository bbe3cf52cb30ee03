import { deleteSeveral, listTags, markSeveralRead, starMessage, unstarMessage } from '@multipush/contract/finding';
import * as routes from '@multipush/contract/inbox';
import type { Core } from '../../core.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { readMessage, removeEntry } from './changes.ts';
import { catchUp, inboxPage } from './feed.ts';
import { findMessages, findMessagesWithEarlier } from './lookup.ts';
import { findEntry, occurrencesOf } from './occurrences.ts';
import { createReadAll } from './read-all.ts';
import { readSeveral, removeSeveral } from './several.ts';
import { setStar } from './stars.ts';
import { recentTags } from './tags.ts';
import { topicAccessOf } from './topic-access.ts';

export function addInbox(api: Api, core: Pick<Core, 'db' | 'clock' | 'jobs' | 'settings' | 'vault'>) {
  const { db } = core;
  const readAll = createReadAll(core);

  api.on(routes.listMessages, ({ userId, query, request }) =>
    query.after
      ? catchUp(db, userId, query.after, query.limit)
      : inboxPage(db, userId, query, () => request.socket.destroyed),
  );

  api.on(routes.getMessage, async ({ userId, params }) => {
    const [message] = await findMessages(core, userId, [params.id]);
    if (!message) throw new ApiError('message_not_found');
    return message;
  });

  api.on(routes.getMessages, async ({ userId, body }) => ({
    items: await (body.withEarlier ? findMessagesWithEarlier : findMessages)(core, userId, body.ids),
  }));

  api.on(routes.listOccurrences, ({ userId, params, query }) => occurrencesOf(db, userId, params.id, query));
  api.on(routes.getTopicAccess, ({ userId, params }) => topicAccessOf(db, userId, params.id));
  api.on(routes.markRead, ({ userId, params, body }) => readMessage(core, userId, params.id, body.readAt));
  api.on(routes.markAllRead, ({ userId, body }) => readAll(userId, body));
  api.on(routes.deleteMessage, async ({ userId, params }) =>
    removeEntry(core, userId, await findEntry(db, userId, params.id)),
  );
  api.on(markSeveralRead, ({ userId, body }) => readSeveral(core, userId, body.ids, body.readAt));
  api.on(deleteSeveral, ({ userId, body }) => removeSeveral(core, userId, body.ids));
  api.on(starMessage, ({ userId, params }) => setStar(db, userId, params.id, true));
  api.on(unstarMessage, ({ userId, params }) => setStar(db, userId, params.id, false));
  api.on(listTags, async ({ userId }) => ({ items: await recentTags(db, userId) }));
}
