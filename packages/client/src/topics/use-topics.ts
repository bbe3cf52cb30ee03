import {
  deleteTopic,
  type DiscoverFilter,
  discoverTopics,
  getTopic,
  isListed,
  listOwnTopics,
  listSubscribedTopics,
  removeSubscribers,
  replaceInviteCode,
  subscribe,
  type Topic,
  unsubscribe,
} from '@multipush/contract/topics';
import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../api/context.ts';
import { queryKeyOf, useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive, useOutcome } from '../forms/actions.ts';
import { useDebounced } from '../forms/use-debounced.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useOwnerWords } from './owner-words.ts';
import { POLLED } from './polling.ts';
import { useTopicWords } from './words.ts';

/** Ranks each topic by the count that it had when first seen, so that subscribing never moves a row under the finger. */
function steadyOrder() {
  const firstCounts = new Map<string, number>();
  const countOf = ({ id }: Topic) => firstCounts.get(id) ?? 0;
  return ({ pages }: InfiniteData<{ items: Topic[] }>) => {
    const topics = new Map(pages.flatMap(({ items }) => items).map((topic) => [topic.id, topic]));
    for (const [id, topic] of topics) if (!firstCounts.has(id)) firstCounts.set(id, topic.subscriberCount);
    return [...topics.values()].sort((a, b) => countOf(b) - countOf(a) || (a.id < b.id ? -1 : 1));
  };
}

/** Takes the search as it is typed. `data` is every topic loaded so far. */
export function useDiscover({ category, search = '' }: DiscoverFilter, isInView = true) {
  const api = useApi();
  const filter = { category, search: useDebounced(search.trim()) };
  const [select] = useState(steadyOrder);
  return useInfiniteQuery({
    ...(isInView && POLLED),
    queryKey: queryKeyOf('topics', discoverTopics, filter),
    queryFn: ({ pageParam: offset, signal }) => api.call(discoverTopics, { query: { ...filter, offset } }, { signal }),
    initialPageParam: 0,
    getNextPageParam: ({ items, hasMore }, _pages, offset) => (hasMore ? offset + items.length : undefined),
    placeholderData: keepPreviousData,
    select,
  });
}

const itemsOf = ({ items }: { items: Topic[] }) => items;

export const useOwnTopics = () => useRouteQuery('topics', listOwnTopics, {}, { select: itemsOf });

export const useSubscribedTopics = ({ isInView = false } = {}) =>
  useRouteQuery('topics', listSubscribedTopics, {}, { select: itemsOf, ...(isInView && POLLED) });

export const useTopic = (id: string) => useRouteQuery('topics', getTopic, { params: { id } }, POLLED);

/**
 * `isSubscribed` answers a toggle at once, and goes back if the server refuses. A topic that is not in Discover is
 * out of sight once it is left, so that asks first.
 */
export function useSubscription(topic: Topic, onLeftForGood?: () => unknown) {
  const t = useTopicWords();
  const tell = useOutcome();
  const request = { params: { id: topic.id } };
  const join = useRouteMutation(subscribe, { refreshes: ['topics'] });
  const leave = useRouteMutation(unsubscribe, { refreshes: ['topics'] });
  const isSubscribed = join.isPending || (topic.isSubscribed && !leave.isPending);
  const leaveForGood = useDestructive({
    title: t('leaveTitle', { name: topic.name }),
    message: t('leaveHint'),
    confirmLabel: t('leave'),
    act: () => leave.mutateAsync(request).then(onLeftForGood),
  });

  function toggle() {
    if (join.isPending || leave.isPending) return;
    if (isSubscribed && !topic.isOwner && !isListed(topic)) void leaveForGood();
    else tell((isSubscribed ? leave : join).mutateAsync(request));
  }

  return { isSubscribed, toggle };
}

export function useReplaceInviteCode(id: string) {
  const t = useOwnerWords();
  const { mutateAsync, isPending } = useRouteMutation(replaceInviteCode, { refreshes: ['topics'] });
  const replace = useDestructive({
    title: t('replaceInviteTitle'),
    message: t('replaceInviteHint'),
    confirmLabel: t('replace'),
    doneText: t('inviteReplaced'),
    act: () => mutateAsync({ params: { id } }),
  });
  return { replace, isPending };
}

export function useRemoveMembers({ id, subscriberCount, isSubscribed }: Topic) {
  const t = useOwnerWords();
  const { mutateAsync, isPending } = useRouteMutation(removeSubscribers, { refreshes: ['topics'] });
  const remove = useDestructive({
    title: t('removeMembersTitle'),
    message: t('removeMembersHint'),
    confirmLabel: t('remove'),
    doneText: t('membersRemoved'),
    act: () => mutateAsync({ params: { id } }),
  });
  return { remove, isPending, hasMembers: subscriberCount > Number(isSubscribed) };
}

export function useDeleteTopic({ id, name }: Topic, onDeleted: () => unknown) {
  const t = useOwnerWords();
  const { mutateAsync, isPending } = useRouteMutation(deleteTopic, { refreshes: ['topics'] });
  const remove = useDestructive({
    title: t('deleteTitle', { name }),
    message: t('deleteHint'),
    confirmLabel: useCommonWords()('delete'),
    doneText: t('deleted'),
    act: () => mutateAsync({ params: { id } }).then(onDeleted),
  });
  return { remove, isPending };
}
