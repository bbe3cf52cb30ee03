import { PROVIDER_TIMEOUT_MS } from '@multipush/client/account/use-account';
import { useMethodNames } from '@multipush/client/account/use-methods';
import { useAccountWords } from '@multipush/client/account/words';
import { useApi } from '@multipush/client/api/context';
import { useRouteMutation } from '@multipush/client/api/queries';
import { toast } from '@multipush/client/forms/toast';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useOidcReturn } from '@multipush/client/sign-in/oidc-redirect';
import { asSignInError } from '@multipush/client/sign-in/use-sign-in-form';
import { signInWithProvider } from '@multipush/contract/sign-in';
import { usePlatform } from '../../platform/platform.ts';
import { startSession } from '../../state/session.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { useScheme } from '../../ui/theme.ts';
import { useSignInDetails } from '../sign-in/useSignInDetails.ts';
import { methodIcons } from './methodIcons.ts';
import { useProviderProof, useProviders } from './useProviders.ts';

export function ProviderSignIn() {
  const t = useAccountWords();
  const errorText = useErrorText();
  const { serverUrl } = useApi();
  const details = useSignInDetails();
  const scheme = useScheme();
  const { apple } = usePlatform();
  const providers = useProviders();
  const nameOf = useMethodNames();
  const entering = useRouteMutation(signInWithProvider, {
    timeoutMs: PROVIDER_TIMEOUT_MS,
    onSuccess: (session) => startSession(session, serverUrl),
  });
  const signIn = useProviderProof('sign_in', (proof) => entering.mutateAsync({ body: { ...details, proof } }));
  // The page comes back scrolled to its top, where a small phone does not show these buttons.
  const onError = (error: unknown) => toast(errorText(asSignInError(error)), 'danger');
  useOidcReturn('sign_in', (proof) => entering.mutateAsync({ body: { ...details, proof } }).catch(onError));
  if (providers.length === 0) return null;

  return (
    <Stack gap="sm">
      {providers.map((provider) => {
        const isBusy = signIn.isIdle ? entering.isPending : signIn.isPending && signIn.variables === provider;
        const start = () => signIn.isPending || signIn.mutate(provider);
        return provider === 'apple' && apple && !isBusy ? (
          <apple.Button key={provider} scheme={scheme} onPress={start} />
        ) : (
          <Button
            key={provider}
            variant="secondary"
            icon={methodIcons[provider]}
            label={t('signInWith', { method: nameOf(provider) })}
            busy={isBusy}
            onPress={start}
          />
        );
      })}
      <ErrorText>{signIn.error && errorText(asSignInError(signIn.error))}</ErrorText>
    </Stack>
  );
}
