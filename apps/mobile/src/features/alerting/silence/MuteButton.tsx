import { type MuteSource, useMute } from '@multipush/client/alerting/use-mutes';
import { useAlertingWords } from '@multipush/client/alerting/words';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { IconButton } from '../../../ui/IconButton.tsx';
import { MuteSheet } from './MuteSheet.tsx';

/** For a screen's header. Its bell is struck through while the token or topic is muted. */
export function MuteButton({ source }: { source: MuteSource }) {
  const t = useAlertingWords();
  const { isMuted } = useMute(source.id);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={isMuted ? BellOff : Bell}
        color={isMuted ? 'warning' : 'accent'}
        label={t(isMuted ? 'changeMute' : 'muteSource', { name: source.name })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <MuteSheet source={source} onClose={() => setOpen(false)} />}
    </>
  );
}
