import { useConfirmDiscard } from '@multipush/client/forms/confirm';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/** Asks before a screen with unsaved text is left. After a save, wrap the navigation in `leave` to go unasked. */
export function useDiscardGuard(hasUnsavedText: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isFreeToGo = useRef(false);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    if (isFreeToGo.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function leave(navigate = () => navigation.goBack()) {
    isFreeToGo.current = true;
    navigate();
  };
}
