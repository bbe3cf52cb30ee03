import type { ReplyOf, Route } from '@multipush/contract/route';
import { type keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { Request, RequestAnd } from '../api/api.ts';
import { useApi } from '../api/context.ts';
import { queryKeyOf, type Subject } from '../api/queries.ts';
import type { CallOptions } from '../api/transport.ts';

type ItemOf<R extends Route> = ReplyOf<R> extends { items: (infer Item extends { id: string })[] } ? Item : never;

/** A list that is paged with `before`. `data` is every item loaded so far. */
export function usePages<R extends Route>(
  subject: Subject,
  route: R,
  request: Request<R> & { query?: object },
  options?: { refetchInterval?: number; gcTime?: number; placeholderData?: typeof keepPreviousData },
) {
  const api = useApi();
  return useInfiniteQuery({
    ...options,
    queryKey: queryKeyOf(subject, route, request),
    async queryFn({ pageParam, signal }) {
      const page = { ...request, query: { ...request.query, before: pageParam || undefined } };
      const reply: unknown = await api.call(route, ...([page, { signal }] as RequestAnd<R, CallOptions>));
      return reply as { items: ItemOf<R>[]; hasMore: boolean };
    },
    initialPageParam: '',
    getNextPageParam: ({ items, hasMore }) => (hasMore ? items.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
