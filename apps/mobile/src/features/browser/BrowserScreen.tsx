import { useOnline } from '@multipush/client/api/use-online';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useServerInfo } from '@multipush/client/server/use-server-info';
import { space } from '@multipush/client/theme';
import { isTrusted } from '@multipush/contract/hosts';
import { useFocusEffect } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Info from 'lucide-react-native/icons/info';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState } from 'react';
import { BackHandler, Linking } from 'react-native';
import type { ScreenProps } from '../../navigation/routes.ts';
import { type PageState, usePlatform } from '../../platform/platform.ts';
import { Banner } from '../../ui/Banner.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { ShareButton } from './ShareButton.tsx';
import { UrlBar } from './UrlBar.tsx';
import { useOpenLink } from './useOpenLink.ts';
import { useWords } from './words.ts';

/** A page that is killed again this soon is itself the cause. */
const CRASH_LOOP_MS = 10_000;

const opening = (url: string): PageState => ({
  url,
  title: '',
  hasLeftUnseen: false,
  isLoading: true,
  canGoBack: false,
});

export function BrowserScreen({ route, navigation }: ScreenProps<'Browser'>) {
  const t = useWords();
  const common = useCommonWords();
  const openLink = useOpenLink();
  const isOnline = useOnline();
  const { PageFrame, sitesMayRefuseFrame } = usePlatform();
  const trustedDomains = useServerInfo().data?.trustedDomains ?? [];
  const frame = useRef<{ goBack(): void }>(null);
  const [visit, setVisit] = useState({ url: route.params.url, count: 0, hasFailed: !isOnline });
  const [page, setPage] = useState(opening(visit.url));
  const isThirdParty = page.hasLeftUnseen || !isTrusted(page.url, trustedDomains);

  const fail = () => setVisit({ ...visit, hasFailed: true });

  function reload() {
    setVisit({ url: page.url, count: visit.count + 1, hasFailed: !isOnline });
    setPage(opening(page.url));
  }

  const killedAt = useRef(0);
  function revive() {
    if (Date.now() - killedAt.current < CRASH_LOOP_MS) fail();
    else reload();
    killedAt.current = Date.now();
  }

  // Android's Back button steps through the site's pages before it closes the browser.
  useFocusEffect(
    useCallback(() => {
      if (!page.canGoBack || visit.hasFailed) return;
      const watch = BackHandler.addEventListener('hardwareBackPress', () => {
        frame.current?.goBack();
        return true;
      });
      return () => watch.remove();
    }, [page.canGoBack, visit.hasFailed]),
  );

  return (
    <Screen scroll={false}>
      <Stack row gap="xs" style={{ paddingHorizontal: space.xs, paddingVertical: space.sm }}>
        <IconButton icon={X} color="text" label={common('close')} onPress={() => navigation.goBack()} />
        {page.canGoBack && (
          <IconButton
            icon={ChevronLeft}
            color="text"
            label={t('previousPage')}
            onPress={() => frame.current?.goBack()}
          />
        )}
        <UrlBar page={page} isLoading={page.isLoading && !visit.hasFailed} onReload={reload} />
        <ShareButton url={page.url} title={page.title || page.url} />
      </Stack>
      {isThirdParty && <Banner flush icon={ShieldAlert} text={t('thirdParty')} />}
      <Stack grow>
        {visit.hasFailed ? (
          <EmptyState
            icon={CloudAlert}
            tone="neutral"
            title={t('failed')}
            hint={t('failedHint')}
            action={{ label: common('retry'), onPress: reload }}
          />
        ) : (
          <PageFrame
            key={visit.count}
            ref={frame}
            url={visit.url}
            startsTrusted={isTrusted(visit.url, trustedDomains)}
            onChange={(change) => setPage((known) => ({ ...known, ...change }))}
            onFail={fail}
            onKilled={revive}
            onOutsideLink={openLink}
          />
        )}
      </Stack>
      {sitesMayRefuseFrame && (
        <Banner
          flush
          tone="neutral"
          icon={Info}
          text={t(visit.hasFailed ? 'mayWorkOutside' : 'mayRefuse')}
          action={{ label: t('openOutside'), onPress: () => Linking.openURL(page.url) }}
        />
      )}
    </Screen>
  );
}
