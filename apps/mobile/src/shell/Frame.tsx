import { languageOf, setLanguage } from '@multipush/client/i18n/words';
import { size } from '@multipush/client/theme';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../platform/platform.ts';
import { useSettings } from '../state/settings.ts';
import { ConfirmHost } from '../ui/confirm.tsx';
import { makeStyles, useScheme } from '../ui/theme.ts';
import { ToastHost } from '../ui/toast.tsx';

/** Applies the chosen language and theme, and keeps the app to one centred column in a wide window. */
export function Frame({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const styles = useStyles();
  const scheme = useScheme();
  const { theme, language: chosen } = useSettings();
  const ofSystem = languageOf(useLocales().map(({ languageTag }) => languageTag));
  const language = chosen === 'system' ? ofSystem : chosen;

  useLayoutEffect(() => {
    setLanguage(language);
    platform.applyLook({ theme, scheme, language });
  }, [platform, theme, scheme, language]);

  return (
    <View style={styles.window}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={styles.column}>
        {children}
        <ToastHost />
        <ConfirmHost />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: size.column, boxShadow: `0 0 0 1px ${colors.border}` },
}));
