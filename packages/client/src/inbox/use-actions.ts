import { getTopicAccess, type InboxItem } from '@multipush/contract/inbox';
import { useRouteQuery } from '../api/queries.ts';
import { useOnline } from '../api/use-online.ts';
import { confirm } from '../forms/confirm.ts';
import { toast } from '../forms/toast.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useTokens } from '../sending/use-tokens.ts';
import { useInbox } from './context.ts';
import { useInboxWords } from './words.ts';

/** Asks first, and covers only the messages that the question counted. */
export function useMarkAllRead(confirmLabel: string) {
  const t = useInboxWords();
  const inbox = useInbox();
  return async () => {
    const { replica, unreadCount: count } = inbox.store.getState();
    const newest = replica?.items[0];
    const question = { title: t('markAllTitle', { count }), message: t('markAllHint'), confirmLabel };
    if (newest && count > 0 && (await confirm(question))) await inbox.markAllRead(newest);
  };
}

const hasBeenRepeated = ({ id, tokenId, seq, count }: InboxItem, rows: InboxItem[] = []) =>
  !rows.some((row) => row.id === id) &&
  rows.some((row) => row.tokenId === tokenId && row.seq > seq && row.count > count);

/** How many messages go with a row. One that an earlier version cached has no `starredBefore`. */
export const deletedWith = ({ count, starredBefore }: InboxItem) => count - (starredBefore ?? 0);

/** Only the reader's own send takes its deliveries with it. A topic's and a team's stay in their sender's log. */
export const leavesSendLog = ({ topicId, team }: InboxItem) => !topicId && !team;

/** Asks first, naming all that goes with the message, and then says what went. */
export function useDeleteMessage(item: InboxItem, onDeleted?: () => void) {
  const t = useInboxWords();
  const common = useCommonWords();
  const inbox = useInbox();
  const count = deletedWith(item);

  return async () => {
    const hint = t(count > 1 ? 'deleteFoldHint' : 'deleteHint');
    const scope = count < item.count ? t('starredStay', { hint, count: item.count - count }) : hint;
    const message = leavesSendLog(item) ? t('deleteSendHint', { scope }) : scope;
    const question = { title: t(count > 1 ? 'deleteFoldTitle' : 'deleteTitle', { count }), message };
    if (!(await confirm({ ...question, confirmLabel: common('delete'), destructive: true }))) return;

    const isRepeated = hasBeenRepeated(item, inbox.store.getState().items);
    onDeleted?.();
    await inbox.remove(item.id);
    const done = t(count > 1 ? 'deletedFold' : 'deleted', { count });
    toast(isRepeated ? t('deletedButRepeated', { done }) : done);
  };
}

/** What can still be done about a message's token or topic, which may have been revoked, left or reported since. */
export function useSourceActions({ id, tokenId, topicId, source, team }: InboxItem) {
  const isOnline = useOnline();
  const tokens = useTokens().data;
  const topic = useRouteQuery('topics', getTopicAccess, { params: { id } }, { enabled: topicId !== null }).data;
  if (!isOnline) return {};
  if (team && tokenId) return { mutable: { id: tokenId, name: source ?? team.name } };
  if (!topicId) return { mutable: tokens?.find((token) => token.id === tokenId) };
  return {
    mutable: topic?.canMute ? { id: topicId, name: source ?? '' } : undefined,
    reportable: topic?.canReport ? { topicId, messageId: id } : undefined,
    viewableTopicId: topic?.canView ? topicId : undefined,
  };
}
