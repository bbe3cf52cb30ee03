import type { QueryClient } from '@tanstack/react-query';
import type { Subject } from '../api/queries.ts';
import { coalesce } from './coalesce.ts';

const REST_MS = 250;
const LONGEST_REST_MS = 10_000;

/** Refreshes a subject's queries, or all of them. A burst of events costs a few requests and starves none. */
export function createRefresher(queryClient: QueryClient, restPerWork = 0) {
  const refreshers = new Map<Subject | undefined, () => Promise<void>>();

  async function refresh(subject: Subject | undefined) {
    const start = Date.now();
    const filter = { queryKey: subject ? [subject] : [] };
    // A request already under way may have been answered before the change, so it is awaited and then repeated.
    await queryClient.refetchQueries({ ...filter, fetchStatus: 'fetching' }, { cancelRefetch: false });
    await queryClient.invalidateQueries(filter, { cancelRefetch: false });
    const rest = Math.min(REST_MS + restPerWork * (Date.now() - start), LONGEST_REST_MS);
    await new Promise<void>((resolve) => setTimeout(resolve, rest));
  }

  return (subject?: Subject) => {
    const refresher = refreshers.get(subject) ?? coalesce(() => refresh(subject));
    refreshers.set(subject, refresher);
    void refresher();
  };
}
