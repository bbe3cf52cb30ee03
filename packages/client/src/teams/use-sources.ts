import { useHeartbeats } from '../alerting/use-heartbeats.ts';
import { useTokens } from '../sending/use-tokens.ts';

/** All that a team can mute, as one query. */
export function useSources() {
  const tokens = useTokens();
  const heartbeats = useHeartbeats();
  return {
    data: tokens.data && heartbeats.data && [...tokens.data, ...heartbeats.data],
    error: tokens.error ?? heartbeats.error,
    refetch: () => Promise.all([tokens.refetch(), heartbeats.refetch()]),
  };
}
