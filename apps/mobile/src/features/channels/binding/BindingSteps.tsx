import type { Binding } from '@multipush/client/channels/use-binding';
import { useChannelWords } from '@multipush/client/channels/words';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useLocalized } from '@multipush/client/i18n/words';
import { size } from '@multipush/client/theme';
import type { ChannelInfo } from '@multipush/contract/channels';
import Copy from 'lucide-react-native/icons/copy';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { CodeField } from '../../../ui/CodeField.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Submit } from '../../../ui/FormSheet.tsx';
import { Group } from '../../../ui/Group.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { useColors } from '../../../ui/theme.ts';
import { useCopy } from '../../../ui/useCopy.ts';
import { BindingQr } from './BindingQr.tsx';

/** Whichever step the server says a binding is at. */
export function BindingSteps({ channel, binding }: { channel: ChannelInfo; binding: Binding }) {
  const t = useChannelWords();
  const common = useCommonWords();
  const localized = useLocalized();
  const { step, progress, instructions, addressKind, addressForm, resendIn, start } = binding;
  const { errors, isSubmitting } = addressForm.formState;
  const isExpired = step === 'expired';

  return (
    <>
      {isExpired ? (
        <Banner text={instructions} />
      ) : (
        <Group padded>
          <Stack gap="xs" aria-live="polite">
            {addressKind && <Text variant="heading">{binding.address}</Text>}
            <Text>{instructions}</Text>
          </Stack>
          {progress?.code ? <CodeForBot code={progress.code} /> : null}
          {progress?.qr ? <BindingQr link={progress.qr} label={t('qr', { channel: localized(channel.name) })} /> : null}
          {step === 'enter_code' && <CodeEntry binding={binding} />}
          {step === 'waiting' && <Waiting />}
        </Group>
      )}
      <ErrorText>{(errors.root ?? errors.address)?.message}</ErrorText>
      <Stack gap="xs">
        {isExpired && <Button label={t('startOver')} busy={isSubmitting} onPress={start} />}
        {!isExpired && addressKind && (
          <Button
            variant="plain"
            label={resendIn > 0 ? t('resendIn', { seconds: resendIn }) : t('resend')}
            disabled={resendIn > 0}
            busy={isSubmitting}
            onPress={start}
          />
        )}
        <Button variant="plain" label={common('cancel')} onPress={binding.cancel} />
      </Stack>
    </>
  );
}

function CodeForBot({ code }: { code: string }) {
  const t = useChannelWords();
  const copy = useCopy();
  return (
    <Stack row style={{ justifyContent: 'center', paddingStart: size.target }}>
      <Text variant="title" mono selectable testID="binding-code" style={{ flexShrink: 1 }}>
        {code}
      </Text>
      <IconButton icon={Copy} label={t('copyCode')} onPress={() => copy(code)} />
    </Stack>
  );
}

function CodeEntry({ binding: { addressKind, codeForm, enterCode } }: { binding: Binding }) {
  const t = useChannelWords();
  const common = useCommonWords();
  return (
    <>
      <CodeField
        control={codeForm.control}
        name="code"
        label={t(addressKind ? 'verificationCode' : 'pairingDigits')}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={enterCode}
      />
      <Submit form={codeForm} submitLabel={common('confirm')} onSubmit={enterCode} />
    </>
  );
}

function Waiting() {
  const t = useChannelWords();
  const colors = useColors();
  return (
    <Stack row gap="sm" style={{ justifyContent: 'center' }}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="secondary" color="muted" style={{ flexShrink: 1 }}>
        {t('waiting')}
      </Text>
    </Stack>
  );
}
