import { useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { accountScreens } from '../features/account/screens.tsx';
import { alertingScreens } from '../features/alerting/screens.tsx';
import { browserScreens } from '../features/browser/screens.tsx';
import { channelsScreens } from '../features/channels/screens.tsx';
import { inboxScreens } from '../features/inbox/screens.tsx';
import { useNotificationTaps } from '../features/notifications/useNotificationTaps.ts';
import { useNotificationTray } from '../features/notifications/useNotificationTray.ts';
import { useShownReports } from '../features/notifications/useShownReports.ts';
import { sendingScreens } from '../features/sending/screens.tsx';
import { allInChosenTeam } from '../features/teams/Switcher.tsx';
import { teamsScreens } from '../features/teams/screens.tsx';
import { topicsScreens } from '../features/topics/screens.tsx';
import { usePlatform } from '../platform/platform.ts';
import { Navigation } from './Navigation.tsx';
import { Tabs } from './Tabs.tsx';

const screens = {
  Tabs,
  ...inboxScreens,
  ...browserScreens,
  ...allInChosenTeam({ ...sendingScreens, ...channelsScreens }),
  ...teamsScreens,
  ...topicsScreens,
  ...accountScreens,
  ...alertingScreens,
};

export function MainNavigation() {
  const { linking } = usePlatform();
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  useNotificationTaps(isReady ? navigation : undefined);
  useShownReports();
  useNotificationTray();
  return <Navigation ref={navigation} screens={screens} linking={linking} onReady={() => setReady(true)} />;
}
