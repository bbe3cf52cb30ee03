import { listOccurrences } from '@multipush/contract/inbox';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useApi } from '../api/context.ts';
import { queryKeyOf } from '../api/queries.ts';

/** The sends that share a message's inbox row. `data` is every one loaded so far, newest first. */
export function useOccurrences(id: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeyOf('inbox', listOccurrences, { id }),
    queryFn: ({ pageParam, signal }) =>
      api.call(listOccurrences, { params: { id }, query: { before: pageParam || undefined } }, { signal }),
    initialPageParam: '',
    getNextPageParam: ({ items, hasMore }) => (hasMore ? items.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
