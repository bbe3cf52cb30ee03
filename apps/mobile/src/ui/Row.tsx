import { space, type Tone } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { Icon } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** Muted text at the end, such as a setting's value. */
  value?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** In place of the icon. */
  leading?: ReactNode;
  /** A badge; or a control, in a row without `onPress`. */
  trailing?: ReactNode;
  /** Below the subtitle. */
  children?: ReactNode;
  onPress?: () => unknown;
  /** Says that the row leads on. Pressable rows have one unless they are destructive. */
  chevron?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export function Row(props: RowProps) {
  const { title, subtitle, value, icon, tone, leading, trailing, children, onPress, chevron, destructive, ...control } =
    props;
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={destructive ? 'danger' : tone} />)}
      <View style={styles.words}>
        <Text color={control.disabled ? 'muted' : destructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text color="muted" tabular numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {(chevron ?? (onPress && !destructive)) && <Icon icon={ChevronRight} size={16} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...control}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  pressed: { backgroundColor: colors.subtle },
  words: { flex: 1 },
  value: { maxWidth: '50%' },
}));
