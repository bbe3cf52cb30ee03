import { radius, size, space } from '@multipush/client/theme';
import { INPUT_FONT_SIZE } from '../../../ui/TextField.tsx';
import { useColors, useScheme } from '../../../ui/theme.ts';
import type { TimePickerProps } from './TimePicker.tsx';

/** The phone's picker has no web version, and a browser brings its own. */
export function TimePicker({ label, value, onChange }: TimePickerProps) {
  const colors = useColors();
  const style = {
    minHeight: size.target,
    padding: `0 ${space.md}px`,
    border: 0,
    borderRadius: radius.control,
    fontFamily: 'sans-serif',
    fontSize: INPUT_FONT_SIZE,
    color: colors.text,
    background: colors.subtle,
    outlineColor: colors.accent,
    colorScheme: useScheme(),
  };
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    />
  );
}
