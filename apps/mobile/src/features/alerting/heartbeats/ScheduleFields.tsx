import { useHeartbeatWords } from '@multipush/client/alerting/heartbeat-words';
import { SpanUnit } from '@multipush/client/alerting/span';
import { type HeartbeatValues, ScheduleKind } from '@multipush/client/alerting/use-heartbeat-form';
import { useController, useFormContext } from 'react-hook-form';
import { Group } from '../../../ui/Group.tsx';
import { Segmented } from '../../../ui/Segmented.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { TimeZoneField } from '../TimeZoneField.tsx';

export function ScheduleFields() {
  const t = useHeartbeatWords();
  const { value: kind, onChange } = useController<HeartbeatValues, 'kind'>({ name: 'kind' }).field;
  const options = ScheduleKind.options.map((value) => ({ value, label: t(value) }));
  return (
    <Group padded title={t('schedule')}>
      <Segmented label={t('schedule')} options={options} value={kind} onChange={onChange} />
      {kind === 'period' ? <SpanField name="period" label={t('runsEvery')} /> : <CronFields />}
      <SpanField name="grace" label={t('grace')} hint={t('graceHint')} />
    </Group>
  );
}

function CronFields() {
  const t = useHeartbeatWords();
  const { control } = useFormContext<HeartbeatValues>();
  return (
    <>
      <FormField mono control={control} name="cron" label={t('expression')} hint={t('expressionHint')} />
      <TimeZoneField control={control} name="timeZone" label={t('timeZone')} hint={t('timeZoneHint')} />
    </>
  );
}

function SpanField({ name, label, hint }: { name: 'period' | 'grace'; label: string; hint?: string }) {
  const t = useHeartbeatWords();
  const { control } = useFormContext<HeartbeatValues>();
  const { value, onChange } = useController({ control, name: `${name}.unit` }).field;
  const options = SpanUnit.options.map((unit) => ({ value: unit, label: t(unit) }));
  const units = (
    <Stack style={{ width: '72%' }}>
      <Segmented label={t('unitOf', { field: label })} options={options} value={value} onChange={onChange} />
    </Stack>
  );
  return (
    <FormField
      control={control}
      name={`${name}.amount`}
      label={label}
      hint={hint}
      inputMode="decimal"
      trailing={units}
    />
  );
}
