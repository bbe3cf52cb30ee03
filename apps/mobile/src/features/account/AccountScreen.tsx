import { useDevices } from '@multipush/client/account/use-devices';
import { useExport } from '@multipush/client/account/use-export';
import { useMethodNames } from '@multipush/client/account/use-methods';
import { useUser } from '@multipush/client/account/user';
import { useAccountWords } from '@multipush/client/account/words';
import { useKeyWords } from '@multipush/client/api-keys/words';
import { useApi } from '@multipush/client/api/context';
import { privacyPolicy } from '@multipush/client/consent/policy';
import { confirm } from '@multipush/client/forms/confirm';
import { useLocalized } from '@multipush/client/i18n/words';
import { useSignInWords } from '@multipush/client/sign-in/words';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import KeySquare from 'lucide-react-native/icons/key-square';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useActingWords } from '@multipush/client/teams/acting';
import { useAppNavigation } from '../../navigation/routes.ts';
import { signOut } from '../../state/session.ts';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { NotEncrypted } from '../../ui/NotEncrypted.tsx';
import { Row } from '../../ui/Row.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { FilesRow } from '../files/FilesScreen.tsx';
import { ServerSheet } from '../sign-in/ServerSheet.tsx';
import { Identity } from './Identity.tsx';
import { Preferences, TimeZoneRow } from './Preferences.tsx';
import { useScannerWords } from './scanner/words.ts';

export function AccountScreen() {
  const t = useAccountWords();
  const signInWords = useSignInWords();
  const scannerWords = useScannerWords();
  const keyWords = useKeyWords();
  const nameOf = useMethodNames();
  const localized = useLocalized();
  const navigation = useAppNavigation();
  const { serverUrl } = useApi();
  const { methods } = useUser();
  const deviceCount = useDevices().data?.length;
  const exporting = useExport((url) => Linking.openURL(url));
  const [isChoosingServer, setChoosingServer] = useState(false);

  async function askToSignOut() {
    const question = { title: t('signOutTitle'), message: t('signOutHint'), confirmLabel: t('signOut') };
    if (await confirm(question)) signOut(serverUrl);
  }

  return (
    <Screen title={t('account')}>
      <NotEncrypted />
      <Group padded>
        <Identity />
        <Button icon={ScanLine} label={scannerWords('title')} onPress={() => navigation.navigate('Scanner')} />
      </Group>
      <Group>
        <Row icon={BellRing} title={t('alerts')} onPress={() => navigation.navigate('Alerting')} />
        <Row icon={Users} title={useActingWords()('teams')} onPress={() => navigation.navigate('Teams')} />
        <Row
          icon={KeyRound}
          title={t('methods')}
          subtitle={methods.map(nameOf).join(' · ')}
          onPress={() => navigation.navigate('SignInMethods')}
        />
        <Row
          icon={MonitorSmartphone}
          title={t('devices')}
          value={deviceCount?.toString()}
          onPress={() => navigation.navigate('Devices')}
        />
        <FilesRow />
      </Group>
      <Preferences />
      <Group>
        <TimeZoneRow />
        <Row
          icon={Server}
          title={signInWords('server')}
          subtitle={serverUrl.replace(/^https?:\/\//, '')}
          onPress={() => setChoosingServer(true)}
        />
        <Row icon={KeySquare} title={keyWords('title')} onPress={() => navigation.navigate('ApiKeys')} />
        <Row icon={Download} title={exporting.label} onPress={exporting.start} />
        <Row icon={ShieldCheck} title={localized(privacyPolicy.title)} onPress={() => navigation.navigate('Privacy')} />
      </Group>
      <Group>
        <Row icon={LogOut} tone="neutral" chevron={false} title={t('signOut')} onPress={askToSignOut} />
        <Row
          destructive
          icon={UserRoundX}
          title={t('deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Group>
      {isChoosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
    </Screen>
  );
}
