import { useCommonWords } from '@multipush/client/i18n/common';
import { priorityTones } from '@multipush/client/inbox/priority';
import { useInboxWords } from '@multipush/client/inbox/words';
import { size, space } from '@multipush/client/theme';
import type { ChannelIcon as IconName } from '@multipush/contract/channels';
import type { InboxItem } from '@multipush/contract/inbox';
import Rss from 'lucide-react-native/icons/rss';
import { useRef } from 'react';
import { type GestureResponderEvent, Pressable, View } from 'react-native';
import { ChannelIcon, channelIcons } from '../../ui/ChannelIcon.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { makeStyles } from '../../ui/theme.ts';
import { AlertBadge } from '../alerting/alerts/AlertBadge.tsx';
import { CountBadge } from '../alerting/folding/CountBadge.tsx';
import { QuestionBadge } from '../questions/QuestionBadge.tsx';
import { MessageBadges } from './MessageBadges.tsx';

const DOT = 8;
const SMALL_ICON = 13;

interface Props {
  item: InboxItem;
  icons: IconName[];
  time: string;
  onPress: () => void;
  onHold: () => void;
}

export function MessageRow({ item, icons: [mainIcon, ...otherIcons], time, onPress, onHold }: Props) {
  const t = useInboxWords();
  const common = useCommonWords();
  const styles = useStyles();
  const tone = priorityTones[item.priority];
  const isHeld = useRef(false);

  function hold() {
    isHeld.current = true;
    onHold();
  }

  // A browser would click whatever is under the finger as it lifts, which by then is the menu.
  function lift(event: GestureResponderEvent) {
    if (isHeld.current) event.preventDefault();
  }

  return (
    <Pressable
      role="button"
      testID="message"
      onPress={onPress}
      onLongPress={hold}
      onTouchStart={() => (isHeld.current = false)}
      onTouchEnd={lift}
      accessibilityActions={[{ name: 'longpress', label: common('more') }]}
      onAccessibilityAction={onHold}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {!item.readAt && <View role="img" aria-label={t('unread')} style={styles.dot} />}
      {item.topicId ? <IconTile icon={Rss} tone={tone} /> : <ChannelIcon name={mainIcon} tone={tone} />}
      <View style={styles.words}>
        <Stack row gap="sm" align="baseline">
          <Text strong={!item.readAt} numberOfLines={2} style={styles.title}>
            {item.title}
          </Text>
          <Text variant="caption" color="muted" tabular>
            {time}
          </Text>
        </Stack>
        {item.preview !== '' && item.preview !== item.title && (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            {item.preview}
          </Text>
        )}
        <Stack row wrap={item.alert?.isTracked || Boolean(item.question)} gap="sm" style={styles.details}>
          {item.alert?.isTracked && <AlertBadge alert={item.alert} />}
          {item.question && <QuestionBadge question={item.question} />}
          <CountBadge count={item.count} />
          <MessageBadges item={item} />
          <Stack row wrap grow gap="sm" style={styles.otherIcons}>
            {otherIcons.map((name, index) => (
              <Icon key={index} icon={channelIcons[name] ?? channelIcons.bell} size={SMALL_ICON} />
            ))}
          </Stack>
        </Stack>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.subtle },
  dot: {
    position: 'absolute',
    start: (space.lg - DOT) / 2,
    top: space.md + (size.tile - DOT) / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    backgroundColor: colors.accent,
  },
  words: { flex: 1, marginTop: -2 },
  title: { flex: 1 },
  details: { marginTop: space.xs },
  // Those that do not fit beside the badges wrap out of sight.
  otherIcons: { height: SMALL_ICON, justifyContent: 'flex-end', overflow: 'hidden' },
}));
