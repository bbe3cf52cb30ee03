import type { InboxFilter, InboxItem } from '@multipush/contract/inbox';
import { singleLine } from '@multipush/contract/text';

export const isNarrowed = ({ filter, search, tokenId }: InboxFilter) =>
  filter !== 'all' || Boolean(search?.trim() || tokenId);

/** The words for an empty list. Without the server, it can only be said that nothing here matches. */
export function whyEmpty(asked: InboxFilter, isCutOff: boolean) {
  if (!isNarrowed(asked)) return 'empty';
  if (isCutOff) return 'noMatchHere';
  if (asked.search?.trim() || asked.tokenId) return 'noMatch';
  return asked.filter === 'unread' ? 'noUnread' : 'noTopic';
}

/** The server's filter, for the messages that are already here. */
export function matching({ filter, search = '', tokenId }: InboxFilter) {
  const sought = singleLine(search).toLowerCase();
  return (item: InboxItem) =>
    (filter !== 'unread' || !item.readAt) &&
    (filter !== 'topic' || item.topicId !== null) &&
    (!tokenId || item.tokenId === tokenId) &&
    item.title.toLowerCase().includes(sought);
}
