import { Button } from '@mantine/core';
import { useSchemaForm } from '@multipush/client/forms/use-schema-form';
import { useReviewWords } from '@multipush/client/review/words';
import { useReviewActions } from '@multipush/client/review/use-review';
import { ReasonForm, type ReviewTopic } from '@multipush/contract/review';
import { useState } from 'react';
import { TextAreaField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { toast } from '../../ui/toast.tsx';

interface Props {
  action: 'reject' | 'suspend';
  topic: ReviewTopic;
}

/** The decisions that owe the owner a reason. */
export function RefuseButton({ action, topic }: Props) {
  const t = useReviewWords();
  // The reason is for the text that was on show, even if the owner changes it meanwhile.
  const [seen, setSeen] = useState<ReviewTopic>();
  return (
    <>
      <Button variant={action === 'reject' ? 'default' : 'subtle'} color="danger" onClick={() => setSeen(topic)}>
        {t(action)}
      </Button>
      {seen && <ReasonDialog action={action} topic={seen} onClose={() => setSeen(undefined)} />}
    </>
  );
}

function ReasonDialog({ action, topic: { id, name, revision }, onClose }: Props & { onClose: () => void }) {
  const t = useReviewWords();
  const { reject, suspend } = useReviewActions();
  const form = useSchemaForm(ReasonForm, { defaultValues: { reason: '' } });
  const submit = form.submit(async (body) => {
    const params = { id };
    await (action === 'reject'
      ? reject.mutateAsync({ params, body: { ...body, revision } })
      : suspend.mutateAsync({ params, body }));
    toast(t(`${action}Done`));
    onClose();
  });
  return (
    <FormDialog
      destructive
      title={t(`${action}Title`, { name })}
      form={form}
      submitLabel={t(action)}
      onSubmit={submit}
      onClose={onClose}
    >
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
