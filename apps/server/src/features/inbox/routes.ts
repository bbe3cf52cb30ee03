import * as routes from '@multipush/contract/inbox';
import type { Core } from '../../core.ts';
import { orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { readMessage, removeMessage } from './changes.ts';
import { catchUp, inboxPage } from './feed.ts';
import { selectMessages, toMessage } from './items.ts';
import { occurrencesOf } from './occurrences.ts';
import { readAll } from './read-all.ts';

export function addInbox(api: Api, core: Pick<Core, 'db' | 'clock'>) {
  const { db } = core;

  api.on(routes.listMessages, ({ userId, query }) =>
    query.after ? catchUp(db, userId, query.after, query.limit) : inboxPage(db, userId, query),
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
