import type { AlertStory, EventKind } from '@multipush/client/sending/timeline';
import { useTimeline } from '@multipush/client/sending/use-timeline';
import { space } from '@multipush/client/theme';
import type { SendStory } from '@multipush/contract/deliveries';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Eye from 'lucide-react-native/icons/eye';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';
import { Icon, inkOf } from '../../../ui/Icon.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';
import { alertIcons } from '../../alerting/alerts/AlertBadge.tsx';
import { statusIcons } from '../statusIcons.ts';

const icons: Record<EventKind, LucideIcon> = {
  ...statusIcons,
  ...alertIcons,
  fired: alertIcons.firing,
  reopened: alertIcons.firing,
  handed_over: alertIcons.acknowledged,
  sent: Send,
  due: statusIcons.queued,
  fallback: CornerDownRight,
  escalationPending: Hourglass,
  escalated: BellRing,
  escalationCancelled: BellOff,
  shown: Smartphone,
  read: Eye,
};

export function Timeline({ story }: { story: SendStory | AlertStory }) {
  const styles = useStyles();
  const events = useTimeline(story);
  return (
    <View role="list">
      {events.map(({ kind, tone, time, text, detail }, index) => {
        const isLast = index === events.length - 1;
        return (
          <Stack key={index} role="listitem" row gap="md" align="stretch">
            <Stack align="center">
              <Icon icon={icons[kind]} color={inkOf(tone)} size={18} />
              {!isLast && <View style={styles.thread} />}
            </Stack>
            <Stack grow style={!isLast && styles.spaced}>
              <Stack row gap="sm" align="baseline">
                <Text variant="secondary" strong testID="event" style={styles.text}>
                  {text}
                </Text>
                <Text variant="caption" color="muted" tabular style={styles.time}>
                  {time}
                </Text>
              </Stack>
              {detail ? (
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              ) : null}
            </Stack>
          </Stack>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  thread: { flex: 1, width: 2, marginVertical: 3, borderRadius: 1, backgroundColor: colors.border },
  spaced: { paddingBottom: space.lg },
  text: { flex: 1, minWidth: 0 },
  time: { maxWidth: '40%', textAlign: 'right' },
}));
