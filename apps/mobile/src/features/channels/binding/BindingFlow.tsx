import { type Binding, useBinding, useUnbind } from '@multipush/client/channels/use-binding';
import { useChannelWords } from '@multipush/client/channels/words';
import { confirm } from '@multipush/client/forms/confirm';
import { toast } from '@multipush/client/forms/toast';
import { useLocalized } from '@multipush/client/i18n/words';
import { addressInputs } from '@multipush/client/sign-in/code-entry';
import type { ChannelInfo } from '@multipush/contract/channels';
import { useEffect, useEffectEvent } from 'react';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { ChannelCard } from '../ChannelCard.tsx';
import { BindingSteps } from './BindingSteps.tsx';

export function BindingFlow({ channel }: { channel: ChannelInfo }) {
  const t = useChannelWords();
  const localized = useLocalized();
  const binding = useBinding(channel, () => toast(t('bound', { channel: localized(channel.name) })));

  // With nothing to type or agree to first, opening the channel is what starts it.
  const onOpen = useEffectEvent(() => {
    if (channel.state === 'not_set' && channel.setup === 'guided' && !channel.warning) binding.start();
  });
  useEffect(() => onOpen(), []);

  if (binding.step !== 'idle') return <BindingSteps channel={channel} binding={binding} />;
  return (
    <>
      <ChannelCard channel={channel} />
      <Start channel={channel} binding={binding} />
    </>
  );
}

function Start({ channel, binding: { addressKind, addressForm, start } }: { channel: ChannelInfo; binding: Binding }) {
  const t = useChannelWords();
  const localized = useLocalized();
  const { errors, isSubmitting } = addressForm.formState;
  const { warning, state } = channel;
  const isBound = state === 'ready';
  const guidedLabel = isBound ? 'rebind' : warning ? 'acceptWarning' : 'bind';

  async function rebind() {
    if (!warning || (await confirm({ title: t('rebindTitle'), message: localized(warning), confirmLabel: t('bind') })))
      start();
  }

  return (
    <>
      {warning && !isBound && <Banner text={localized(warning)} />}
      {addressKind && (
        <Group padded title={isBound ? t('changeAddress') : undefined}>
          <FormField
            control={addressForm.control}
            name="address"
            label={t(addressKind)}
            hint={addressKind === 'phone' ? t('phoneHint') : undefined}
            verbatim
            {...addressInputs[addressKind]}
            enterKeyHint="send"
            onSubmitEditing={start}
          />
        </Group>
      )}
      <ErrorText>{errors.root?.message}</ErrorText>
      <Stack gap="sm">
        <Button
          variant={isBound ? 'secondary' : 'primary'}
          label={t(addressKind ? 'sendCode' : guidedLabel)}
          busy={isSubmitting}
          onPress={isBound ? rebind : start}
        />
        {isBound && <UnbindButton channel={channel} />}
      </Stack>
    </>
  );
}

function UnbindButton({ channel }: { channel: ChannelInfo }) {
  const t = useChannelWords();
  const { unbind, isPending } = useUnbind(channel);
  return <Button variant="danger" label={t('unbind')} busy={isPending} onPress={unbind} />;
}
