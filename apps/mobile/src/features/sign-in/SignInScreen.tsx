import { useApi } from '@multipush/client/api/context';
import { useSignInWords } from '@multipush/client/sign-in/words';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import { Button } from '../../ui/Button.tsx';
import { Group } from '../../ui/Group.tsx';
import { Masthead } from '../../ui/Masthead.tsx';
import { NotEncrypted } from '../../ui/NotEncrypted.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { ProviderSignIn } from '../account/ProviderSignIn.tsx';
import { CodeSignIn } from './CodeSignIn.tsx';
import { ServerForm, ServerSheet } from './ServerSheet.tsx';

export function SignInScreen() {
  const t = useSignInWords();
  const { serverUrl } = useApi();
  const [isChoosingServer, setChoosingServer] = useState(false);
  return (
    <Screen>
      <Masthead title={t('title')} text={t('tagline')} />
      <NotEncrypted />
      <Group padded>{serverUrl ? <CodeSignIn /> : <ServerForm />}</Group>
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
