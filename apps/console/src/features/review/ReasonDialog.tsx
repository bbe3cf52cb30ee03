import { useSchemaForm } from '@multipush/client/forms/use-schema-form';
import { useReviewWords } from '@multipush/client/review/words';
import { ReasonForm } from '@multipush/contract/review';
import type { ReactNode } from 'react';
import { TextAreaField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';

export type Refusal = 'reject' | 'suspend';

interface Props {
  action: Refusal;
  name: string;
  decide: (action: Refusal, reason: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** For the decisions that owe the owner a reason. */
export function ReasonDialog({ action, name, decide, onClose, children }: Props) {
  const t = useReviewWords();
  const form = useSchemaForm(ReasonForm, { defaultValues: { reason: '' } });
  return (
    <FormDialog
      destructive
      title={t(`${action}Title`, { name })}
      form={form}
      submitLabel={t(action)}
      onSubmit={form.submit(({ reason }) => decide(action, reason).then(onClose))}
      onClose={onClose}
    >
      {children}
      <TextAreaField
        control={form.control}
        name="reason"
        label={t('reason')}
        description={t(`${action}Hint`)}
        data-autofocus
      />
    </FormDialog>
  );
}
