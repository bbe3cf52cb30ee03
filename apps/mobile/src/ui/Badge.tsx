import { radius, space, type Tone, toneColors } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon, inkOf } from './Icon.tsx';
import { Text } from './Text.tsx';
import { useColors } from './theme.ts';

export function Badge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: LucideIcon }) {
  const { tint } = toneColors(useColors(), tone);
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon icon={icon} color={inkOf(tone)} size={12} />}
      <Text variant="caption" strong tabular color={inkOf(tone)} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
