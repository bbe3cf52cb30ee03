import {
  type DeliveryStatus,
  listDeliveries,
  listSends,
  type SendFilter,
  type SendSummary,
} from '@multipush/contract/deliveries';
import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useApi } from '../api/context.ts';
import { queryKeyOf, useRouteQuery } from '../api/queries.ts';
import { shownStatusOf } from './status.ts';

export const PERIODS = ['hour', 'day', 'week'] as const;

export type LogFilter = Omit<SendFilter, 'since'> & { status?: DeliveryStatus; period?: (typeof PERIODS)[number] };

export const sendFilterOf = ({ channel, tokenId, period }: LogFilter): SendFilter => ({
  channel,
  tokenId,
  since: period && dayjs().subtract(1, period).toISOString(),
});

const logKey = (filter: LogFilter, teamId?: string) => queryKeyOf('deliveries', listSends, filter, teamId);

/** `data` is every send loaded so far, newest first. */
export function useSendLog(filter: LogFilter = {}, { subscribed = true } = {}) {
  const api = useApi();
  return useInfiniteQuery({
    subscribed,
    // Sends age out of a period unannounced.
    refetchInterval: filter.period && 60_000,
    queryKey: logKey(filter, api.teamId),
    queryFn: ({ pageParam, signal }) =>
      api.call(
        listSends,
        { query: { ...sendFilterOf(filter), status: filter.status, before: pageParam || undefined } },
        { signal },
      ),
    initialPageParam: '',
    getNextPageParam: ({ items, hasMore }) => (hasMore ? items.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** Each change reloads every page that is held, so a list calls this when its reader is back at the top. */
export function useDropOlderSends(filter: LogFilter) {
  const queryClient = useQueryClient();
  const { teamId } = useApi();
  return () => {
    const queryKey = logKey(filter, teamId);
    const log = queryClient.getQueryData<InfiniteData<unknown>>(queryKey);
    if (!log || log.pages.length === 1) return;
    queryClient.setQueryData(queryKey, { pages: log.pages.slice(0, 1), pageParams: log.pageParams.slice(0, 1) });
    // Replaces any reload under way, which would bring the older pages back.
    void queryClient.invalidateQueries({ queryKey, exact: true });
  };
}

export const useSendStory = (messageId: string) =>
  useRouteQuery('deliveries', listDeliveries, { params: { id: messageId } });

/** Whether the sends in sight hold a failure that Retry all failed would take up. */
export const hasFailures = ({ status = 'failed', channel }: LogFilter, sends: SendSummary[] = []) =>
  status === 'failed' &&
  sends
    .flatMap(({ deliveries }) => deliveries)
    .some((delivery) => shownStatusOf(delivery) === 'failed' && (!channel || delivery.channel === channel));
