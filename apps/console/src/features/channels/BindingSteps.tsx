import { Button, Group, Loader, Stack, Text } from '@mantine/core';
import type { Binding } from '@multipush/client/channels/use-binding';
import { useChannelWords } from '@multipush/client/channels/words';
import { useCommonWords } from '@multipush/client/i18n/common';
import { Banner } from '../../ui/Banner.tsx';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { TextField } from '../../ui/fields.tsx';
import { inputKinds } from '../../ui/inputKinds.ts';
import { QrCode } from '../../ui/QrCode.tsx';

export function BindingSteps({ flow, channel }: { flow: Binding; channel: string }) {
  const t = useChannelWords();
  const common = useCommonWords();
  const { step, progress, instructions, addressKind, addressForm, codeForm, resendIn } = flow;
  const { errors, isSubmitting } = addressForm.formState;
  const failure = (
    <Banner tone="danger" text={(codeForm.formState.errors.root ?? errors.root ?? errors.address)?.message} />
  );
  const cancel = (
    <Button variant="default" onClick={flow.cancel}>
      {common('cancel')}
    </Button>
  );
  if (step === 'expired')
    return (
      <>
        <Banner text={instructions} />
        {failure}
        <Group>
          <Button loading={isSubmitting} onClick={flow.start}>
            {t('startOver')}
          </Button>
          {cancel}
        </Group>
      </>
    );

  return (
    <form noValidate onSubmit={flow.enterCode}>
      <Stack gap="lg">
        <div>
          {addressKind && <Text fw={600}>{flow.address}</Text>}
          <Text>{instructions}</Text>
        </div>
        {progress?.qr && <QrCode value={progress.qr} label={t('qr', { channel })} />}
        {progress?.code && (
          <CodeBlock code={progress.code}>
            <CopyButton label={t('copyCode')} text={progress.code} />
          </CodeBlock>
        )}
        {step === 'enter_code' && (
          <TextField
            control={codeForm.control}
            name="code"
            label={t(addressKind ? 'verificationCode' : 'pairingDigits')}
            maw={216}
            autoFocus
            {...inputKinds.code}
          />
        )}
        {failure}
        <Group>
          {step === 'enter_code' && (
            <Button type="submit" loading={codeForm.formState.isSubmitting}>
              {common('confirm')}
            </Button>
          )}
          {addressKind && (
            <Button variant="default" disabled={resendIn > 0} loading={isSubmitting} onClick={flow.start}>
              {resendIn > 0 ? t('resendIn', { seconds: resendIn }) : t('resend')}
            </Button>
          )}
          {cancel}
          {step !== 'enter_code' && (
            <Group ms="sm">
              <Loader size={14} />
              <Text size="sm" c="dimmed">
                {t('waiting')}
              </Text>
            </Group>
          )}
        </Group>
      </Stack>
    </form>
  );
}
