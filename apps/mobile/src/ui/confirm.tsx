import { useCommonWords } from '@multipush/client/i18n/common';
import { create } from 'zustand';
import { Button } from './Button.tsx';
import { Dialog } from './Dialog.tsx';
import { Stack } from './Stack.tsx';

interface Question {
  title: string;
  message?: string;
  /** The verb on the button that says yes. */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const useQuestion = create<{ asked?: Question & { resolve: (isConfirmed: boolean) => void } }>(() => ({}));

function answer(isConfirmed: boolean) {
  useQuestion.getState().asked?.resolve(isConfirmed);
  useQuestion.setState({ asked: undefined });
}

export function confirm(question: Question) {
  answer(false);
  return new Promise<boolean>((resolve) => useQuestion.setState({ asked: { ...question, resolve } }));
}

export function ConfirmHost() {
  const { asked } = useQuestion();
  const common = useCommonWords();
  if (!asked) return null;
  return (
    <Dialog title={asked.title} message={asked.message} onClose={() => answer(false)}>
      <Stack row gap="sm" align="stretch">
        <Button grow variant="neutral" label={asked.cancelLabel ?? common('cancel')} onPress={() => answer(false)} />
        <Button
          grow
          variant={asked.destructive ? 'danger' : 'primary'}
          label={asked.confirmLabel}
          onPress={() => answer(true)}
        />
      </Stack>
    </Dialog>
  );
}
