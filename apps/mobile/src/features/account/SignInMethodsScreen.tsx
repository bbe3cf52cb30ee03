import { useMethod, useShownMethods } from '@multipush/client/account/use-methods';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useOutcome } from '@multipush/client/forms/actions';
import { useServerInfo } from '@multipush/client/server/use-server-info';
import { space } from '@multipush/client/theme';
import { isProvider, type SignInMethod } from '@multipush/contract/account';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { StaleBanner } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { CodeProofForm } from './CodeProofForm.tsx';
import { methodIcons } from './methodIcons.ts';
import { PasswordRow } from './PasswordRow.tsx';
import { useProviderProof, useProviders } from './useProviders.ts';

export function SignInMethodsScreen() {
  const t = useAccountWords();
  const user = useUser();
  const providers = useProviders();
  const methods = useShownMethods(user, (provider) => providers.includes(provider));
  return (
    <Screen title={t('methods')}>
      <StaleBanner query={useServerInfo()} />
      <Group footer={t('methodsHint')}>
        {methods.map((method) => (
          <MethodRow key={method} method={method} />
        ))}
        {(user.email ?? user.phone) !== null && <PasswordRow />}
      </Group>
    </Screen>
  );
}

function MethodRow({ method }: { method: SignInMethod }) {
  const t = useAccountWords();
  const tell = useOutcome();
  const row = useMethod(useUser(), method);
  const [isEntering, setEntering] = useState(false);
  const byProvider = useProviderProof('link', row.link);
  const start = () => (isProvider(method) ? tell(byProvider.mutateAsync(method)) : setEntering(true));
  const close = () => setEntering(false);

  const actions = row.isLinked ? (
    <Stack row style={{ marginEnd: -space.sm }}>
      {!isProvider(method) && <IconButton icon={Pencil} label={row.linkTitle} onPress={start} />}
      <IconButton icon={Unlink} color="danger" label={row.unlinkTitle} disabled={!row.mayUnlink} onPress={row.unlink} />
    </Stack>
  ) : (
    <Button
      variant="secondary"
      label={row.linkLabel}
      aria-label={row.linkTitle}
      busy={byProvider.isPending}
      onPress={start}
    />
  );

  return (
    <>
      <Row
        icon={methodIcons[method]}
        tone={row.isLinked ? 'accent' : 'neutral'}
        title={row.name}
        subtitle={row.status}
        trailing={actions}
      />
      {isEntering && !isProvider(method) && (
        <Sheet padded title={row.linkTitle} onClose={close}>
          <CodeProofForm
            purpose="add_method"
            kind={method}
            suggested={row.unconfirmed}
            submitLabel={t('link')}
            onProof={(proof) => row.link(proof).then(close)}
          />
        </Sheet>
      )}
    </>
  );
}
