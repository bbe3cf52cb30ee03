import { radius, size, space } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, type PressableProps } from 'react-native';
import { Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

interface Props extends Pick<PressableProps, 'onLayout'> {
  label: string;
  onPress: () => void;
  /** Given, it makes the chip a checkbox. */
  selected?: boolean;
  icon?: LucideIcon;
  /** Marks a choice that would not work as things stand. */
  warns?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  onLayout,
  selected,
  icon,
  warns,
  role = selected === undefined ? 'button' : 'checkbox',
}: Props) {
  const styles = useStyles();
  const tone = warns ? 'warning' : 'accent';
  const ink = selected ? tone : 'muted';
  const glyph = selected ? Check : icon;
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      onLayout={onLayout}
      style={({ pressed }) => [styles.chip, selected && styles[tone], pressed && styles.pressed]}
    >
      {glyph && <Icon icon={glyph} color={ink} size={16} />}
      <Text variant="secondary" strong color={ink} numberOfLines={3} style={styles.label}>
        {label}
      </Text>
      {warns && <Icon icon={TriangleAlert} color="warning" size={14} />}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  accent: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  warning: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  pressed: { opacity: 0.7 },
  label: { flexShrink: 1 },
}));
