import { space } from '@multipush/client/theme';
import { Platform, Pressable, Switch } from 'react-native';
import { Row, type RowProps } from './Row.tsx';
import { Stack } from './Stack.tsx';
import { useColors } from './theme.ts';

interface Props extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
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
  // The switch alone is too small for a thumb, so its words take a tap too.
  return (
    <Stack row style={{ paddingEnd: space.lg }}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={({ pressed }) => ({ flex: 1, opacity: pressed ? 0.7 : 1 })}
      >
        <Row {...row} />
      </Pressable>
      <Switch {...look} aria-label={row.title} value={value} onValueChange={onChange} disabled={disabled} />
    </Stack>
  );
}
