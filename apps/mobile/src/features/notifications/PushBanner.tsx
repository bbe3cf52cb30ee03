import { useCommonWords } from '@multipush/client/i18n/common';
import { usePushWords } from '@multipush/client/push/words';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Dialog } from '../../ui/Dialog.tsx';
import { OtherChannels } from './OtherChannels.tsx';
import { useThisDevice } from './useThisDevice.ts';
import { useWords } from './words.ts';

/** Also keeps the device registered, so it belongs on a screen that stays mounted. */
export function PushBanner() {
  const t = useWords();
  const common = useCommonWords();
  const pushText = usePushWords();
  const { obstacle, remedy, retry } = useThisDevice();
  const [isExplaining, setExplaining] = useState(false);
  if (!obstacle) return null;

  const explain = { label: t('why'), onPress: () => setExplaining(true) };

  function close() {
    setExplaining(false);
    void retry();
  }

  return (
    <>
      <Banner flush tone="accent" icon={BellOff} text={t('pushOff')} action={remedy ?? explain} />
      {isExplaining && (
        <Dialog
          title={t('whyTitle')}
          message={pushText(obstacle)}
          buttons={<Button variant="neutral" label={common('close')} onPress={close} />}
          onClose={close}
        >
          <OtherChannels onChoose={close} />
        </Dialog>
      )}
    </>
  );
}
