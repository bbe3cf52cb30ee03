import { Divider } from '@mantine/core';
import { PROVIDER_TIMEOUT_MS } from '@multipush/client/account/use-account';
import { useMethodNames } from '@multipush/client/account/use-methods';
import { useAccountWords } from '@multipush/client/account/words';
import { useRouteMutation } from '@multipush/client/api/queries';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useServerInfo } from '@multipush/client/server/use-server-info';
import { useOidcReturn } from '@multipush/client/sign-in/oidc-redirect';
import { signInToConsoleWithProvider } from '@multipush/contract/sign-in';
import { Building2 } from 'lucide-react';
import { enter } from '../../state/session.ts';
import { Banner } from '../../ui/Banner.tsx';
import { OidcButton } from './OidcButton.tsx';
import { useSignInDetails } from './useSignInDetails.ts';

export function OidcSignIn({ consentAt }: { consentAt: string }) {
  const t = useAccountWords();
  const errorText = useErrorText();
  const method = useMethodNames()('oidc');
  const details = useSignInDetails();
  const signIn = useRouteMutation(signInToConsoleWithProvider, { timeoutMs: PROVIDER_TIMEOUT_MS, onSuccess: enter });
  useOidcReturn('sign_in', (proof) => signIn.mutate({ body: { ...details, consentAt, proof } }));
  if (!useServerInfo().data?.signInMethods.includes('oidc')) return null;

  return (
    <>
      <OidcButton intent="sign_in" variant="light" leftSection={<Building2 size={15} />} loading={signIn.isPending}>
        {t('signInWith', { method })}
      </OidcButton>
      <Banner tone="danger" text={signIn.error && errorText(signIn.error)} />
      <Divider />
    </>
  );
}
