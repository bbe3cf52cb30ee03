import { createContext, use, useEffect, useState } from 'react';
import { useConfirmDiscard } from '../forms/confirm.ts';

/** Goes around a part that can close with a question in it, and takes `onUnsentChange` from `useReplyGuard`. */
export const ReplyGuardContext = createContext<((isUnsent: boolean) => void) | undefined>(undefined);

/** `mayClose` asks first if that would lose a typed reply. */
export function useReplyGuard() {
  const confirmDiscard = useConfirmDiscard();
  const [isUnsent, onUnsentChange] = useState(false);
  return { onUnsentChange, mayClose: async () => !isUnsent || confirmDiscard() };
}

export function useGuardedReply(isUnsent: boolean) {
  const onUnsentChange = use(ReplyGuardContext);
  useEffect(() => {
    onUnsentChange?.(isUnsent);
    return () => onUnsentChange?.(false);
  }, [onUnsentChange, isUnsent]);
}
