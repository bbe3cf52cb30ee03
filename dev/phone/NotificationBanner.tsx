import { floatingShadow, space } from '@multipush/client/theme';
import { Logo } from '@multipush/mobile/src/ui/Logo.tsx';
import { Stack } from '@multipush/mobile/src/ui/Stack.tsx';
import { Text } from '@multipush/mobile/src/ui/Text.tsx';
import { makeStyles } from '@multipush/mobile/src/ui/theme.ts';
import { useEffect } from 'react';
import { Image, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hidePush, tapPush, useShownPush } from './local-notifications.ts';

const SHOWN_MS = 15_000;

/** What the phone's system would draw for a push. */
export function NotificationBanner() {
  const { push } = useShownPush();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!push) return;
    const timer = setTimeout(hidePush, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [push]);

  if (!push) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${push.title}`}
      onPress={() => tapPush(push)}
      style={[styles.banner, { top: top + space.sm }]}
    >
      <Logo size={38} />
      <Stack grow>
        <Text strong numberOfLines={1}>
          {push.title}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={2}>
          {push.body}
        </Text>
      </Stack>
      {push.picture && <Image source={{ uri: push.picture }} style={styles.picture} />}
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    marginHorizontal: 'auto',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  picture: { width: 38, height: 38, borderRadius: 6 },
}));
