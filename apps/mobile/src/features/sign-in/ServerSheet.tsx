import { useApi } from '@multipush/client/api/context';
import { isServerAt, serverUrlOf } from '@multipush/client/server/server-address';
import { useSignInWords } from '@multipush/client/sign-in/words';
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

  const connect = form.handleSubmit(async ({ address }) => {
    const serverUrl = serverUrlOf(address);
    if (!serverUrl) return form.setError('address', { message: t('badAddress') });
    if (!(await isServerAt(serverUrl))) return form.setError('address', { message: t('noServer') });
    if (serverUrl !== current) signOut(current);
    changeSettings({ serverUrl });
    onDone?.();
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
      <Button label={t('connect')} busy={form.formState.isSubmitting} onPress={connect} />
    </>
  );
}
