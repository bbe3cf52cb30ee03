import { useErrorText } from '@multipush/client/i18n/errors';
import { confirm } from './confirm.tsx';
import { toast } from './toast.tsx';

interface Action {
  title: string;
  message: string;
  confirmLabel: string;
  doneText: string;
  act: () => Promise<unknown>;
}

/** Makes a handler for what cannot be undone: it asks first, then says how it went. */
export function useDestructive({ act, doneText, ...question }: Action) {
  const errorText = useErrorText();
  return async () => {
    if (!(await confirm({ ...question, destructive: true }))) return;
    await act().then(
      () => toast(doneText),
      (error) => toast(errorText(error), 'danger'),
    );
  };
}
