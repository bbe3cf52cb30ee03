import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConsentScreen } from './features/consent/ConsentScreen.tsx';
import { type Platform, PlatformContext } from './platform/platform.ts';
import { Connected } from './shell/Connected.tsx';
import { Frame } from './shell/Frame.tsx';
import { keep } from './state/keep.ts';
import { resumeSession, SESSION_KEY, useSession } from './state/session.ts';
import { SETTINGS_KEY, useSettings } from './state/settings.ts';

export function App({ platform }: { platform: Platform }) {
  const [isRestored, setRestored] = useState(false);
  const hasConsented = useSettings(({ consentAt }) => consentAt !== undefined);

  useEffect(() => {
    const stores = [
      keep(useSettings, platform.settings, SETTINGS_KEY),
      keep(useSession, platform.secrets, SESSION_KEY),
    ];
    void Promise.all(stores).then(() => {
      resumeSession(platform.defaultServerUrl);
      setRestored(true);
    });
  }, [platform]);

  // Whatever makes a request or reads an identifier lives under Connected, and so waits for consent.
  return (
    <PlatformContext value={platform}>
      <SafeAreaProvider>
        {isRestored && <Frame>{hasConsented ? <Connected /> : <ConsentScreen />}</Frame>}
      </SafeAreaProvider>
    </PlatformContext>
  );
}
