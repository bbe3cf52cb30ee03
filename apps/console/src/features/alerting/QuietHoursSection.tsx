import { Button, Divider, Group, Switch, TextInput } from '@mantine/core';
import { useQuietHoursForm } from '@multipush/client/alerting/use-quiet-hours';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { QuietHours } from '@multipush/contract/alerting';
import { Moon } from 'lucide-react';
import { Controller } from 'react-hook-form';
import { Banner } from '../../ui/Banner.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { TimeZoneRow } from '../../ui/TimeZoneRow.tsx';
import { useDiscardGuard } from '../../ui/useDiscardGuard.ts';

export function QuietHoursSection({ saved }: { saved: QuietHours | null }) {
  const t = useAlertingWords();
  const common = useCommonWords();
  const { form, save, turn, isOn, summary, error } = useQuietHoursForm(saved);
  const { isDirty, isSubmitting } = form.formState;
  useDiscardGuard(form.formState);

  const timeField = (name: keyof QuietHours) => (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <TextInput {...field} type="time" label={t(name)} error={fieldState.invalid} />
      )}
    />
  );

  return (
    <Section flush hint={t('quietHint')}>
      <Row
        leading={<IconTile icon={Moon} />}
        title={t('quietHours')}
        subtitle={summary}
        trailing={
          <Switch
            size="md"
            aria-label={t('quietHours')}
            checked={isOn}
            onChange={({ target }) => turn(target.checked)}
          />
        }
      />
      {isOn && (
        <form noValidate onSubmit={save}>
          <Group px="lg" pb="lg" align="end">
            {timeField('start')}
            {timeField('end')}
            {isDirty && (
              <Button type="submit" loading={isSubmitting}>
                {common('save')}
              </Button>
            )}
          </Group>
        </form>
      )}
      <Banner flush tone="danger" text={error} />
      <Divider />
      <TimeZoneRow />
    </Section>
  );
}
