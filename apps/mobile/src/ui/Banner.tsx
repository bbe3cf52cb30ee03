import { radius, size, space, type Tone, toneColors } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, inkOf } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface Props {
  text: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  /** Runs from edge to edge, as under a header. */
  flush?: boolean;
  numberOfLines?: number;
}

export function Banner({ text, tone = 'warning', icon = TriangleAlert, action, flush, numberOfLines }: Props) {
  const { tint } = toneColors(useColors(), tone);
  const ink = inkOf(tone);
  return (
    <View role="status" style={[styles.banner, !flush && styles.rounded, { backgroundColor: tint }]}>
      <Icon icon={icon} color={ink} size={16} />
      <View style={styles.text}>
        <Text variant="secondary" color={ink} numberOfLines={numberOfLines}>
          {text}
        </Text>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Text variant="secondary" strong color={ink}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  rounded: { borderRadius: radius.control },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: size.target,
    justifyContent: 'center',
    paddingStart: space.sm,
    paddingEnd: space.lg,
    marginEnd: -space.lg,
  },
  pressed: { opacity: 0.6 },
});
