import { useConfirmDiscard } from '@multipush/client/forms/confirm';
import { useCommonWords } from '@multipush/client/i18n/common';
import type { ReactNode } from 'react';
import { Button } from './Button.tsx';
import { ErrorText } from './ErrorText.tsx';
import { Sheet } from './Sheet.tsx';

interface SubmitProps {
  form: { formState: { isDirty: boolean; isSubmitting: boolean; errors: { root?: { message?: string } } } };
  onSubmit: () => void;
  submitLabel?: string;
}

/** A form's button, under whatever went wrong that no one field is at fault for. */
export function Submit({ form: { formState }, onSubmit, submitLabel }: SubmitProps) {
  const common = useCommonWords();
  return (
    <>
      <ErrorText>{formState.errors.root?.message}</ErrorText>
      <Button label={submitLabel ?? common('save')} busy={formState.isSubmitting} onPress={onSubmit} />
    </>
  );
}

interface Props extends SubmitProps {
  title: string;
  onClose: () => void;
  /** Below the form's own button. */
  otherActions?: ReactNode;
  children: ReactNode;
}

/** A short form. It asks before typed text is lost. */
export function FormSheet({ title, onClose, otherActions, children, ...submit }: Props) {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = submit.form.formState;
  const close = async () => (!isDirty || (await confirmDiscard())) && onClose();
  return (
    <Sheet padded title={title} onClose={close}>
      {children}
      <Submit {...submit} />
      {otherActions}
    </Sheet>
  );
}
