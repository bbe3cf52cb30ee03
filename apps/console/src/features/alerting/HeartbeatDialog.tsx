import { Divider, SimpleGrid, Title } from '@mantine/core';
import { useUser } from '@multipush/client/account/user';
import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { SpanUnit } from '@multipush/client/alerting/span';
import { type HeartbeatValues, ScheduleKind, useHeartbeatForm } from '@multipush/client/alerting/use-heartbeat-form';
import type { Heartbeat } from '@multipush/contract/heartbeats';
import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { SegmentedField, SelectField, TextField, TimeZoneField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { verbatim } from '../../ui/inputKinds.ts';
import { AlertFields, ChannelsField } from '../sending/RoutingFields.tsx';

export function HeartbeatDialog({ heartbeat, onClose }: { heartbeat?: Heartbeat; onClose: () => void }) {
  const t = useHeartbeatWords();
  const navigate = useNavigate();
  const { form, save } = useHeartbeatForm(heartbeat, useUser().timeZone);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const submit = save(({ id }) => {
    onClose();
    void navigate(`/heartbeats/${id}`);
  });
  return (
    <FormDialog title={t(heartbeat ? 'editHeartbeat' : 'newHeartbeat')} form={form} onSubmit={submit} onClose={onClose}>
      <FormProvider {...form}>
        <TextField control={control} name="name" label={t('name')} placeholder={t('nameExample')} data-autofocus />
        <SegmentedField
          control={control}
          name="kind"
          label={t('schedule')}
          data={ScheduleKind.options.map((value) => ({ value, label: t(value) }))}
        />
        {kind === 'period' ? <SpanField name="period" label={t('runsEvery')} /> : <CronFields />}
        <SpanField name="grace" label={t('grace')} description={t('graceHint')} />
        <Divider />
        <Title order={3}>{t('alert')}</Title>
        <ChannelsField />
        <AlertFields />
      </FormProvider>
    </FormDialog>
  );
}

function CronFields() {
  const t = useHeartbeatWords();
  const { control } = useFormContext<HeartbeatValues>();
  return (
    <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="lg">
      <TextField
        {...verbatim}
        control={control}
        name="cron"
        label={t('expression')}
        description={t('expressionHint')}
        styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)' } }}
      />
      <TimeZoneField control={control} name="timeZone" label={t('timeZone')} description={t('timeZoneHint')} />
    </SimpleGrid>
  );
}

function SpanField({ name, ...words }: { name: 'period' | 'grace'; label: string; description?: string }) {
  const t = useHeartbeatWords();
  const { control } = useFormContext<HeartbeatValues>();
  const unit = (
    <SelectField
      control={control}
      name={`${name}.unit`}
      aria-label={t('unitOf', { field: words.label })}
      data={SpanUnit.options.map((value) => ({ value, label: t(value) }))}
    />
  );
  return (
    <TextField
      {...words}
      control={control}
      name={`${name}.amount`}
      inputMode="decimal"
      inputContainer={(amount) => (
        <SimpleGrid cols={2} spacing="lg">
          {amount}
          {unit}
        </SimpleGrid>
      )}
    />
  );
}
