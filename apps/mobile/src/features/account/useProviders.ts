import { PROVIDER_TIMEOUT_MS } from '@multipush/client/account/use-account';
import type { Provider } from '@multipush/client/account/use-methods';
import { useApi } from '@multipush/client/api/context';
import { useServerInfo } from '@multipush/client/server/use-server-info';
import type { OidcIntent } from '@multipush/client/sign-in/oidc-redirect';
import { isProvider, type ProviderProof } from '@multipush/contract/account';
import { createAppleNonce, startOidc } from '@multipush/contract/sign-in';
import { useMutation, useQueries } from '@tanstack/react-query';
import { usePlatform } from '../../platform/platform.ts';

/** The providers that both the server and this device have. Their SDKs are not touched unless the server has them. */
export function useProviders() {
  const platform = usePlatform();
  const offered = useServerInfo().data?.signInMethods.filter(isProvider) ?? [];
  const checks = useQueries({
    queries: offered.map((provider) => ({
      queryKey: ['provider', provider],
      queryFn: () => provider === 'oidc' || (platform[provider]?.isAvailable() ?? false),
      networkMode: 'always' as const,
    })),
  });
  return offered.filter((_, index) => checks[index]?.data);
}

/** Sends the user to a provider, and hands on the proof unless they decline. */
export function useProviderProof(intent: OidcIntent, onProof: (proof: ProviderProof) => Promise<unknown>) {
  const api = useApi();
  const { apple, wechat, oidc } = usePlatform();
  return useMutation({
    async mutationFn(method: Provider) {
      if (method === 'apple') {
        const { nonce } = await api.call(createAppleNonce);
        const credential = await apple?.authorize(nonce);
        if (credential) await onProof({ method, ...credential });
      } else if (method === 'wechat') {
        const code = await wechat?.authorize();
        if (code) await onProof({ method, code });
      } else {
        const started = await api.call(
          startOidc,
          { body: { client: oidc.client } },
          { timeoutMs: PROVIDER_TIMEOUT_MS },
        );
        const answer = await oidc.authorize(started, intent);
        if (answer) await onProof({ method, flow: started.flow, answer });
      }
    },
  });
}
