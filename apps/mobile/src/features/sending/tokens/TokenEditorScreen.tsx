import { toast } from '@multipush/client/forms/toast';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { useTokenForm } from '@multipush/client/sending/use-token-form';
import { useRevokeToken, useTokens } from '@multipush/client/sending/use-tokens';
import { useSendingWords } from '@multipush/client/sending/words';
import type { SendToken } from '@multipush/contract/tokens';
import KeyRound from 'lucide-react-native/icons/key-round';
import { FormProvider } from 'react-hook-form';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Submit } from '../../../ui/FormSheet.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { useDiscardGuard } from '../../../ui/useDiscardGuard.ts';
import { PriorityField, FallbackAndEscalationFields, TargetsField } from '../RoutingFields.tsx';

export function TokenEditorScreen({ route, navigation }: ScreenProps<'TokenEditor'>) {
  const { token } = route.params;
  const t = useTokenWords();
  const sendingWords = useSendingWords();
  const common = useCommonWords();
  const editor = useTokenForm(token);
  const { control, formState } = editor.form;
  const tokens = useTokens().data;
  const isGone = token && tokens?.every(({ id }) => id !== token.id);
  const leave = useDiscardGuard(formState.isDirty && !isGone);

  if (isGone) {
    return (
      <Screen title={t('editToken')}>
        <EmptyState icon={KeyRound} tone="neutral" title={t('gone')} />
      </Screen>
    );
  }

  const save = editor.save(({ id }) => {
    leave(() => navigation.popTo('Tokens', { tokenId: id }));
    toast(common('saved'));
  });

  return (
    <Screen title={t(token ? 'editToken' : 'newToken')} footer={<Submit form={editor.form} onSubmit={save} />}>
      <Group padded>
        <FormField control={control} name="name" label={t('name')} hint={t('nameHint')} autoFocus={!token} />
      </Group>
      <Group padded title={t('defaults')} footer={t('defaultsHint')}>
        <FormProvider {...editor.form}>
          <TargetsField name="channels" label={sendingWords('channels')} />
          <PriorityField />
          <FallbackAndEscalationFields />
        </FormProvider>
      </Group>
      {token && <RevokeButton token={token} onRevoked={() => leave(() => navigation.popTo('Tokens', {}))} />}
    </Screen>
  );
}

function RevokeButton({ token, onRevoked }: { token: SendToken; onRevoked: () => void }) {
  const t = useTokenWords();
  const { revoke, isPending } = useRevokeToken(token, onRevoked);
  return <Button variant="danger" label={t('revoke')} busy={isPending} onPress={revoke} />;
}
