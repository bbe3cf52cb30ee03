import { useDeleteAccount } from '@multipush/client/account/use-account';
import { useAccountWords } from '@multipush/client/account/words';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useTimeText } from '@multipush/client/i18n/time';
import type { Proof, SignInMethod } from '@multipush/contract/account';
import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes.ts';
import { forgetSession } from '../../state/session.ts';
import { useUser } from '../../state/user.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { confirm } from '../../ui/confirm.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Group } from '../../ui/Group.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { Text } from '../../ui/Text.tsx';
import { toast } from '../../ui/toast.tsx';
import { CodeProofForm } from './CodeProofForm.tsx';
import { isProvider, useProviderProof, useProviders } from './useProviders.ts';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const t = useAccountWords();
  const { methods } = useUser();
  const usable = (['email', 'phone', ...useProviders()] as const).filter((method) => methods.includes(method));
  const [chosen, choose] = useState<SignInMethod>();
  const method = usable.find((candidate) => candidate === chosen) ?? usable[0];

  return (
    <Screen title={t('deleteAccount')}>
      <Group>
        <Row icon={Ban} tone="warning" title={t('atOnce')} subtitle={t('atOnceHint')} />
        <Row icon={Undo2} title={t('forAWeek')} subtitle={t('forAWeekHint')} />
        <Row icon={Trash} tone="danger" title={t('afterAWeek')} subtitle={t('afterAWeekHint')} />
      </Group>
      {method ? (
        <Group padded title={t('proveIt')}>
          {usable.length > 1 && (
            <Segmented
              label={t('proveIt')}
              options={usable.map((value) => ({ value, label: t(value) }))}
              value={method}
              onChange={choose}
            />
          )}
          <DeletionForm key={method} method={method} />
        </Group>
      ) : (
        <Banner
          text={t('cannotProve')}
          action={{ label: t('link'), onPress: () => navigation.navigate('SignInMethods') }}
        />
      )}
    </Screen>
  );
}

function DeletionForm({ method }: { method: SignInMethod }) {
  const t = useAccountWords();
  const time = useTimeText();
  const errorText = useErrorText();
  const user = useUser();
  const deletion = useDeleteAccount((purgeAt) => {
    forgetSession();
    toast(t('deletionStarted', { date: time.date(purgeAt) }));
  });

  async function deleteWith(proof: Proof) {
    const question = { title: t('deleteTitle'), message: t('deleteHint'), confirmLabel: t('delete') };
    if (await confirm({ ...question, destructive: true })) await deletion.mutateAsync({ body: { proof } });
  }
  const byProvider = useProviderProof(deleteWith);

  if (isProvider(method)) {
    return (
      <>
        <Text color="muted">{t('proveByProvider', { method: t(method) })}</Text>
        <ErrorText>{byProvider.error && errorText(byProvider.error)}</ErrorText>
        <Button
          variant="danger"
          label={t('deleteAccount')}
          busy={byProvider.isPending}
          onPress={() => byProvider.mutate(method)}
        />
      </>
    );
  }
  const address = user[method] ?? '';
  return (
    <>
      <Text strong>{address}</Text>
      <CodeProofForm
        purpose="delete_account"
        kind={method}
        address={address}
        submitLabel={t('deleteAccount')}
        onProof={deleteWith}
      />
    </>
  );
}
