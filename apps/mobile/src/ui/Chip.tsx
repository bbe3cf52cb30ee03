import { radius, size, space } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Pressable } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

interface Props {
  label: string;
  onPress: () => void;
  /** Given, it makes the chip a checkbox. */
  selected?: boolean;
  icon?: LucideIcon;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({ label, onPress, selected, icon, role = selected === undefined ? 'button' : 'checkbox' }: Props) {
  const styles = useStyles();
  const ink = selected ? 'accent' : 'muted';
  const glyph = selected ? Check : icon;
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.chip, selected && styles.selected, pressed && styles.pressed]}
    >
      {glyph && <Icon icon={glyph} color={ink} size={16} />}
      <Text variant="secondary" strong color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
}));
