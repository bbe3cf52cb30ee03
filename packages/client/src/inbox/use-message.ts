import { getMessage, type KeptMessage } from '@multipush/contract/inbox';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOccurrencePages } from '../alerting/use-occurrences.ts';
import { hasCode } from '../api/api-error.ts';
import { queryKeyOf } from '../api/queries.ts';
import { useInbox } from './context.ts';

/** A whole message, from the cache if it is there. */
export function useMessage(id: string | undefined, known?: KeptMessage) {
  const inbox = useInbox();
  return useQuery({
    queryKey: queryKeyOf('inbox', getMessage, { id }),
    queryFn: id ? (): Promise<KeptMessage> => inbox.message(id) : skipToken,
    initialData: known,
    networkMode: 'always',
    // Its content never changes, so there is nothing to refresh once it is here.
    enabled: ({ state }) => state.data === undefined,
    gcTime: 0,
  });
}

/** Showing a message marks it read. */
export function useShownMessage(id: string, known?: KeptMessage) {
  const inbox = useInbox();
  const query = useMessage(id, known);
  const isShown = query.data !== undefined;

  useEffect(() => {
    if (isShown) void inbox.markRead(id);
  }, [inbox, id, isShown]);

  return query;
}

/** The message on a screen of its own. Its occurrences are kept fresh, and so tell when some or all are deleted. */
export function useOpenedMessage(id: string) {
  const { data, error, refetch } = useShownMessage(id);
  const occurrences = useOccurrencePages(id);
  const gone = [error, occurrences.error].find((failure) => hasCode(failure, 'message_not_found', 'invalid_request'));
  const fresh = occurrences.data?.find((item) => item.id === id) ?? data;
  return {
    data:
      data && fresh && !gone
        ? { ...data, count: fresh.count, isStarred: fresh.isStarred, starredBefore: fresh.starredBefore }
        : undefined,
    error: gone ?? error,
    isGone: Boolean(gone),
    refetch,
  };
}
