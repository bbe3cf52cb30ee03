import { monospace, type Palette, typeScale } from '@multipush/client/theme';
import { Text as NativeText, Platform, StyleSheet, type TextProps } from 'react-native';
import { useColors } from './theme.ts';

export const monoFont = Platform.select({ ios: 'Menlo', android: 'monospace', default: monospace });

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Palette;
  strong?: boolean;
  mono?: boolean;
  /** For times and counts. */
  tabular?: boolean;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', strong, mono, tabular, centered, style, ...props }: Props) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        strong && styles.strong,
        mono && styles.mono,
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  strong: { fontWeight: '600' },
  mono: { fontFamily: monoFont },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
