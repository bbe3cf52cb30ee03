import { useTimeText } from '@multipush/client/i18n/time';
import { useLanguage } from '@multipush/client/i18n/words';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from './Button.tsx';
import { useColors, useScheme } from './theme.ts';

// The system's own pickers. Import them without an extension, as browsers have their own versions.

export interface TimeOfDayPickerProps {
  label: string;
  /** Such as `22:30`. */
  value: string;
  onChange: (value: string) => void;
}

export interface MomentPickerProps {
  label: string;
  value: Date;
  earliest: Date;
  latest: Date;
  onChange: (moment: Date) => void;
}

const useIosLook = () => ({ locale: useLanguage(), themeVariant: useScheme(), accentColor: useColors().accent });

export function TimeOfDayPicker({ label, value, onChange }: TimeOfDayPickerProps) {
  const look = useIosLook();
  // The pickers deal in moments. In UTC, every time of day is one.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, moment: Date) => onChange(moment.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} {...look} display="compact" accessibilityLabel={label} />;

  const ask = () => DateTimePickerAndroid.open({ ...picker, is24Hour: true });
  return <Button variant="neutral" label={value} aria-label={`${label}: ${value}`} onPress={ask} />;
}

export function MomentPicker({ label, value, earliest, latest, onChange }: MomentPickerProps) {
  const look = useIosLook();
  const shown = useTimeText().full(value);
  const range = { value, minimumDate: earliest, maximumDate: latest };
  const onValueChange = (_event: unknown, moment: Date) => onChange(moment);

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...range}
        {...look}
        mode="datetime"
        accessibilityLabel={label}
        onValueChange={onValueChange}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }

  // Android has one dialog for the day and another for the time.
  const askTime = (day: Date) =>
    DateTimePickerAndroid.open({ mode: 'time', value: day, is24Hour: true, onValueChange });
  const askDay = () => DateTimePickerAndroid.open({ ...range, mode: 'date', onValueChange: (_, day) => askTime(day) });
  return <Button variant="neutral" label={shown} aria-label={`${label}: ${shown}`} onPress={askDay} />;
}
