import { useAddMethod, useRemoveMethod } from '@multipush/client/account/use-account';
import type { AddressKind } from '@multipush/client/account/use-code-proof';
import { useAccountWords } from '@multipush/client/account/words';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useServerInfo } from '@multipush/client/server/use-server-info';
import { space } from '@multipush/client/theme';
import { type Proof, SignInMethod } from '@multipush/contract/account';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useUser } from '../../state/user.ts';
import { Button } from '../../ui/Button.tsx';
import { confirm } from '../../ui/confirm.tsx';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { StaleBanner } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { toast } from '../../ui/toast.tsx';
import { CodeProofForm } from './CodeProofForm.tsx';
import { methodIcons } from './methodIcons.ts';
import { isProvider, useProviderProof, useProviders } from './useProviders.ts';

export function SignInMethodsScreen() {
  const t = useAccountWords();
  const { methods } = useUser();
  const server = useServerInfo();
  const byCode = server.data?.signInMethods.filter((method) => !isProvider(method)) ?? [];
  // An operator's code links an email address even on a server without mail.
  const shown = new Set(['email', ...methods, ...byCode, ...useProviders()]);
  return (
    <Screen title={t('methods')}>
      <StaleBanner query={server} />
      <Group footer={t('methodsHint')}>
        {SignInMethod.options.map((method) => shown.has(method) && <MethodRow key={method} method={method} />)}
      </Group>
    </Screen>
  );
}

function MethodRow({ method }: { method: SignInMethod }) {
  const t = useAccountWords();
  const errorText = useErrorText();
  const user = useUser();
  const [add, remove] = [useAddMethod(), useRemoveMethod()];
  const [entering, setEntering] = useState<AddressKind>();
  const named = { method: t(method) };
  const isLinked = user.methods.includes(method);
  const address = isProvider(method) ? null : user[method];
  const onError = (error: Error) => toast(errorText(error), 'danger');

  async function link(proof: Proof) {
    await add.mutateAsync({ body: { proof } });
    setEntering(undefined);
    toast(t('methodLinked', named));
  }
  const byProvider = useProviderProof(link);
  const start = () => (isProvider(method) ? byProvider.mutate(method, { onError }) : setEntering(method));

  async function unlink() {
    const question = { title: t('unlinkTitle', named), message: t('unlinkHint'), confirmLabel: t('unlink') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await remove.mutateAsync({ params: { method } }).then(() => toast(t('methodUnlinked', named)), onError);
  }

  const actions = isLinked ? (
    <Stack row style={{ marginEnd: -space.sm }}>
      {address !== null && <IconButton icon={Pencil} label={t('changeMethod', named)} onPress={start} />}
      <IconButton
        icon={Unlink}
        color="danger"
        label={t('unlinkMethod', named)}
        disabled={user.methods.length === 1 || remove.isPending}
        onPress={unlink}
      />
    </Stack>
  ) : (
    <Button
      variant="secondary"
      label={t('link')}
      aria-label={t('linkMethod', named)}
      busy={byProvider.isPending}
      onPress={start}
    />
  );

  return (
    <>
      <Row
        icon={methodIcons[method]}
        tone={isLinked ? 'accent' : 'neutral'}
        title={t(method)}
        subtitle={address ?? t(isLinked ? 'linked' : 'notLinked')}
        trailing={actions}
      />
      {entering && (
        <Sheet padded title={t(isLinked ? 'changeMethod' : 'linkMethod', named)} onClose={() => setEntering(undefined)}>
          <CodeProofForm purpose="add_method" kind={entering} submitLabel={t('link')} onProof={link} />
        </Sheet>
      )}
    </>
  );
}
