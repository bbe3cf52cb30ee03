import { useTokenWords } from '@multipush/client/sending/token-words';
import { useTestSend } from '@multipush/client/sending/use-test-send';
import { useTokens } from '@multipush/client/sending/use-tokens';
import { useSendingWords } from '@multipush/client/sending/words';
import type { SendToken } from '@multipush/contract/tokens';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import { FormProvider } from 'react-hook-form';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Group } from '../../../ui/Group.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { useDiscardGuard } from '../../../ui/useDiscardGuard.ts';
import { FileFields } from '../../files/FileFields.tsx';
import { TargetsField } from '../RoutingFields.tsx';
import { TokenPicker } from '../TokenPicker.tsx';
import { MoreFields } from './MoreFields.tsx';
import { ParamFields } from './ParamFields.tsx';
import { ScheduledSheet, SentSheet } from './SentSheet.tsx';

export function TestSendScreen({ route, navigation }: ScreenProps<'TestSend'>) {
  const t = useSendingWords();
  const tokenWords = useTokenWords();
  const tokens = useTokens();
  if (tokens.data?.length) return <Composer tokens={tokens.data} preset={route.params} />;

  const addToken = { label: tokenWords('title'), onPress: () => navigation.navigate('Tokens') };
  return (
    <Screen title={t('testSend')}>
      <QueryState query={tokens}>
        {() => <EmptyState icon={KeyRound} title={t('noToken')} hint={t('noTokenHint')} action={addToken} />}
      </QueryState>
    </Screen>
  );
}

function Composer({ tokens, preset }: { tokens: SendToken[]; preset?: { channels?: string[] } }) {
  const t = useSendingWords();
  const testSend = useTestSend(tokens, preset);
  const { form, token, sent } = testSend;
  const { control, formState } = form;
  useDiscardGuard(formState.isDirty);

  const footer = (
    <>
      <ErrorText>{formState.errors.root?.message}</ErrorText>
      <Button icon={Send} label={t('send')} busy={formState.isSubmitting} onPress={testSend.send} />
    </>
  );
  return (
    <Screen title={t('testSend')} footer={footer}>
      <FormProvider {...form}>
        {token && tokens.length > 1 && (
          <Group>
            <TokenPicker tokens={tokens} value={token.id} onChange={testSend.chooseToken} />
          </Group>
        )}
        <Group padded>
          <FormField control={control} name="title" label={t('messageTitle')} />
          <FormField control={control} name="content" label={t('body')} hint={t('bodyHint')} multiline />
        </Group>
        <Group padded>
          <TargetsField name="channels" label={t('channels')} />
          <FormField
            control={control}
            name="instanceCode"
            label={t('instanceCode')}
            hint={t('instanceCodeHint')}
            mono
          />
        </Group>
        <Group padded>
          <FormField control={control} name="url" label={t('url')} hint={t('urlHint')} inputMode="url" verbatim />
          <ParamFields testSend={testSend} />
          <FileFields files={testSend.files} />
        </Group>
        <MoreFields form={form} />
      </FormProvider>
      {sent?.schedule && <ScheduledSheet text={sent.schedule} onClose={testSend.dismiss} />}
      {sent && !sent.schedule && <SentSheet messageId={sent.id} warning={sent.warning} onClose={testSend.dismiss} />}
    </Screen>
  );
}
