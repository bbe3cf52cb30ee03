import { floatingShadow, radius, space } from '@multipush/client/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './Icon.tsx';
import { Rise } from './Rise.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

const kinds = { success: { icon: CircleCheck, shownMs: 2500 }, danger: { icon: CircleAlert, shownMs: 6000 } };
const ABOVE_TAB_BAR = 76;

const useToast = create<{ shown?: { text: string; kind: keyof typeof kinds } }>(() => ({}));

export function toast(text: string, kind: keyof typeof kinds = 'success') {
  useToast.setState({ shown: { text, kind } });
  AccessibilityInfo.announceForAccessibility(text);
}

const useHosts = create<string[]>(() => []);

/** The app and each dialog above it have a host, and the uppermost one draws. */
function useIsUppermost() {
  const id = useId();
  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);
  return useHosts((hosts) => hosts.at(-1) === id);
}

export function ToastHost() {
  const { shown } = useToast();
  const isUppermost = useIsUppermost();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: undefined }), kinds[shown.kind].shownMs);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" style={[styles.stage, { bottom: bottom + ABOVE_TAB_BAR }]}>
      {shown && isUppermost && (
        <Rise style={styles.toast}>
          <Icon icon={kinds[shown.kind].icon} color="ground" size={18} />
          <Text color="ground" style={styles.text}>
            {shown.text}
          </Text>
        </Rise>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: floatingShadow,
  },
  text: { flexShrink: 1 },
}));
