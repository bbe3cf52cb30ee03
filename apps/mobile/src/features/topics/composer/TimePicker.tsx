import { useTimeText } from '@multipush/client/i18n/time';
import { useLanguage } from '@multipush/client/i18n/words';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from '../../../ui/Button.tsx';
import { useColors, useScheme } from '../../../ui/theme.ts';

export interface TimePickerProps {
  label: string;
  value: Date;
  earliest: Date;
  latest: Date;
  onChange: (time: Date) => void;
}

/** The system's own picker of a day and a time. Import it without an extension, as browsers have their own version. */
export function TimePicker({ label, value, earliest, latest, onChange }: TimePickerProps) {
  const { accent } = useColors();
  const scheme = useScheme();
  const language = useLanguage();
  const shown = useTimeText().full(value);
  const range = { value, minimumDate: earliest, maximumDate: latest };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...range}
        mode="datetime"
        aria-label={label}
        locale={language}
        themeVariant={scheme}
        accentColor={accent}
        onValueChange={(_, time) => onChange(time)}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }

  // Android has one dialog for the day and another for the time.
  const askTime = (day: Date) =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      is24Hour: true,
      onValueChange: (_, time) => onChange(time),
    });
  const askDay = () => DateTimePickerAndroid.open({ ...range, mode: 'date', onValueChange: (_, day) => askTime(day) });
  return <Button variant="neutral" label={shown} aria-label={`${label}: ${shown}`} onPress={askDay} />;
}
