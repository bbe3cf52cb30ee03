import { size, space } from '@multipush/client/theme';
import type { ReactNode, Ref } from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

interface Props {
  label: string;
  style?: ViewStyle;
  ref?: Ref<ScrollViewInstance>;
  children: ReactNode;
}

/** Radio chips that scroll sideways. A mouse cannot do that, so a wide window shows them all. */
export function ChipRow({ label, style, ref, children }: Props) {
  const isWide = useWindowDimensions().width >= size.column;
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      <ScrollView
        ref={ref}
        horizontal={!isWide}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, isWide && styles.wrapped]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm, paddingHorizontal: space.lg },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap' },
});
