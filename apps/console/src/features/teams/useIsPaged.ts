import { useUser } from '@multipush/client/account/user';
import { useApi } from '@multipush/client/api/context';
import { silenceOf } from '@multipush/client/sending/status';
import { listDeliveries } from '@multipush/contract/deliveries';
import { useState } from 'react';

/** Steps that pass on at once come closer together than this. */
const RECENT_MS = 20_000;

/** Every member's inbox has a team's message. Gives the function that asks whether it has just rung for this one. */
export function useIsPaged() {
  const api = useApi();
  const user = useUser();
  const [seen] = useState(() => new Set<string>());

  return async (id: string) => {
    const { items } = await api.call(listDeliveries, { params: { id } });
    const latest = Math.max(...items.map(({ createdAt }) => Date.parse(createdAt)));
    const page = items.findLast((each) => each.channel === 'app' && each.recipient?.userId === user.id);
    if (!page || silenceOf(page) || seen.has(page.id) || Date.parse(page.createdAt) < latest - RECENT_MS) return false;
    seen.add(page.id);
    return true;
  };
}
