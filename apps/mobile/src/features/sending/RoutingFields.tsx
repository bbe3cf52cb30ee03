import { useOfferedTargets } from '@multipush/client/channels/use-targets';
import { useChannelWords } from '@multipush/client/channels/words';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { Routing } from '@multipush/client/sending/routing';
import { useSendingWords } from '@multipush/client/sending/words';
import { Priority } from '@multipush/contract/message';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { channelIcons } from '../../ui/ChannelIcon.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Fieldset } from '../../ui/Fieldset.tsx';
import { Segmented } from '../../ui/Segmented.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { FormField } from '../../ui/TextField.tsx';

// These go inside the FormProvider of any form that has the Routing fields.

interface TargetsProps {
  name: 'channels' | 'fallback' | 'escalateTo';
  label: string;
  hint?: string;
}

export function TargetsField({ name, ...words }: TargetsProps) {
  const t = useChannelWords();
  const sendingWords = useSendingWords();
  const { field, fieldState } = useController<Routing, typeof name>({ name });
  const { value: chosen, onChange } = field;
  const { offered, showAll } = useOfferedTargets(chosen);
  const whenEmpty = name === 'channels' && chosen.length === 0 ? sendingWords('noChannelsHint') : undefined;

  const toggle = (target: string) =>
    onChange(chosen.includes(target) ? chosen.filter((other) => other !== target) : [...chosen, target]);

  return (
    <Fieldset hint={whenEmpty} {...words} error={fieldState.error?.message}>
      <Stack row wrap gap="sm">
        {offered.map(({ value, label, icon }) => (
          <Chip
            key={value}
            label={label}
            icon={icon && channelIcons[icon]}
            selected={chosen.includes(value)}
            onPress={() => toggle(value)}
          />
        ))}
        {showAll && <Chip icon={Ellipsis} label={t('otherChannels')} onPress={showAll} />}
      </Stack>
    </Fieldset>
  );
}

export function PriorityField() {
  const t = useSendingWords();
  const priorityText = useInboxWords();
  const { value, onChange } = useController<Routing, 'priority'>({ name: 'priority' }).field;
  const options = Priority.options.map((priority) => ({ value: priority, label: priorityText(priority) }));
  return (
    <Fieldset label={t('priority')} hint={t('priorityHint')}>
      <Segmented label={t('priority')} options={options} value={value} onChange={onChange} />
    </Fieldset>
  );
}

/** Where a message goes if it fails, and if it stays unread. */
export function SafetyNetFields() {
  const t = useSendingWords();
  const { control } = useFormContext<Routing>();
  const escalates = useWatch({ control, name: 'escalateTo' }).length > 0;
  return (
    <>
      <TargetsField name="fallback" label={t('fallback')} hint={t('fallbackHint')} />
      <TargetsField name="escalateTo" label={t('escalation')} hint={t('escalationHint')} />
      {escalates && (
        <FormField control={control} name="escalateMinutes" label={t('escalateAfter')} inputMode="decimal" />
      )}
    </>
  );
}
