import { Button, Chip, Group, Input } from '@mantine/core';
import { useTargetChoices } from '@multipush/client/channels/use-targets';
import { useChannelWords } from '@multipush/client/channels/words';
import type { Routing } from '@multipush/client/sending/routing';
import { useSendingWords } from '@multipush/client/sending/words';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../../ui/fields.tsx';
import { PriorityField } from '../../ui/PriorityField.tsx';

// These read their form from a FormProvider, as a token's and a test send's differ in all else.

export function ChannelsField() {
  return <TargetsField name="channels" label={useSendingWords()('channels')} />;
}

export function AlertFields() {
  const t = useSendingWords();
  const { control } = useFormContext<Routing>();
  const escalates = useWatch({ control, name: 'escalateTo' }).length > 0;
  return (
    <>
      <PriorityField control={control} name="priority" />
      <TargetsField name="fallback" label={t('fallback')} description={t('fallbackHint')} />
      <TargetsField name="escalateTo" label={t('escalation')} description={t('escalationHint')} />
      {escalates && (
        <TextField control={control} name="escalateMinutes" label={t('escalateAfter')} inputMode="decimal" />
      )}
    </>
  );
}

interface Props {
  name: 'channels' | 'fallback' | 'escalateTo';
  label: string;
  description?: string;
}

function TargetsField({ name, ...wrapper }: Props) {
  const t = useChannelWords();
  const { field, fieldState } = useController<Routing, Props['name']>({ name });
  const [showsAll, setShowsAll] = useState(false);
  const choices = useTargetChoices(field.value);
  const shown = choices.filter(({ value, isReady }) => showsAll || isReady || field.value.includes(value));
  return (
    <Input.Wrapper
      role="group"
      aria-label={wrapper.label}
      labelElement="div"
      error={fieldState.error?.message}
      {...wrapper}
    >
      <Chip.Group multiple value={field.value} onChange={field.onChange}>
        <Group gap={6}>
          {shown.map(({ value, label }) => (
            <Chip key={value} value={value}>
              {label}
            </Chip>
          ))}
          {shown.length < choices.length && (
            <Button variant="subtle" size="compact-sm" onClick={() => setShowsAll(true)}>
              {t('otherChannels')}…
            </Button>
          )}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}
