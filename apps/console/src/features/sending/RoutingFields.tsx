import { Button, Chip, Group, Input, NativeSelect, Paper, Stack, Text } from '@mantine/core';
import { useLadderWords } from '@multipush/client/alerting/ladder-words';
import { useLadder } from '@multipush/client/alerting/use-ladder';
import { useOfferedTargets } from '@multipush/client/channels/use-targets';
import { useChannelWords } from '@multipush/client/channels/words';
import type { Routing } from '@multipush/client/sending/routing';
import { useSendingWords } from '@multipush/client/sending/words';
import { Plus, TriangleAlert, X } from 'lucide-react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useAudienceOptions, useAudienceWords } from '@multipush/client/teams/audiences';
import type { Team } from '@multipush/contract/teams';
import { SwitchField, TextField } from '../../ui/fields.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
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
  const ladderText = useLadderWords();
  const { control } = useFormContext<Routing>();
  return (
    <>
      <PriorityField control={control} name="priority" />
      <TargetsField name="fallback" label={t('fallback')} description={t('fallbackHint')} />
      <LadderField />
      <SwitchField
        control={control}
        name="mustAcknowledge"
        label={ladderText('mustAcknowledge')}
        description={ladderText('mustAcknowledgeHint')}
      />
    </>
  );
}

export function LadderField({ emptyHint }: { emptyHint?: string }) {
  const t = useLadderWords();
  const { control, rows, canAdd, add, remove, applyPreset, team } = useLadder();
  const minutes = { control, inputMode: 'decimal', flex: 1 } as const;
  return (
    <Input.Wrapper
      role="group"
      aria-label={t('escalation')}
      label={t('escalation')}
      labelElement="div"
      description={rows.length > 0 ? t('stepsHint') : (emptyHint ?? t(team ? 'teamHint' : 'hint'))}
    >
      <Stack gap="sm">
        {rows.map(({ id }, index) => {
          const nth = { number: index + 1 };
          return (
            <Paper key={id} role="group" aria-label={t('step', nth)} withBorder radius="md" p="md" pt="xs">
              <Group justify="space-between">
                <Text size="sm" fw={600}>
                  {t('step', nth)}
                </Text>
                <IconButton icon={X} label={t('remove', nth)} me={-8} onClick={() => remove(index)} />
              </Group>
              <Group wrap="nowrap" align="start" mb="md">
                <TextField {...minutes} name={`steps.${index}.afterMinutes`} label={t('after')} />
                <TextField
                  {...minutes}
                  name={`steps.${index}.repeatMinutes`}
                  label={t('repeat')}
                  placeholder={t('once')}
                />
              </Group>
              {team && <AudienceField team={team} index={index} />}
              <TargetsField name={`steps.${index}.channels`} label={t('sendTo')} />
            </Paper>
          );
        })}
        <Group gap={6}>
          {rows.length === 0 && !team && (
            <Button size="xs" variant="light" onClick={applyPreset}>
              {t('preset')}
            </Button>
          )}
          <Button size="xs" variant="default" leftSection={<Plus size={14} />} disabled={!canAdd} onClick={add}>
            {t('add')}
          </Button>
        </Group>
      </Stack>
    </Input.Wrapper>
  );
}

function AudienceField({ team, index }: { team: Team; index: number }) {
  const { value = 'oncall', onChange } = useController<Routing, `steps.${number}.to`>({
    name: `steps.${index}.to`,
  }).field;
  return (
    <NativeSelect
      mb="md"
      label={useAudienceWords()('who')}
      data={useAudienceOptions(team, value)}
      value={value}
      onChange={onChange}
    />
  );
}

interface Props {
  name: 'channels' | 'fallback' | `steps.${number}.channels`;
  label: string;
  description?: string;
}

export function TargetsField({ name, ...wrapper }: Props) {
  const t = useChannelWords();
  const { field, fieldState } = useController<Routing, Props['name']>({ name });
  const { offered, warning, showAll } = useOfferedTargets(field.value);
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
          {offered.map(({ value, label, isUnready }) => (
            <Chip
              key={value}
              value={value}
              color={isUnready ? 'warning' : undefined}
              classNames={{ root: classes.chip, label: classes.label }}
            >
              {label}
              {isUnready && <TriangleAlert size={13} className={classes.unready} />}
            </Chip>
          ))}
          {showAll && (
            <Button variant="subtle" size="compact-sm" onClick={showAll}>
              {t('otherChannels')}…
            </Button>
          )}
        </Group>
      </Chip.Group>
      {warning && (
        <Text size="sm" c="warning" mt="xs">
          {warning}
        </Text>
      )}
    </Input.Wrapper>
  );
}
