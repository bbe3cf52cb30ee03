import { radius, size, type Tone, toneColors } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon, inkOf } from './Icon.tsx';
import { useColors } from './theme.ts';

export function IconTile({ icon, tone = 'accent', large }: { icon: LucideIcon; tone?: Tone; large?: boolean }) {
  const { tint } = toneColors(useColors(), tone);
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: tint }]}>
      <Icon icon={icon} color={inkOf(tone)} size={large ? 28 : size.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: size.tile,
    height: size.tile,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 56, height: 56, borderRadius: 16 },
});
