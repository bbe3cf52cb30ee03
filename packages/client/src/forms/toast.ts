import { useEffect } from 'react';
import { create } from 'zustand';

const SHOWN_MS = { success: 3000, warning: 8000, danger: 8000 };

interface Toast {
  text: string;
  tone: keyof typeof SHOWN_MS;
}

const useShown = create<{ shown?: Toast }>(() => ({}));

export const toast = (text: string, tone: Toast['tone'] = 'success') => useShown.setState({ shown: { text, tone } });

/** The latest toast until its time is up, for the host that draws it. */
export function useToast() {
  const { shown } = useShown();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useShown.setState({ shown: undefined }), SHOWN_MS[shown.tone]);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown;
}
