import { localInputValue } from '@multipush/client/i18n/time';
import { radius, size, space } from '@multipush/client/theme';
import type { ComponentProps } from 'react';
import { INPUT_FONT_SIZE } from './TextField.tsx';
import { useColors, useScheme } from './theme.ts';
import type { MomentPickerProps, TimeOfDayPickerProps } from './TimePickers.tsx';

export const TimeOfDayPicker = ({ label, value, onChange }: TimeOfDayPickerProps) => (
  <Input type="time" required aria-label={label} value={value} onChange={({ target }) => onChange(target.value)} />
);

export const MomentPicker = ({ label, value, earliest, latest, onChange }: MomentPickerProps) => (
  <Input
    type="datetime-local"
    aria-label={label}
    defaultValue={localInputValue(value)}
    min={localInputValue(earliest)}
    max={localInputValue(latest)}
    // A time that is half typed has no value. Left that way, the field goes back to the time that would be used.
    onChange={({ target }) => target.value && onChange(new Date(target.value))}
    onBlur={({ target }) => (target.value ||= localInputValue(value))}
  />
);

function Input(props: ComponentProps<'input'>) {
  const colors = useColors();
  const style = {
    boxSizing: 'border-box',
    minHeight: size.target,
    padding: `0 ${space.md}px`,
    border: `1px solid ${colors.border}`,
    borderRadius: radius.control,
    outlineColor: colors.accent,
    background: colors.surface,
    color: colors.text,
    colorScheme: useScheme(),
    font: `${INPUT_FONT_SIZE}px system-ui, sans-serif`,
  } as const;
  return <input {...props} style={style} />;
}
