import { useWindowEvent } from '@mantine/hooks';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useEffect, useEffectEvent } from 'react';
import { useBlocker } from 'react-router';
import { confirm } from './confirm.tsx';

/** Asks before leaving the page loses typed text. It gives the same question, for other ways of leaving. */
export function useDiscardGuard({ isDirty, isSubmitting }: { isDirty: boolean; isSubmitting: boolean }) {
  const common = useCommonWords();
  const isUnsaved = isDirty && !isSubmitting;
  const blocker = useBlocker(isUnsaved);

  const mayLeave = async () =>
    !isUnsaved ||
    confirm({
      title: common('discardTitle'),
      message: common('discardHint'),
      confirmLabel: common('discard'),
      cancelLabel: common('keepEditing'),
      destructive: true,
    });

  const onBlocked = useEffectEvent(async () => ((await mayLeave()) ? blocker.proceed?.() : blocker.reset?.()));
  useEffect(() => {
    if (blocker.state === 'blocked') void onBlocked();
  }, [blocker.state]);

  useWindowEvent('beforeunload', (event) => {
    if (isUnsaved) event.preventDefault();
  });

  return mayLeave;
}
