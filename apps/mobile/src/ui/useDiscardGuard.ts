import { useCommonWords } from '@multipush/client/i18n/common';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from './confirm.tsx';

/** Asks before a screen with unsaved text is left. After a save, wrap the navigation in `leave` to go unasked. */
export function useDiscardGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const common = useCommonWords();
  const isFreeToGo = useRef(false);

  const ask = () =>
    confirm({
      title: common('discardTitle'),
      message: common('discardHint'),
      confirmLabel: common('discard'),
      cancelLabel: common('keepEditing'),
      destructive: true,
    });

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (isFreeToGo.current || (await ask())) navigation.dispatch(data.action);
  });

  return function leave(navigate = () => navigation.goBack()) {
    isFreeToGo.current = true;
    navigate();
  };
}
