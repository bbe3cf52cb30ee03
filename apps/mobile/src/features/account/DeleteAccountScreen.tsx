import { type ProofKind, useDeletion, usePasswordProof, useProofChoice } from '@multipush/client/account/use-deletion';
import { useMethodNames } from '@multipush/client/account/use-methods';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useErrorText } from '@multipush/client/i18n/errors';
import { isProvider } from '@multipush/contract/account';
import Ban from 'lucide-react-native/icons/ban';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ScreenProps } from '../../navigation/routes.ts';
import { forgetSession } from '../../state/session.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { ErrorText } from '../../ui/ErrorText.tsx';
import { Group } from '../../ui/Group.tsx';
import { PasswordField } from '../../ui/PasswordField.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { Text } from '../../ui/Text.tsx';
import { CodeProofForm } from './CodeProofForm.tsx';
import { useProviderProof, useProviders } from './useProviders.ts';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const t = useAccountWords();
  const { kind, options, choose } = useProofChoice(useUser(), useProviders());

  return (
    <Screen title={t('deleteAccount')}>
      <Group>
        <Row icon={Ban} tone="warning" title={t('atOnce')} subtitle={t('atOnceHint')} />
        <Row icon={Undo2} title={t('forAWeek')} subtitle={t('forAWeekHint')} />
        <Row icon={Trash} tone="danger" title={t('afterAWeek')} subtitle={t('afterAWeekHint')} />
      </Group>
      {kind ? (
        <Group padded title={t('proveIt')}>
          {options.length > 1 && <Segmented label={t('proveIt')} options={options} value={kind} onChange={choose} />}
          <DeletionForm key={kind} method={kind} />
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

function DeletionForm({ method }: { method: ProofKind }) {
  const t = useAccountWords();
  const nameOf = useMethodNames();
  const errorText = useErrorText();
  const user = useUser();
  const { askAndDelete } = useDeletion(forgetSession);
  const byProvider = useProviderProof('delete', askAndDelete);
  const { form, submit } = usePasswordProof(askAndDelete);

  if (method === 'password') {
    return (
      <>
        <PasswordField control={form.control} name="password" label={t('password')} onSubmitEditing={submit} />
        <ErrorText>{form.formState.errors.root?.message}</ErrorText>
        <Button variant="danger" label={t('deleteAccount')} busy={form.formState.isSubmitting} onPress={submit} />
      </>
    );
  }
  if (isProvider(method)) {
    return (
      <>
        <Text color="muted">{t('proveByProvider', { method: nameOf(method) })}</Text>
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
        onProof={askAndDelete}
      />
    </>
  );
}
