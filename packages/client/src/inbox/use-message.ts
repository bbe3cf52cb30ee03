import { getMessage } from '@multipush/contract/inbox';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeyOf } from '../api/queries.ts';
import { useInbox } from './context.ts';

/** A whole message, from the cache if it is there. Showing it marks it read. */
export function useOpenedMessage(id: string) {
  const inbox = useInbox();
  const query = useQuery({
    queryKey: queryKeyOf('inbox', getMessage, { id }),
    queryFn: () => inbox.message(id),
    networkMode: 'always',
    // A message never changes, so there is nothing to refresh once it is here.
    enabled: ({ state }) => state.data === undefined,
    gcTime: 0,
  });
  const isShown = query.data !== undefined;

  useEffect(() => {
    if (isShown) void inbox.markRead(id);
  }, [inbox, id, isShown]);

  return query;
}
