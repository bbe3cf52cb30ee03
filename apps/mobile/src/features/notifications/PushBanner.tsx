import { useCommonWords } from '@multipush/client/i18n/common';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { usePlatform } from '../../platform/platform.ts';
import { type Action, Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { usePush } from './usePush.ts';
import { useWords } from './words.ts';

/** Also keeps the device registered, so it belongs on a screen that stays mounted. */
export function PushBanner() {
  const t = useWords();
  const common = useCommonWords();
  const { openSettings } = usePlatform().notifications;
  const { obstacle, ask, retry } = usePush();
  const [isExplaining, setExplaining] = useState(false);
  if (!obstacle) return null;

  function remedy(): Action {
    if (obstacle === 'undetermined') return { label: t('turnOn'), onPress: ask };
    if (obstacle === 'denied' && openSettings) return { label: t('settings'), onPress: openSettings };
    return { label: t('why'), onPress: () => setExplaining(true) };
  }

  function close() {
    setExplaining(false);
    void retry();
  }

  return (
    <>
      <Banner flush tone="accent" icon={BellOff} text={t('pushOff')} action={remedy()} />
      {isExplaining && obstacle !== 'undetermined' && (
        <Dialog title={t('whyTitle')} message={t(obstacle)} onClose={close}>
          <Button variant="neutral" label={common('close')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
