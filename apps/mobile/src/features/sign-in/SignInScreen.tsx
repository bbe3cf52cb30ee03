import { useApi } from '@multipush/client/api/context';
import { useSignOutReason } from '@multipush/client/sign-in/use-sign-out-reason';
import { useSignInWords } from '@multipush/client/sign-in/words';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Server from 'lucide-react-native/icons/server';
import { useEffect, useState } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { useSession } from '../../state/session.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { Masthead } from '../../ui/Masthead.tsx';
import { NotEncrypted } from '../../ui/NotEncrypted.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { ProviderSignIn } from '../account/ProviderSignIn.tsx';
import { PairScreen } from './PairScreen.tsx';
import { ServerForm, ServerSheet } from './ServerSheet.tsx';
import { SignInForm } from './SignInForm.tsx';
import { useWords } from './words.ts';

export function SignInScreen() {
  const t = useSignInWords();
  const own = useWords();
  const { onPairingCode } = usePlatform();
  const ended = useSession((state) => state.ended);
  const { serverUrl } = useApi();
  const [isChoosingServer, setChoosingServer] = useState(false);
  const [pairing, setPairing] = useState<{ openedCode?: string }>();
  useEffect(() => onPairingCode?.((openedCode) => setPairing({ openedCode })), [onPairingCode]);

  if (pairing) return <PairScreen key={pairing.openedCode} {...pairing} onClose={() => setPairing(undefined)} />;
  return (
    <Screen>
      <Masthead title={t('title')} text={t('tagline')} />
      {ended?.serverUrl === serverUrl && <SignOutReason refreshToken={ended.refreshToken} />}
      <NotEncrypted />
      <Group padded>{serverUrl ? <SignInForm /> : <ServerForm />}</Group>
      <Button variant="secondary" icon={ScanLine} label={own('pair')} onPress={() => setPairing({})} />
      {serverUrl !== '' && (
        <>
          <ProviderSignIn />
          <Stack grow />
          <Button
            variant="plain"
            icon={Server}
            label={t('serverIs', { host: serverUrl.replace('https://', '') })}
            onPress={() => setChoosingServer(true)}
          />
        </>
      )}
      {isChoosingServer && <ServerSheet onClose={() => setChoosingServer(false)} />}
    </Screen>
  );
}

function SignOutReason({ refreshToken }: { refreshToken: string }) {
  const reason = useSignOutReason(refreshToken);
  return reason !== undefined && <Banner text={reason} />;
}
