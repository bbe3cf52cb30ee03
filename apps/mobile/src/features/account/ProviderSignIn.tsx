import { PROVIDER_TIMEOUT_MS } from '@multipush/client/account/use-account';
import { useAccountWords } from '@multipush/client/account/words';
import { useApi } from '@multipush/client/api/context';
import { useErrorText } from '@multipush/client/i18n/errors';
import { asSignInError } from '@multipush/client/sign-in/use-code-sign-in';
import { signInWithProvider } from '@multipush/contract/sign-in';
import { usePlatform } from '../../platform/platform.ts';
import { startSession } from '../../state/session.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { useScheme } from '../../ui/theme.ts';
import { useArrival } from '../sign-in/useArrival.ts';
import { methodIcons } from './methodIcons.ts';
import { useProviderProof, useProviders } from './useProviders.ts';

export function ProviderSignIn() {
  const t = useAccountWords();
  const errorText = useErrorText();
  const api = useApi();
  const arrival = useArrival();
  const scheme = useScheme();
  const { apple } = usePlatform();
  const providers = useProviders();
  const signIn = useProviderProof((proof) =>
    api
      .call(signInWithProvider, { body: { ...arrival, proof } }, { timeoutMs: PROVIDER_TIMEOUT_MS })
      .then((session) => startSession(session, api.serverUrl)),
  );
  if (providers.length === 0) return null;

  return (
    <Stack gap="sm">
      {providers.map((provider) => {
        const isBusy = signIn.isPending && signIn.variables === provider;
        const start = () => signIn.isPending || signIn.mutate(provider);
        return provider === 'apple' && apple && !isBusy ? (
          <apple.Button key={provider} scheme={scheme} onPress={start} />
        ) : (
          <Button
            key={provider}
            variant="secondary"
            icon={methodIcons[provider]}
            label={t('signInWith', { method: t(provider) })}
            busy={isBusy}
            onPress={start}
          />
        );
      })}
      <ErrorText>{signIn.error && errorText(asSignInError(signIn.error))}</ErrorText>
    </Stack>
  );
}
