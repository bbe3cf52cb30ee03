import { Platform, Switch } from 'react-native';
import { Row, type RowProps } from './Row.tsx';
import { useColors } from './theme.ts';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'leading' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  const colors = useColors();
  const thumbColor = value ? colors.accent : colors.muted;
  const look = Platform.select<object>({
    ios: { trackColor: { true: colors.accent } },
    default: {
      thumbColor,
      activeThumbColor: thumbColor,
      trackColor: { true: `${colors.accent}66`, false: colors.border },
    },
  });
  return (
    <Row
      {...row}
      trailing={<Switch {...look} aria-label={row.title} value={value} onValueChange={onChange} disabled={disabled} />}
    />
  );
}
