import { type Palette, size as sizes, type Tone } from '@multipush/client/theme';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColors } from './theme.ts';

export const inkOf = (tone: Tone): keyof Palette => (tone === 'neutral' ? 'muted' : tone);

interface Props {
  /** Imported alone, as from `lucide-react-native/icons/bell`: the package's index would bundle every icon. */
  icon: LucideIcon;
  color?: keyof Palette;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'muted', size = sizes.icon }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
