import { useApi } from '@multipush/client/api/context';
import { isServerAt, serverUrlOf } from '@multipush/client/server/server-address';
import { useSignInWords } from '@multipush/client/sign-in/words';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { signOut, useSession } from '../../state/session.ts';
import { changeSettings } from '../../state/settings.ts';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { FormField } from '../../ui/TextField.tsx';

/** Changes the server, once one has answered at the new address. Whoever is signed in is signed out. */
export function ServerSheet({ onClose }: { onClose: () => void }) {
  const t = useSignInWords();
  return (
    <Sheet padded title={t('server')} onClose={onClose}>
      <ServerForm onDone={onClose} />
    </Sheet>
  );
}

export function ServerForm({ onDone }: { onDone?: () => void }) {
  const t = useSignInWords();
  const { serverUrl: current } = useApi();
  const isSignedIn = useSession(({ session }) => session !== undefined);
  const form = useForm({ defaultValues: { address: current } });
  const check = useMutation({ mutationFn: isServerAt });

  function moveTo(serverUrl: string) {
    if (serverUrl !== current) signOut(current);
    changeSettings({ serverUrl });
    onDone?.();
  }

  const connect = form.handleSubmit(({ address }) => {
    const serverUrl = serverUrlOf(address);
    if (!serverUrl) return form.setError('address', { message: t('badAddress') });
    // A callback that is given here is dropped if the form has been closed by then.
    check.mutate(serverUrl, {
      onSuccess: (isThere) => (isThere ? moveTo(serverUrl) : form.setError('address', { message: t('noServer') })),
    });
  });

  return (
    <>
      <FormField
        control={form.control}
        name="address"
        label={t('serverAddress')}
        hint={t(isSignedIn ? 'serverSignsOut' : 'serverHint')}
        placeholder="https://push.example.com"
        verbatim
        inputMode="url"
        enterKeyHint="go"
        onSubmitEditing={() => connect()}
      />
      <Button label={t('connect')} busy={check.isPending} onPress={connect} />
    </>
  );
}
