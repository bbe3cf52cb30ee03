import { usePush } from '@multipush/client/push/use-push';
import { useEffect } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { changeSettings, useSettings } from '../../state/settings.ts';
import type { Action } from '../../ui/Banner.tsx';
import { useWords } from './words.ts';

/** Keeps this device registered. Says what stops it from ringing, and what one tap can do about that. */
export function useThisDevice() {
  const t = useWords();
  const { notifications } = usePlatform();
  const { asksOnlyOnTap, openSettings } = notifications;
  const { obstacle, ask, retry } = usePush(notifications);

  useEffect(() => {
    if (obstacle !== 'undetermined' || asksOnlyOnTap || useSettings.getState().hasAskedForPush) return;
    changeSettings({ hasAskedForPush: true });
    void ask();
  }, [obstacle, asksOnlyOnTap, ask]);

  function findRemedy(): Action | undefined {
    if (obstacle === 'undetermined') return { label: t('turnOn'), onPress: ask };
    return obstacle === 'denied' && openSettings ? { label: t('settings'), onPress: openSettings } : undefined;
  }

  return { obstacle, remedy: findRemedy(), retry };
}
