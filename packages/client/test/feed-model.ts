import * as routes from '@multipush/contract/inbox';
import { ApiError } from '../src/api/api-error.ts';

/**
 * The inbox routes as the contract describes them, quick enough for thousands of histories.
 * The browser tests run the same client against the real server.
 */
export function createFeedModel() {
  const entries = [];
  let counter = 0;
  let oldestCursor = 0;

  const live = () => entries.filter((entry) => !entry.isDeleted).toReversed();
  const itemOf = ({ id, seq, title, readAt, alert }) => ({
    id,
    seq,
    title,
    readAt,
    alert,
    count: 1,
    topicId: null,
    tokenId: null,
  });
  const bodyOf = (entry) => ({ ...itemOf(entry), content: `Body of ${entry.title}` });
  const change = (entry, values) => Object.assign(entry, values, { changed: ++counter });
  const read = (entry, readAt) => (!entry.readAt || readAt < entry.readAt) && change(entry, { readAt });

  function find(id) {
    const entry = live().find((candidate) => candidate.id === id);
    if (!entry) throw new ApiError({ code: 'message_not_found', message: '' });
    return entry;
  }

  function open(entry, readAt) {
    read(entry, readAt);
    if (entry.alert?.state === 'firing') change(entry, { alert: { ...entry.alert, state: 'acknowledged' } });
  }

  function list({ after, before, limit }) {
    if (after && Number(after) < oldestCursor) throw new ApiError({ code: 'cursor_expired', message: '' });
    const ceiling = before ? find(before).seq : Infinity;
    const all = after
      ? entries.filter(({ changed }) => changed > Number(after)).sort((a, b) => a.changed - b.changed)
      : live().filter(({ seq }) => seq < ceiling);
    const page = all.slice(0, limit);
    const hasMore = all.length > limit;
    return {
      items: page.filter((entry) => !entry.isDeleted).map(itemOf),
      removedIds: page.filter((entry) => entry.isDeleted).map(({ id }) => id),
      cursor: String(after && hasMore ? page.at(-1).changed : counter),
      hasMore,
      unreadCount: live().filter(({ readAt }) => !readAt).length,
    };
  }

  const handlers = new Map<object, (request) => unknown>([
    [routes.listMessages, ({ query }) => list(query)],
    [routes.getMessage, ({ params }) => bodyOf(find(params.id))],
    [
      routes.getMessages,
      ({ body }) => ({
        items: live()
          .filter(({ id }) => body.ids.includes(id))
          .map(bodyOf),
      }),
    ],
    [routes.markRead, ({ params, body }) => open(find(params.id), body.readAt)],
    [routes.markAllRead, ({ body }) => live().map((entry) => entry.seq <= body.upToSeq && read(entry, body.readAt))],
    [routes.deleteMessage, ({ params }) => change(find(params.id), { isDeleted: true })],
  ]);

  return {
    answer: (route, request) => handlers.get(route)(request),
    items: () => live().map(itemOf),
    arrive(title = `Message ${counter + 1}`) {
      entries.push({ id: `id-${++counter}`, seq: counter, changed: counter, title, readAt: null });
      return entries.at(-1).id;
    },
    read: (id) => read(find(id), new Date().toISOString()),
    setAlert: (id, alert) => change(find(id), { alert: { isTracked: true, ...alert } }),
    remove: (id) => change(find(id), { isDeleted: true }),
    expireCursors: () => (oldestCursor = counter),
  };
}
