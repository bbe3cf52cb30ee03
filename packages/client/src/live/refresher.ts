import type { QueryClient } from '@tanstack/react-query';
import type { Subject } from '../api/queries.ts';
import { coalesce } from './coalesce.ts';

const REST_MS = 250;

/** Refreshes a subject's queries, or all of them. A burst of events costs a few requests and starves none. */
export function createRefresher(queryClient: QueryClient) {
  const refreshers = new Map<Subject | undefined, () => Promise<void>>();

  async function refresh(subject: Subject | undefined) {
    const filter = { queryKey: subject ? [subject] : [] };
    // A request already under way may have been answered before the change, so it is awaited and then repeated.
    await queryClient.refetchQueries({ ...filter, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await queryClient.invalidateQueries(filter, { cancelRefetch: false });
    await new Promise<void>((resolve) => setTimeout(resolve, REST_MS));
  }

  return (subject?: Subject) => {
    const refresher = refreshers.get(subject) ?? coalesce(() => refresh(subject));
    refreshers.set(subject, refresher);
    void refresher();
  };
}
