import { createApi } from '@multipush/client/api/api';
import { hasCode, isUnreachable } from '@multipush/client/api/api-error';
import { claimPairing, collectPairing } from '@multipush/contract/pairing';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../../platform/platform.ts';
import { startSession } from '../../state/session.ts';
import { changeSettings } from '../../state/settings.ts';
import { useSignInDetails } from './useSignInDetails.ts';

const POLL_MS = 1000;

/** Claims a pairing code at the server that it names, and signs in once the console has confirmed. */
export function usePairing() {
  const details = useSignInDetails();
  const { defaultServerUrl } = usePlatform();

  const claiming = useMutation({
    async mutationFn({ serverUrl, code }: { serverUrl: string; code: string }) {
      const api = createApi({ serverUrl });
      return { api, ...(await api.call(claimPairing, { body: { code, phoneName: details.device?.name ?? '' } })) };
    },
  });

  async function collect({ api, secret }: NonNullable<typeof claiming.data>, signal: AbortSignal) {
    const { session } = await api.call(collectPairing, { body: { ...details, secret } }, { signal });
    if (session) {
      startSession(session, api.serverUrl);
      changeSettings({ serverUrl: api.serverUrl === defaultServerUrl ? undefined : api.serverUrl });
    }
    return null;
  }

  const claimed = claiming.data;
  const { error } = useQuery({
    queryKey: ['pairing', claimed?.secret],
    queryFn: claimed ? ({ signal }) => collect(claimed, signal) : skipToken,
    refetchInterval: ({ state }) => !hasCode(state.error, 'pairing_expired') && POLL_MS,
    networkMode: 'always',
  });

  return {
    claim: claiming.mutate,
    /** The scanner reports a code only once, so a claim that got no answer is made again from here. */
    retry: claiming.isError && isUnreachable(claiming.error) ? () => claiming.mutate(claiming.variables) : undefined,
    isClaiming: claiming.isPending,
    /** Set while the console has yet to answer. */
    awaited: hasCode(error, 'pairing_expired') ? undefined : claimed,
    error: claiming.error ?? error,
  };
}
