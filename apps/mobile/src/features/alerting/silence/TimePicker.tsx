import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../ui/Button.tsx';
import { useColors, useScheme } from '../../../ui/theme.ts';

// Importing it starts native modules, which a launch has no use for.
const loadPickers = () => import('@react-native-community/datetimepicker');
const DateTimePicker = lazy(loadPickers);

export interface TimePickerProps {
  label: string;
  /** Such as `22:30`. */
  value: string;
  onChange: (value: string) => void;
}

export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const scheme = useScheme();
  const { accent } = useColors();
  // The pickers deal in moments. In UTC, every time of day is one.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, moment: Date) => onChange(moment.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <Suspense>
        <DateTimePicker
          {...picker}
          display="compact"
          themeVariant={scheme}
          accentColor={accent}
          accessibilityLabel={label}
        />
      </Suspense>
    );
  }
  const open = async () => (await loadPickers()).DateTimePickerAndroid.open({ ...picker, is24Hour: true });
  return <Button variant="neutral" label={value} aria-label={`${label} ${value}`} onPress={open} />;
}
