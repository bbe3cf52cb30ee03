import { useCommonWords } from '@multipush/client/i18n/common';
import { useFindingWords } from '@multipush/client/inbox/finding-words';
import type { Several } from '@multipush/client/inbox/use-several';
import { useInboxWords } from '@multipush/client/inbox/words';
import { useFocusEffect } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Stack } from '../../ui/Stack.tsx';

/** For the header, while rows are being selected. Android's Back stops that too. */
export function SelectionControls({ several: { allLabel, toggleAll, stop } }: { several: Several }) {
  const t = useFindingWords();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const listening = BackHandler.addEventListener('hardwareBackPress', () => {
        stop();
        return true;
      });
      return () => listening.remove();
    }, [stop]),
  );
  return (
    <>
      <IconButton icon={CopyCheck} label={allLabel} onPress={toggleAll} />
      <IconButton icon={X} label={t('stopSelecting')} onPress={stop} />
    </>
  );
}

export function SelectionActions({ several: { ids, hasUnread, markRead, remove } }: { several: Several }) {
  const t = useInboxWords();
  const common = useCommonWords();
  return (
    <Stack row gap="sm">
      <Button grow variant="secondary" icon={Check} label={t('markRead')} disabled={!hasUnread} onPress={markRead} />
      <Button
        grow
        variant="danger"
        icon={Trash}
        label={common('delete')}
        disabled={ids.length === 0}
        onPress={remove}
      />
    </Stack>
  );
}
