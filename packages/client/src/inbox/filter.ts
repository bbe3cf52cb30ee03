import type { InboxFilter, InboxItem } from '@multipush/contract/inbox';
import { hasTag } from '@multipush/contract/tags';

/** Whether any of the filters that are folded away is in use. */
export const isRefined = ({ tag, priority, since, until }: InboxFilter) => [tag, priority, since, until].some(Boolean);

/** Whether it asks for more than one of the lists that are always on offer. */
export const isSpecific = (asked: InboxFilter) => Boolean(asked.search?.trim() || asked.tokenId) || isRefined(asked);

export const isNarrowed = (asked: InboxFilter) => asked.filter !== 'all' || isSpecific(asked);

const EMPTY_LISTS = { all: 'empty', unread: 'noUnread', topic: 'noTopic', starred: 'noStarred' } as const;

/** The words for an empty list. Without the server, it can only be said that nothing here matches. */
export function whyEmpty(asked: InboxFilter, isCutOff: boolean) {
  if (isCutOff && isNarrowed(asked)) return 'noMatchHere';
  return isSpecific(asked) ? 'noMatch' : EMPTY_LISTS[asked.filter];
}

/** The server's filter apart from its search, for the messages that are already here. */
export const matching =
  ({ filter, tokenId, tag, priority, since, until }: InboxFilter) =>
  (item: InboxItem) =>
    (filter !== 'unread' || !item.readAt) &&
    (filter !== 'topic' || item.topicId !== null) &&
    (filter !== 'starred' || item.isStarred) &&
    (!tokenId || item.tokenId === tokenId) &&
    (!tag || hasTag(item.tags, tag)) &&
    (!priority || item.priority === priority) &&
    (!since || Date.parse(item.createdAt) >= Date.parse(since)) &&
    (!until || Date.parse(item.createdAt) < Date.parse(until));
