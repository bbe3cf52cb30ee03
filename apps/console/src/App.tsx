import { MantineProvider } from '@mantine/core';
import { languageOf, setLanguage } from '@multipush/client/i18n/words';
import { useLayoutEffect } from 'react';
import { RouterProvider } from 'react-router/dom';
import { router } from './shell/router.tsx';
import { useScheme, useSettings } from './state/settings.ts';
import { ConfirmHost } from './ui/confirm.tsx';
import { logoUrl } from './ui/Logo.tsx';
import { cssVariables, theme } from './ui/theme.ts';
import { ToastHost } from './ui/toast.tsx';

export function App() {
  const chosen = useSettings(({ language }) => language);

  useLayoutEffect(() => {
    const language = chosen === 'system' ? languageOf(navigator.languages) : chosen;
    setLanguage(language);
    document.documentElement.lang = language === 'zh' ? 'zh-Hans' : language;
  }, [chosen]);

  return (
    <MantineProvider theme={theme} cssVariablesResolver={cssVariables} forceColorScheme={useScheme()}>
      <link rel="icon" href={logoUrl} />
      <RouterProvider router={router} />
      <ConfirmHost />
      <ToastHost />
    </MantineProvider>
  );
}
