import { type ComponentProps, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** A view that eases up into its place when it appears. */
export function Rise({ style, ...props }: ComponentProps<typeof Animated.View>) {
  const [translateY] = useState(() => new Animated.Value(24));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: isReduced ? 0 : 180,
        easing: Easing.out(Easing.poly(3)),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [translateY]);
  return <Animated.View {...props} style={[style, { transform: [{ translateY }] }]} />;
}
