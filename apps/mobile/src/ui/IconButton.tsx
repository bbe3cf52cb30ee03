import { type Palette, radius, size } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from './Icon.tsx';
import { makeStyles } from './theme.ts';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  color?: keyof Palette;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'accent', disabled }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, disabled && styles.disabled]}
    >
      <Icon icon={icon} color={disabled ? 'muted' : color} />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.subtle },
  disabled: { opacity: 0.45 },
}));
