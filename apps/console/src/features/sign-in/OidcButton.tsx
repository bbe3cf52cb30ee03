import { Button, type ButtonProps } from '@mantine/core';
import { PROVIDER_TIMEOUT_MS } from '@multipush/client/account/use-account';
import { useRouteMutation } from '@multipush/client/api/queries';
import { useOutcome } from '@multipush/client/forms/actions';
import { leaveForOidc, type OidcIntent } from '@multipush/client/sign-in/oidc-redirect';
import { startOidc } from '@multipush/contract/sign-in';

/** Leaves for the OpenID provider, which sends the browser back to this page. */
export function OidcButton({ intent, loading, ...button }: ButtonProps & { intent: OidcIntent }) {
  const tell = useOutcome();
  const start = useRouteMutation(startOidc, {
    timeoutMs: PROVIDER_TIMEOUT_MS,
    onSuccess: (started) => leaveForOidc(started, intent),
  });
  return (
    <Button
      {...button}
      loading={start.isPending || loading}
      onClick={() => tell(start.mutateAsync({ body: { client: 'console' } }))}
    />
  );
}
