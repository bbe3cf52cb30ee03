import { Button, Chip, Group, Input } from '@mantine/core';
import { useOfferedTargets } from '@multipush/client/channels/use-targets';
import { useChannelWords } from '@multipush/client/channels/words';
import type { Routing } from '@multipush/client/sending/routing';
import { useSendingWords } from '@multipush/client/sending/words';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { TextField } from '../../ui/fields.tsx';
import { PriorityField } from '../../ui/PriorityField.tsx';
import classes from './RoutingFields.module.css';

// These read their form from a FormProvider, as a token's and a test send's differ in all else.

export function ChannelsField() {
  const t = useSendingWords();
  const isEmpty = useWatch<Routing, 'channels'>({ name: 'channels' }).length === 0;
  return <TargetsField name="channels" label={t('channels')} description={isEmpty ? t('noChannelsHint') : undefined} />;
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
  const { offered, showAll } = useOfferedTargets(field.value);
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
          {offered.map(({ value, label }) => (
            <Chip key={value} value={value} classNames={{ root: classes.chip, label: classes.label }}>
              {label}
            </Chip>
          ))}
          {showAll && (
            <Button variant="subtle" size="compact-sm" onClick={showAll}>
              {t('otherChannels')}…
            </Button>
          )}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}
