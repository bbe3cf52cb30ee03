import { hasCode } from '@multipush/client/api/api-error';
import { useApi } from '@multipush/client/api/context';
import { getPairing, startPairing } from '@multipush/contract/pairing';
import type { ReplyOf } from '@multipush/contract/route';
import { useQuery } from '@tanstack/react-query';

const POLL_MS = 1000;
const POLL_AFTER_FAILURE_MS = 5000;

export type Pairing = ReplyOf<typeof startPairing> & ReplyOf<typeof getPairing>;

/** Follows a pairing code until a phone is signed in, and gets another whenever one expires or is declined. */
export function usePairing(onPaired: () => void) {
  const api = useApi();
  return useQuery({
    queryKey: ['pairing'],
    async queryFn({ client, queryKey }): Promise<Pairing> {
      const shown = client.getQueryData<Pairing>(queryKey);
      try {
        if (shown) {
          const progress = await api.call(getPairing, { params: shown });
          if (progress.status === 'paired') onPaired();
          return { ...shown, ...progress };
        }
      } catch (error) {
        if (!hasCode(error, 'pairing_expired')) throw error;
      }
      return { ...(await api.call(startPairing)), status: 'waiting', phoneName: null, checkNumber: null };
    },
    refetchInterval: ({ state }) => (state.error ? POLL_AFTER_FAILURE_MS : POLL_MS),
    staleTime: 0,
    gcTime: 0,
  });
}
