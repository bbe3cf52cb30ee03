import { Burger, Drawer, Progress } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useUser } from '@multipush/client/account/user';
import { useOnline } from '@multipush/client/api/use-online';
import { useCommonWords } from '@multipush/client/i18n/common';
import { WifiOff } from 'lucide-react';
import { lazy, Suspense, useDeferredValue } from 'react';
import { Outlet, useNavigation } from 'react-router';
import { useSettings } from '../state/settings.ts';
import { Banner } from '../ui/Banner.tsx';
import { Logo } from '../ui/Logo.tsx';
import { Rail } from './Rail.tsx';
import classes from './Shell.module.css';
import { useShellWords } from './words.ts';

const Notifier = lazy(() => import('../features/devices/Notifier.tsx'));

export function Shell() {
  const t = useShellWords();
  const common = useCommonWords();
  const isOnline = useOnline();
  const isLoadingPage = useNavigation().state === 'loading';
  // Deferred, since React holds back what has once shown its fallback.
  const notifies = useDeferredValue(useSettings().notifiedUserId === useUser().id);
  const [isMenuOpen, menu] = useDisclosure();
  return (
    <div className={classes.shell}>
      <header className={classes.side}>
        <Logo />
        <Rail />
      </header>
      <header className={classes.top}>
        <Burger size="sm" p="md" w={44} h={44} aria-label={t('menu')} onClick={menu.open} />
        <Logo />
      </header>
      <Drawer
        opened={isMenuOpen}
        onClose={menu.close}
        size={260}
        title={<Logo />}
        closeButtonProps={{ 'aria-label': common('close') }}
      >
        <Rail onNavigate={menu.close} />
      </Drawer>
      <main className={classes.main}>
        {isLoadingPage && (
          <Progress className={classes.progress} value={100} size={2} animated aria-label={common('loading')} />
        )}
        {!isOnline && <Banner flush icon={WifiOff} text={common('offline')} />}
        <Outlet />
      </main>
      <Suspense>{notifies && <Notifier />}</Suspense>
    </div>
  );
}
