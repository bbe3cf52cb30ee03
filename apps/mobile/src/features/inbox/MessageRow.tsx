import { useCommonWords } from '@multipush/client/i18n/common';
import { priorityTones } from '@multipush/client/inbox/priority';
import { splitAtWords } from '@multipush/client/inbox/search';
import { tagLabels } from '@multipush/client/inbox/use-tags';
import { useInboxWords } from '@multipush/client/inbox/words';
import { size, space } from '@multipush/client/theme';
import type { ChannelIcon as IconName } from '@multipush/contract/channels';
import type { InboxItem } from '@multipush/contract/inbox';
import Rss from 'lucide-react-native/icons/rss';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useRef } from 'react';
import { type GestureResponderEvent, Pressable, Text as NativeText, View } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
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
import { StarMark } from './Star.tsx';

const DOT = 8;
const SMALL_ICON = 13;

interface Props {
  item: InboxItem;
  icons: IconName[];
  time: string;
  search?: string;
  /** Given, it makes the row a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
  onHold: () => void;
}

export function MessageRow({
  item,
  icons: [mainIcon, ...otherIcons],
  time,
  search,
  isSelected,
  onPress,
  onHold,
}: Props) {
  const t = useInboxWords();
  const common = useCommonWords();
  const styles = useStyles();
  const tone = priorityTones[item.priority];
  const tile = item.topicId ? <IconTile icon={Rss} tone={tone} /> : <ChannelIcon name={mainIcon} tone={tone} />;
  const tags = tagLabels(item.tags);
  const line = item.match ?? item.preview;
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
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      testID="message"
      onPress={onPress}
      onLongPress={hold}
      onTouchStart={() => (isHeld.current = false)}
      onTouchEnd={lift}
      accessibilityActions={[{ name: 'longpress', label: common('more') }]}
      onAccessibilityAction={onHold}
      style={({ pressed }) => [styles.row, isSelected && styles.selected, pressed && styles.pressed]}
    >
      {!item.readAt && <View role="img" aria-label={t('unread')} style={styles.dot} />}
      {isSelected === undefined ? (
        tile
      ) : (
        <View style={styles.tick}>
          <Icon icon={isSelected ? SquareCheck : Square} color={isSelected ? 'accent' : 'muted'} size={24} />
        </View>
      )}
      <View style={styles.words}>
        <Stack row gap="sm" align="baseline">
          <Text strong={!item.readAt} numberOfLines={2} style={styles.title}>
            <Marked text={item.title} search={search} />
          </Text>
          {item.isStarred && <StarMark />}
          <Text variant="caption" color="muted" tabular>
            {time}
          </Text>
        </Stack>
        {line !== '' && line !== item.title && (
          <Text variant="secondary" color="muted" numberOfLines={2}>
            <Marked text={line} search={search} />
          </Text>
        )}
        <Stack
          row
          wrap={item.alert?.isTracked || Boolean(item.question) || tags.length > 0}
          gap="sm"
          style={styles.details}
        >
          {item.alert?.isTracked && <AlertBadge alert={item.alert} />}
          {item.question && <QuestionBadge question={item.question} />}
          <CountBadge count={item.count} />
          <MessageBadges item={item} />
          {tags.map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
          {otherIcons.length > 0 && (
            <Stack row wrap grow gap="sm" style={styles.otherIcons}>
              {otherIcons.map((name, index) => (
                <Icon key={index} icon={channelIcons[name] ?? channelIcons.bell} size={SMALL_ICON} />
              ))}
            </Stack>
          )}
        </Stack>
      </View>
    </Pressable>
  );
}

function Marked({ text, search }: { text: string; search?: string }) {
  const styles = useStyles();
  return splitAtWords(text, search).map((part, index) =>
    index % 2 ? (
      <NativeText key={index} style={styles.match}>
        {part}
      </NativeText>
    ) : (
      part
    ),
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
  selected: { backgroundColor: colors.ground },
  tick: { width: size.tile, height: size.tile, alignItems: 'center', justifyContent: 'center' },
  match: { color: colors.accent, backgroundColor: colors.accentTint, fontWeight: '600' },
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
