import { Button, Group, Stack } from '@mantine/core';
import { type Binding as Flow, useBinding, useUnbind } from '@multipush/client/channels/use-binding';
import { useChannelWords } from '@multipush/client/channels/words';
import { toast } from '@multipush/client/forms/toast';
import { useLocalized } from '@multipush/client/i18n/words';
import type { ChannelInfo } from '@multipush/contract/channels';
import { Banner } from '../../ui/Banner.tsx';
import { TextField } from '../../ui/fields.tsx';
import { inputKinds } from '../../ui/inputKinds.ts';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { BindingSteps } from './BindingSteps.tsx';
import { ChannelBadge } from './ChannelBadge.tsx';

export function Binding({ channel }: { channel: ChannelInfo }) {
  const t = useChannelWords();
  const named = { channel: useLocalized()(channel.name) };
  const flow = useBinding(channel, () => toast(t('bound', named)));
  const { unbind, isPending } = useUnbind(channel);
  // A guided binding may count as bound before its last step, which replaces nothing.
  const offersChange = channel.count > 0 && (flow.step === 'idle' || flow.addressKind);

  return (
    <>
      {channel.count > 0 && (
        <Section flush>
          <Row
            title={channel.boundTo ?? named.channel}
            subtitle={<ChannelBadge channel={channel} />}
            trailing={
              <Button variant="subtle" color="danger" loading={isPending} onClick={unbind}>
                {t('unbind')}
              </Button>
            }
          />
        </Section>
      )}
      <Section title={offersChange ? t(channel.warning ? 'rebind' : 'changeAddress') : undefined}>
        {flow.step === 'idle' ? <Start channel={channel} flow={flow} /> : <BindingSteps flow={flow} {...named} />}
      </Section>
    </>
  );
}

function Start({
  channel: { warning, count },
  flow: { addressForm, addressKind, start },
}: {
  channel: ChannelInfo;
  flow: Flow;
}) {
  const t = useChannelWords();
  const localized = useLocalized();
  const { errors, isSubmitting } = addressForm.formState;
  const guidedLabel = warning ? 'acceptWarning' : count > 0 ? 'rebind' : 'bind';
  return (
    <form noValidate onSubmit={start}>
      <Stack>
        <Banner text={warning && localized(warning)} />
        {addressKind && (
          <TextField
            control={addressForm.control}
            name="address"
            label={t(addressKind)}
            description={addressKind === 'phone' && t('phoneHint')}
            maw={360}
            {...inputKinds[addressKind]}
          />
        )}
        <Banner tone="danger" text={errors.root?.message} />
        <Group>
          <Button type="submit" loading={isSubmitting}>
            {t(addressKind ? 'sendCode' : guidedLabel)}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
