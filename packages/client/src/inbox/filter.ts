import type { InboxFilter, InboxItem } from '@multipush/contract/inbox';
import { singleLine } from '@multipush/contract/text';

export const isNarrowed = ({ filter, search, tokenId }: InboxFilter) =>
  filter !== 'all' || Boolean(search?.trim() || tokenId);

/** The server's filter, for the messages that are already here. */
export function matching({ filter, search = '', tokenId }: InboxFilter) {
  const sought = singleLine(search).toLowerCase();
  return (item: InboxItem) =>
    (filter !== 'unread' || !item.readAt) &&
    (filter !== 'topic' || item.topicId !== null) &&
    (!tokenId || item.tokenId === tokenId) &&
    item.title.toLowerCase().includes(sought);
}
