import { Button, Group, Input, Paper, SimpleGrid, Text } from '@mantine/core';
import { memberOptions } from '@multipush/client/teams/audiences';
import { useRotaWords } from '@multipush/client/teams/rota-words';
import { useOverrideForm, useRotaForm } from '@multipush/client/teams/use-rota-forms';
import type { Team } from '@multipush/contract/teams';
import { ArrowUp, Plus, X } from 'lucide-react';
import { SelectField, TextField, TimeZoneField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { IconButton } from '../../ui/IconButton.tsx';

interface Props {
  team: Team;
  onClose: () => void;
}

export function RotaDialog({ team, onClose }: Props) {
  const t = useRotaWords();
  const { form, order, others, save } = useRotaForm(team);
  const { control } = form;
  return (
    <FormDialog title={t(team.rota ? 'editRota' : 'setUpRota')} form={form} onSubmit={save(onClose)} onClose={onClose}>
      <Input.Wrapper label={t('order')} labelElement="div" description={t('orderHint')}>
        {order.map(({ name, moveUp, takeOff }, index) => (
          <Paper key={index} withBorder radius="md" ps="md" mb={4}>
            <Group gap={0} wrap="nowrap">
              <Text size="sm" flex={1} truncate>
                {index + 1}. {name}
              </Text>
              {index > 0 && <IconButton icon={ArrowUp} label={t('moveUp', { name })} onClick={moveUp} />}
              <IconButton icon={X} label={t('takeOff', { name })} onClick={takeOff} />
            </Group>
          </Paper>
        ))}
        <Group gap={6}>
          {others.map(({ userId, name, putOn }) => (
            <Button
              key={userId}
              size="xs"
              variant="default"
              leftSection={<Plus size={14} />}
              aria-label={t('putOn', { name })}
              onClick={putOn}
            >
              {name}
            </Button>
          ))}
        </Group>
      </Input.Wrapper>
      <TextField
        control={control}
        name="startsAt"
        type="datetime-local"
        label={t('firstShift')}
        description={t('firstShiftHint')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="lg">
        <TextField control={control} name="shiftDays" inputMode="numeric" label={t('shiftDays')} />
        <TimeZoneField control={control} name="timeZone" label={t('timeZone')} />
      </SimpleGrid>
    </FormDialog>
  );
}

export function OverrideDialog({ team, onClose }: Props) {
  const t = useRotaWords();
  const { form, save } = useOverrideForm(team, onClose);
  const { control } = form;
  return (
    <FormDialog title={t('addOverride')} form={form} onSubmit={save} onClose={onClose}>
      <SelectField
        control={control}
        name="userId"
        label={t('cover')}
        description={t('coverHint')}
        data={memberOptions(team)}
        data-autofocus
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="lg">
        <TextField control={control} name="startsAt" type="datetime-local" label={t('from')} />
        <TextField control={control} name="endsAt" type="datetime-local" label={t('to')} />
      </SimpleGrid>
    </FormDialog>
  );
}
