import { radius, size, space } from '@multipush/client/theme';
import { localInputValue } from '@multipush/client/topics/use-posts';
import { INPUT_FONT_SIZE } from '../../../ui/TextField.tsx';
import { useColors } from '../../../ui/theme.ts';
import type { TimePickerProps } from './TimePicker.tsx';

export function TimePicker({ label, value, earliest, latest, onChange }: TimePickerProps) {
  const colors = useColors();
  return (
    <input
      type="datetime-local"
      aria-label={label}
      defaultValue={localInputValue(value)}
      min={localInputValue(earliest)}
      max={localInputValue(latest)}
      // A time that is half typed has no value. Left that way, the field goes back to the time that would be sent.
      onChange={({ target }) => target.value && onChange(new Date(target.value))}
      onBlur={({ target }) => (target.value ||= localInputValue(value))}
      style={{
        boxSizing: 'border-box',
        minHeight: size.target,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.control,
        outlineColor: colors.accent,
        background: colors.surface,
        color: colors.text,
        font: `${INPUT_FONT_SIZE}px system-ui, sans-serif`,
      }}
    />
  );
}
