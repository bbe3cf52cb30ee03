import {
  type DeliveryStatus,
  listDeliveries,
  listSends,
  retryDelivery,
  retryFailedDeliveries,
  type SendFilter,
} from '@multipush/contract/deliveries';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../api/context.ts';
import { queryKeyOf, useRouteMutation, useRouteQuery } from '../api/queries.ts';

export type LogFilter = SendFilter & { status?: DeliveryStatus };

/** `data` is every send loaded so far, newest first. */
export function useSendLog(filter: LogFilter = {}, { subscribed = true } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    subscribed,
    queryKey: queryKeyOf('deliveries', listSends, filter),
    queryFn: ({ pageParam, signal }) =>
      api.call(listSends, { query: { ...filter, before: pageParam || undefined } }, { signal }),
    initialPageParam: '',
    getNextPageParam: ({ items, hasMore }) => (hasMore ? items.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export const useSendStory = (messageId: string) =>
  useRouteQuery('deliveries', listDeliveries, { params: { id: messageId } });

export const useRetryDelivery = () => useRouteMutation(retryDelivery, { refreshes: ['deliveries'] });

export const useRetryAllFailed = () => useRouteMutation(retryFailedDeliveries, { refreshes: ['deliveries'] });
