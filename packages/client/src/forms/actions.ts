import { useErrorText } from '../i18n/errors.ts';
import { confirm, type Confirmation } from './confirm.ts';
import { toast } from './toast.ts';

/** For an action that has no form to show its failure in: tells how it ended, even if its button has gone by then. */
export function useOutcome() {
  const errorText = useErrorText();
  return (action: Promise<unknown>, doneText?: string) =>
    void action.then(
      () => doneText && toast(doneText),
      (error: unknown) => toast(errorText(error), 'danger'),
    );
}

interface Action extends Confirmation {
  doneText?: string;
  act: () => Promise<unknown>;
}

/** Makes a handler for what cannot be undone: it asks first, then says how it went. */
export function useDestructive({ act, doneText, ...question }: Action) {
  const tell = useOutcome();
  return async () => {
    if (await confirm({ destructive: true, ...question })) tell(act(), doneText);
  };
}
