import { useRouteQuery } from '@multipush/client/api/queries';
import { silenceOf } from '@multipush/client/sending/status';
import { type Delivery, listSends } from '@multipush/contract/deliveries';
import { useEffect, useEffectEvent, useRef } from 'react';

const LATEST_FAILURES = { query: { status: 'failed', limit: 20 } } as const;

/** When a channel fails, the devices may ring in its place. That changes nothing in the inbox, so the send log tells. */
export function useRingsAfterFailure(enabled: boolean, onRing: (messageId: string, delivery: Delivery) => unknown) {
  const sends = useRouteQuery('deliveries', listSends, LATEST_FAILURES, { enabled, gcTime: 0 }).data?.items;
  const ring = useEffectEvent(onRing);
  const known = useRef<{ newestAtFirst: string; seen: Set<string> }>(undefined);

  useEffect(() => {
    if (!sends) return;
    // Ids follow time. An old send can come into the list when newer ones leave it.
    const ids = sends.flatMap(({ deliveries }) => deliveries.map(({ id }) => id));
    known.current ??= { newestAtFirst: ids.toSorted().at(-1) ?? '', seen: new Set() };
    const { newestAtFirst, seen } = known.current;

    for (const send of sends) {
      const last = send.deliveries.findLast(({ channel, cause }) => channel === 'app' && cause !== 'requested');
      if (!last || last.id <= newestAtFirst || seen.has(last.id) || silenceOf(last) || last.errorCode === 'superseded')
        continue;
      seen.add(last.id);
      ring(send.id, last);
    }
  }, [sends]);
}
