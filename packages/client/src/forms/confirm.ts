import { create } from 'zustand';
import { useCommonWords } from '../i18n/common.ts';

export interface Confirmation {
  title: string;
  message?: string;
  /** The verb on the button that says yes. */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useAsking = create<{ asked?: Confirmation & { resolve: (isConfirmed: boolean) => void } }>(() => ({}));

/** The open confirmation, for the host that draws it. */
export const useConfirmation = (): Confirmation | undefined => useAsking(({ asked }) => asked);

export function answer(isConfirmed: boolean) {
  useAsking.getState().asked?.resolve(isConfirmed);
  useAsking.setState({ asked: undefined });
}

/** One confirmation is open at a time, so an earlier one counts as declined. */
export function confirm(confirmation: Confirmation) {
  answer(false);
  return new Promise<boolean>((resolve) => useAsking.setState({ asked: { ...confirmation, resolve } }));
}

export function useConfirmDiscard() {
  const common = useCommonWords();
  return () =>
    confirm({
      title: common('discardTitle'),
      message: common('discardHint'),
      confirmLabel: common('discard'),
      cancelLabel: common('keepEditing'),
      destructive: true,
    });
}
