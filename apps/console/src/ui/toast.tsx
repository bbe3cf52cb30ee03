import { Affix, Paper } from '@mantine/core';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useEffect } from 'react';
import { create } from 'zustand';
import { Banner } from './Banner.tsx';

const SHOWN_MS = { success: 3000, danger: 8000 };
type ToastTone = keyof typeof SHOWN_MS;

const useToast = create<{ shown?: { text: string; tone: ToastTone } }>(() => ({}));

export const toast = (text: string, tone: ToastTone = 'success') => useToast.setState({ shown: { text, tone } });

/** For an action that has no form to show its failure in: tells how it ended. */
export function useOutcome() {
  const errorText = useErrorText();
  return (action: Promise<unknown>, done?: string) =>
    void action.then(
      () => done && toast(done),
      (error: unknown) => toast(errorText(error), 'danger'),
    );
}

export function ToastHost() {
  const { shown } = useToast();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useToast.setState({ shown: undefined }), SHOWN_MS[shown.tone]);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <Affix aria-live="polite" zIndex={500} p="lg" maw={440} style={{ pointerEvents: 'none' }}>
      {shown && (
        <Paper shadow="xl" radius="md">
          <Banner {...shown} />
        </Paper>
      )}
    </Affix>
  );
}
