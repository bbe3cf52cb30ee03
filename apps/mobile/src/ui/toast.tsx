import { useToast } from '@multipush/client/forms/toast';
import { floatingShadow, radius, space } from '@multipush/client/theme';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './Icon.tsx';
import { Rise } from './Rise.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme.ts';

const icons = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };
const ABOVE_TAB_BAR = 76;

const useHosts = create<string[]>(() => []);

/** The app and each dialog above it have a host. The uppermost one draws, and the app's own, which stays, speaks. */
function useHostRoles() {
  const id = useId();
  useEffect(() => {
    useHosts.setState((hosts) => [...hosts, id], true);
    return () => useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id]);
  const hosts = useHosts();
  return { draws: hosts.at(-1) === id, speaks: hosts[0] === id };
}

export function ToastHost() {
  const shown = useToast();
  const { draws, speaks } = useHostRoles();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (shown && speaks) AccessibilityInfo.announceForAccessibility(shown.text);
  }, [shown, speaks]);

  return (
    <View role="status" style={[styles.stage, { bottom: bottom + ABOVE_TAB_BAR }]}>
      {shown && draws && (
        <Rise style={styles.toast}>
          <Icon icon={icons[shown.tone]} color="ground" size={18} />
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
