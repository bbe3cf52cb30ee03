import { Button, Divider, Group, Switch, TextInput } from '@mantine/core';
import { useUpdateAccount } from '@multipush/client/account/use-account';
import { useAccountWords } from '@multipush/client/account/words';
import { useQuietHoursForm } from '@multipush/client/alerting/use-quiet-hours';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { QuietHours } from '@multipush/contract/alerting';
import { Clock, Moon } from 'lucide-react';
import { Controller } from 'react-hook-form';
import { useUser } from '../../state/session.ts';
import { Banner } from '../../ui/Banner.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useOutcome } from '../../ui/toast.tsx';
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

function TimeZoneRow() {
  const t = useAccountWords();
  const tell = useOutcome();
  const update = useUpdateAccount();
  const saved = useUser().timeZone;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const offer = timeZone !== saved && (
    <Button
      variant="default"
      loading={update.isPending}
      onClick={() => tell(update.mutateAsync({ body: { timeZone } }))}
    >
      {t('useTimeZone', { timeZone })}
    </Button>
  );
  return <Row leading={<IconTile icon={Clock} />} title={t('timeZone')} subtitle={saved} trailing={offer} />;
}
