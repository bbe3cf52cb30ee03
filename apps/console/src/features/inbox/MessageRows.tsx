import { Group, Text } from '@mantine/core';
import { useTargetLook } from '@multipush/client/channels/use-targets';
import { useTimeText } from '@multipush/client/i18n/time';
import { priorityTones } from '@multipush/client/inbox/priority';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { InboxItem } from '@multipush/contract/inbox';
import { type LucideIcon, Rss } from 'lucide-react';
import { memo, type Ref } from 'react';
import { useLocation } from 'react-router';
import { channelIcon } from '../../ui/channelIcon.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import rowClasses from '../../ui/Row.module.css';
import { AlertBadge } from '../alerting/AlertBadge.tsx';
import { QuestionBadge } from '../questions/QuestionBadge.tsx';
import classes from './inbox.module.css';
import { MessageBadges } from './MessageBadges.tsx';

interface ListProps {
  items: InboxItem[];
  currentId?: string;
  ref: Ref<HTMLDivElement>;
}

export function MessageRows({ items, currentId, ref }: ListProps) {
  const { search } = useLocation();
  const time = useTimeText();
  const lookOf = useTargetLook();
  // Nearly every message goes to the app, so any other channel says more.
  const iconOf = ({ topicId, requestedChannels }: InboxItem) =>
    topicId ? Rss : channelIcon(lookOf(requestedChannels.find((name) => name !== 'app') ?? 'app').icon);

  return (
    <div ref={ref}>
      {items.map((item) => (
        <MessageRow
          key={item.id}
          item={item}
          href={`#/inbox/${item.id}${search}`}
          icon={iconOf(item)}
          time={time.short(item.createdAt)}
          isCurrent={item.id === currentId}
        />
      ))}
    </div>
  );
}

interface Props {
  item: InboxItem;
  href: string;
  icon: LucideIcon;
  time: string;
  isCurrent: boolean;
}

function reveal(row: HTMLElement | null) {
  row?.scrollIntoView({ block: 'nearest' });
  if (document.activeElement?.matches('body, a')) row?.focus({ preventScroll: true });
}

// A plain anchor, because every router link draws again on every navigation.
const MessageRow = memo(function MessageRow({ item, href, icon, time, isCurrent }: Props) {
  const t = useInboxWords();
  return (
    <a
      ref={isCurrent ? reveal : undefined}
      href={href}
      className={`${rowClasses.row} ${classes.row}`}
      aria-current={isCurrent || undefined}
      data-testid="message"
    >
      {!item.readAt && <span role="img" aria-label={t('unread')} className={classes.dot} />}
      <IconTile icon={icon} tone={priorityTones[item.priority]} />
      <div className={rowClasses.words}>
        <Group wrap="nowrap" align="baseline">
          <Text fz={14} lh="20px" fw={item.readAt ? 400 : 600} flex={1} truncate>
            {item.title}
          </Text>
          <Text component="time" dateTime={item.createdAt} size="xs" c="dimmed">
            {time}
          </Text>
        </Group>
        {item.preview && item.preview !== item.title && (
          <Text size="sm" c="dimmed" truncate>
            {item.preview}
          </Text>
        )}
        <Group gap={6} mt={2} wrap="nowrap">
          {item.alert?.isTracked && <AlertBadge alert={item.alert} />}
          {item.question && <QuestionBadge question={item.question} />}
          <MessageBadges item={item} />
        </Group>
      </div>
    </a>
  );
});
