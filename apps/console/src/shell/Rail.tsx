import { Text } from '@mantine/core';
import { useUser } from '@multipush/client/account/user';
import { useUnreadCount } from '@multipush/client/inbox/context';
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
  ServerCog,
  ShieldCheck,
  Users,
} from 'lucide-react';
import { lazy, type ReactNode, Suspense } from 'react';
import { Link, useLocation } from 'react-router';
import { Count } from '../ui/Count.tsx';
import classes from './Shell.module.css';
import { useShellWords } from './words.ts';

const WaitingCount = lazy(() => import('../features/review/WaitingCount.tsx'));

export function Rail({ onNavigate }: { onNavigate?: () => void }) {
  const t = useShellWords();
  const { isReviewer, isOperator } = useUser();
  const unread = useUnreadCount();
  const shown = useLocation().pathname.split('/')[1];
  // Rules has no link of its own.
  const current = shown === 'rules' ? 'alerts' : shown;

  const link = (page: Parameters<typeof t>[0], Icon: LucideIcon, count?: ReactNode) => (
    <Link
      to={`/${page}`}
      aria-current={page === current ? 'page' : undefined}
      className={classes.link}
      onClick={onNavigate}
    >
      <Icon size={17} />
      {t(page)}
      {count}
    </Link>
  );
  const heading = (text: string) => (
    <Text size="xs" c="dimmed" fw={600} px={10} pb="xs">
      {text}
    </Text>
  );

  return (
    <nav className={classes.rail} aria-label={t('menu')}>
      <div>
        {link('inbox', Inbox, <Count value={unread} />)}
        {link('alerts', BellRing)}
        {link('heartbeats', HeartPulse)}
        {link('teams', Users)}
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
        {isReviewer &&
          link(
            'review',
            ShieldCheck,
            <Suspense>
              <WaitingCount />
            </Suspense>,
          )}
      </div>
      <div>
        {link('start', Rocket)}
        {link('account', CircleUser)}
        {isOperator && link('operator', ServerCog)}
      </div>
    </nav>
  );
}
