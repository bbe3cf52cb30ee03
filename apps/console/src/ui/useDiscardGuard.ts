import { useWindowEvent } from '@mantine/hooks';
import { useConfirmDiscard } from '@multipush/client/forms/confirm';
import { useEffect, useEffectEvent } from 'react';
import { useBlocker } from 'react-router';

/** Asks before leaving the page loses typed text. It gives the same question, for other ways of leaving. */
export function useDiscardGuard({ isDirty, isSubmitting }: { isDirty: boolean; isSubmitting: boolean }) {
  const confirmDiscard = useConfirmDiscard();
  const isUnsaved = isDirty && !isSubmitting;
  const blocker = useBlocker(isUnsaved);
  const mayLeave = async () => !isUnsaved || confirmDiscard();

  const onBlocked = useEffectEvent(async () => ((await mayLeave()) ? blocker.proceed?.() : blocker.reset?.()));
  useEffect(() => {
    if (blocker.state === 'blocked') void onBlocked();
  }, [blocker.state]);

  useWindowEvent('beforeunload', (event) => {
    if (isUnsaved) event.preventDefault();
  });

  return mayLeave;
}
