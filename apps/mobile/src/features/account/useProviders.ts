import { useApi } from '@multipush/client/api/context';
import { useServerInfo } from '@multipush/client/server/use-server-info';
import type { ProviderProof, SignInMethod } from '@multipush/contract/account';
import { createAppleNonce } from '@multipush/contract/sign-in';
import { useMutation, useQueries } from '@tanstack/react-query';
import { usePlatform } from '../../platform/platform.ts';

export type Provider = ProviderProof['method'];

export const isProvider = (method: SignInMethod) => method !== 'email' && method !== 'phone';

/** The providers that both the server and this device have. Their SDKs are not touched unless the server has them. */
export function useProviders() {
  const platform = usePlatform();
  const offered = useServerInfo().data?.signInMethods.filter(isProvider) ?? [];
  const checks = useQueries({
    queries: offered.map((provider) => ({
      queryKey: ['provider', provider],
      queryFn: () => provider !== 'oidc' && (platform[provider]?.isAvailable() ?? false),
      networkMode: 'always' as const,
    })),
  });
  return offered.filter((_, index) => checks[index]?.data);
}

/** Sends the user to a provider, and hands on the proof unless they decline. */
export function useProviderProof(onProof: (proof: ProviderProof) => Promise<unknown>) {
  const api = useApi();
  const { apple, wechat } = usePlatform();
  return useMutation({
    async mutationFn(method: Provider) {
      if (method === 'apple') {
        const { nonce } = await api.call(createAppleNonce);
        const credential = await apple?.authorize(nonce);
        if (credential) await onProof({ method, ...credential });
      } else {
        const code = await wechat?.authorize();
        if (code) await onProof({ method: 'wechat', code });
      }
    },
  });
}
