import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from '../../../ui/Button.tsx';
import { useColors, useScheme } from '../../../ui/theme.ts';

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

  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        themeVariant={scheme}
        accentColor={accent}
        accessibilityLabel={label}
      />
    );
  const open = () => DateTimePickerAndroid.open({ ...picker, is24Hour: true });
  return <Button variant="neutral" label={value} aria-label={`${label} ${value}`} onPress={open} />;
}
