import { useQuietHoursForm } from '@multipush/client/alerting/use-quiet-hours';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useCommonWords } from '@multipush/client/i18n/common';
import { space } from '@multipush/client/theme';
import type { QuietHours } from '@multipush/contract/alerting';
import Moon from 'lucide-react-native/icons/moon';
import { Controller } from 'react-hook-form';
import { Banner } from '../../../ui/Banner.tsx';
import { Button } from '../../../ui/Button.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { SwitchRow } from '../../../ui/SwitchRow.tsx';
import { TimeOfDayPicker } from '../../../ui/TimePickers';
import { useDiscardGuard } from '../../../ui/useDiscardGuard.ts';
import { TimeZoneRow } from '../../account/Preferences.tsx';

const EDGES = ['start', 'end'] as const;

export function QuietHoursGroup({ saved }: { saved: QuietHours | null }) {
  const t = useAlertingWords();
  const common = useCommonWords();
  const { form, save, turn, isOn, summary, error } = useQuietHoursForm(saved);
  const { isDirty, isSubmitting } = form.formState;
  useDiscardGuard(isDirty);

  return (
    <Group footer={t('quietHint')}>
      <SwitchRow icon={Moon} title={t('quietHours')} subtitle={summary} value={isOn} onChange={turn} />
      {isOn &&
        EDGES.map((name) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <Row title={t(name)} trailing={<TimeOfDayPicker label={t(name)} value={value} onChange={onChange} />} />
            )}
          />
        ))}
      {error && <Banner flush tone="danger" text={error} />}
      {isDirty && (
        <Stack style={{ padding: space.lg }}>
          <Button label={common('save')} busy={isSubmitting} onPress={save} />
        </Stack>
      )}
      <TimeZoneRow />
    </Group>
  );
}
