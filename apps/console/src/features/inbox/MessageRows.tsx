import { Group, Text } from '@mantine/core';
import { useTargetLook } from '@multipush/client/channels/use-targets';
import { useTimeText } from '@multipush/client/i18n/time';
import { priorityTones } from '@multipush/client/inbox/priority';
import { splitAtWords } from '@multipush/client/inbox/search';
import type { Several } from '@multipush/client/inbox/use-several';
import { tagLabels } from '@multipush/client/inbox/use-tags';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { InboxItem } from '@multipush/contract/inbox';
import { type LucideIcon, Rss, Square, SquareCheck } from 'lucide-react';
import { type ComponentProps, memo, type Ref, type SyntheticEvent } from 'react';
import { useLocation } from 'react-router';
import { channelIcon } from '../../ui/channelIcon.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import rowClasses from '../../ui/Row.module.css';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { AlertBadge } from '../alerting/AlertBadge.tsx';
import { QuestionBadge } from '../questions/QuestionBadge.tsx';
import classes from './inbox.module.css';
import { MessageBadges, StarMark } from './MessageBadges.tsx';

interface ListProps {
  items: InboxItem[];
  currentId?: string;
  search?: string;
  several: Several;
  ref: Ref<HTMLDivElement>;
}

export function MessageRows({ items, currentId, search, several, ref }: ListProps) {
  const location = useLocation();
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
          href={`#/inbox/${item.id}${location.search}`}
          icon={iconOf(item)}
          time={time.short(item.createdAt)}
          isCurrent={item.id === currentId}
          search={search}
          isSelected={several.ticked?.has(item.id)}
          onToggle={several.toggle}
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
  search?: string;
  /** Given, it makes the row a checkbox. */
  isSelected?: boolean;
  onToggle: (id: string) => void;
}

/** The row stays the same element, so that the list keeps its place. */
function asCheckbox(isChecked: boolean, toggle: () => void): ComponentProps<'a'> {
  function press(event: SyntheticEvent) {
    event.preventDefault();
    event.stopPropagation();
    toggle();
  }
  return {
    role: 'checkbox',
    'aria-checked': isChecked,
    onClick: press,
    onKeyDown: (event) => event.key === ' ' && press(event),
  };
}

const marked = (text: string, search?: string) =>
  splitAtWords(text, search).map((part, index) => (index % 2 ? <mark key={index}>{part}</mark> : part));

function reveal(row: HTMLElement | null) {
  row?.scrollIntoView({ block: 'nearest' });
  if (document.activeElement?.matches('body, a')) row?.focus({ preventScroll: true });
}

// A plain anchor, because every router link draws again on every navigation.
const MessageRow = memo(function MessageRow({
  item,
  href,
  icon,
  time,
  isCurrent,
  search,
  isSelected,
  onToggle,
}: Props) {
  const t = useInboxWords();
  const tags = tagLabels(item.tags);
  const line = item.match ?? item.preview;
  const Tick = isSelected ? SquareCheck : Square;
  return (
    <a
      ref={isCurrent ? reveal : undefined}
      href={href}
      className={`${rowClasses.row} ${classes.row}`}
      aria-current={isCurrent || undefined}
      data-testid="message"
      {...(isSelected !== undefined && asCheckbox(isSelected, () => onToggle(item.id)))}
    >
      {!item.readAt && <span role="img" aria-label={t('unread')} className={classes.dot} />}
      {isSelected === undefined ? (
        <IconTile icon={icon} tone={priorityTones[item.priority]} />
      ) : (
        <Tick className={classes.tick} />
      )}
      <div className={rowClasses.words}>
        <Group wrap="nowrap" align="baseline">
          <Text fz={14} lh="20px" fw={item.readAt ? 400 : 600} flex={1} truncate>
            {marked(item.title, search)}
          </Text>
          {item.isStarred && <StarMark />}
          <Text component="time" dateTime={item.createdAt} size="xs" c="dimmed">
            {time}
          </Text>
        </Group>
        {line && line !== item.title && (
          <Text size="sm" c="dimmed" truncate>
            {marked(line, search)}
          </Text>
        )}
        <Group gap={6} mt={2} wrap={item.alert?.isTracked || item.question || tags.length > 0 ? 'wrap' : 'nowrap'}>
          {item.alert?.isTracked && <AlertBadge alert={item.alert} />}
          {item.question && <QuestionBadge question={item.question} />}
          <MessageBadges item={item} />
          {tags.map((tag) => (
            <ToneBadge key={tag} mayShrink>
              {tag}
            </ToneBadge>
          ))}
        </Group>
      </div>
    </a>
  );
});
