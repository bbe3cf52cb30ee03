import { type Palette, radius, size, space } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';

type Look = { ink: keyof Palette; fill?: keyof Palette };

const looks = {
  primary: { ink: 'onAccent', fill: 'accent' },
  secondary: { ink: 'accent', fill: 'accentTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
  neutral: { ink: 'text', fill: 'subtle' },
  plain: { ink: 'accent' },
} satisfies Record<string, Look>;

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof looks;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  /** For a screen reader, where the label alone does not say what it acts on. */
  'aria-label'?: string;
}

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled, grow, ...aria }: Props) {
  const colors = useColors();
  const look: Look = looks[variant];
  const { ink, fill }: Look = disabled ? { ink: 'muted', fill: look.fill && 'subtle' } : look;
  return (
    <Pressable
      {...aria}
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        fill && { backgroundColor: colors[fill] },
        grow && styles.grow,
        pressed && styles.pressed,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={18} />
      )}
      <Text strong centered tabular color={ink} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
  grow: { flex: 1 },
  pressed: { opacity: 0.7 },
});
