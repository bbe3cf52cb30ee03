import { useChannelWords } from '@multipush/client/channels/words';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { useSendingWords } from '@multipush/client/sending/words';
import { useMayChange } from '@multipush/client/teams/acting';
import { space } from '@multipush/client/theme';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import Send from 'lucide-react-native/icons/send';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { Pressable } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Group } from '../../../ui/Group.tsx';
import { IconTile } from '../../../ui/IconTile.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';

export function Shortcuts() {
  const t = useSendingWords();
  const channelWords = useChannelWords();
  const tokenWords = useTokenWords();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const mayChange = useMayChange();
  const shortcuts = [
    { route: 'TestSend', icon: Send, label: t('testSend') },
    { route: 'Channels', icon: Waypoints, label: channelWords('title') },
    { route: 'Tokens', icon: KeyRound, label: tokenWords('title') },
    { route: 'Heartbeats', icon: HeartPulse, label: t('heartbeats') },
  ] as const;

  return (
    <Group>
      <Stack row align="stretch">
        {shortcuts
          .filter(({ route }) => mayChange || route !== 'TestSend')
          .map(({ route, icon, label }) => (
            <Pressable
              key={route}
              role="button"
              onPress={() => navigation.navigate(route)}
              style={({ pressed }) => [styles.shortcut, pressed && styles.pressed]}
            >
              <IconTile icon={icon} />
              <Text variant="caption" centered>
                {label}
              </Text>
            </Pressable>
          ))}
      </Stack>
    </Group>
  );
}

const useStyles = makeStyles((colors) => ({
  shortcut: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: space.md },
  pressed: { backgroundColor: colors.subtle },
}));
