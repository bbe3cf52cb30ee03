import { create } from 'zustand';
import { useCommonWords } from '../i18n/common.ts';

export interface Question {
  title: string;
  message?: string;
  /** The verb on the button that says yes. */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useAsking = create<{ asked?: Question & { resolve: (isConfirmed: boolean) => void } }>(() => ({}));

/** The open question, for the host that draws it. */
export const useQuestion = (): Question | undefined => useAsking(({ asked }) => asked);

export function answer(isConfirmed: boolean) {
  useAsking.getState().asked?.resolve(isConfirmed);
  useAsking.setState({ asked: undefined });
}

/** One question is open at a time, so an earlier one counts as declined. */
export function confirm(question: Question) {
  answer(false);
  return new Promise<boolean>((resolve) => useAsking.setState({ asked: { ...question, resolve } }));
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
