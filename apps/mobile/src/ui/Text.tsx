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
  /** Evens out its lines, so that no word is left alone on the last. */
  balanced?: boolean;
}

export function Text(props: Props) {
  const { variant = 'body', color = 'text', strong, mono, tabular, centered, balanced, style, ...native } = props;
  const colors = useColors();
  const { flex, flexShrink } = StyleSheet.flatten(style) ?? {};
  return (
    <NativeText
      {...(balanced && { textBreakStrategy: 'balanced', lineBreakStrategyIOS: 'standard' })}
      {...native}
      style={[
        styles[variant],
        { color: colors[color] },
        strong && styles.strong,
        mono && styles.mono,
        tabular && styles.tabular,
        centered && styles.centered,
        balanced && styles.balanced,
        Boolean(flex ?? flexShrink) && styles.yielding,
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
  balanced: Platform.select<object>({ web: { textWrap: 'balance' }, default: {} }),
  // A browser would otherwise keep it as wide as its longest word, and push its neighbours out of the row.
  yielding: { minWidth: 0 },
});
