import { privacyPolicy } from '@multipush/client/consent/policy';
import { useLocalized } from '@multipush/client/i18n/words';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { changeSettings } from '../../state/settings.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Masthead } from '../../ui/Masthead.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Policy } from './Policy.tsx';
import { useWords } from './words.ts';

const agree = () => changeSettings({ consentAt: new Date().toISOString() });

export function ConsentScreen() {
  const t = useWords();
  const localized = useLocalized();
  const [hasExited, setExited] = useState(false);
  const { exit = () => setExited(true) } = usePlatform();

  if (hasExited) {
    return (
      <Screen>
        <EmptyState
          icon={ShieldCheck}
          title={t('goodbye')}
          hint={t('goodbyeHint')}
          action={{ label: t('review'), onPress: () => setExited(false) }}
        />
      </Screen>
    );
  }

  const choices = (
    <Stack row gap="sm">
      <Button grow variant="neutral" label={t('exit')} onPress={exit} />
      <Button grow label={t('agree')} onPress={agree} />
    </Stack>
  );
  return (
    <Screen footer={choices}>
      <Masthead title={t('welcome')} text={localized(privacyPolicy.summary)} />
      <Policy title={localized(privacyPolicy.title)} />
    </Screen>
  );
}
