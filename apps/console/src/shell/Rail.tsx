import { Badge, Text } from '@mantine/core';
import { useUnreadCount } from '@multipush/client/inbox/context';
import { useReviewQueue } from '@multipush/client/review/use-review-queue';
import {
  BellRing,
  Cable,
  ChartColumn,
  CircleUser,
  Compass,
  HeartPulse,
  Inbox,
  KeyRound,
  type LucideIcon,
  Megaphone,
  Rocket,
  ScrollText,
  Send,
  ShieldCheck,
} from 'lucide-react';
import { NavLink } from 'react-router';
import { useUser } from '../state/session.ts';
import classes from './Shell.module.css';
import { useShellWords } from './words.ts';

export function Rail({ onNavigate }: { onNavigate?: () => void }) {
  const t = useShellWords();
  const { isReviewer } = useUser();
  const unread = useUnreadCount();
  const queue = useReviewQueue({ enabled: isReviewer }).data;

  const link = (page: Parameters<typeof t>[0], Icon: LucideIcon, count = 0) => (
    <NavLink to={`/${page}`} className={classes.link} onClick={onNavigate}>
      <Icon size={17} />
      {t(page)}
      {count > 0 && (
        <Badge variant="filled" radius="xl" ms="auto">
          {count > 999 ? '999+' : count}
        </Badge>
      )}
    </NavLink>
  );
  const heading = (text: string) => (
    <Text size="xs" c="dimmed" fw={600} px={10} pb="xs">
      {text}
    </Text>
  );

  return (
    <nav className={classes.rail} aria-label={t('menu')}>
      <div>
        {link('inbox', Inbox, unread)}
        {link('alerts', BellRing)}
        {link('heartbeats', HeartPulse)}
      </div>
      <div>
        {heading(t('sendGroup'))}
        {link('stats', ChartColumn)}
        {link('log', ScrollText)}
        {link('send', Send)}
        {link('channels', Cable)}
        {link('tokens', KeyRound)}
      </div>
      <div>
        {heading(t('topicGroup'))}
        {link('discover', Compass)}
        {link('topics', Megaphone)}
        {isReviewer && link('review', ShieldCheck, queue && queue.pendingCount + queue.openReportCount)}
      </div>
      <div>
        {link('start', Rocket)}
        {link('account', CircleUser)}
      </div>
    </nav>
  );
}
