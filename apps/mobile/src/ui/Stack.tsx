import { space } from '@multipush/client/theme';
import { View, type ViewProps, type ViewStyle } from 'react-native';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Side by side and centred on each other, instead of one below the other. */
  row?: boolean;
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Stack({ gap, row, wrap, grow, align = row ? 'center' : 'stretch', style, ...props }: Props) {
  const layout: ViewStyle = {
    gap: gap && space[gap],
    flexDirection: row ? 'row' : 'column',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
  };
  return <View {...props} style={[layout, grow && { flex: 1 }, style]} />;
}
