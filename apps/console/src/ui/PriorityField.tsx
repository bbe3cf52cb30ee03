import { useInboxWords } from '@multipush/client/inbox/words';
import { useSendingWords } from '@multipush/client/sending/words';
import { Priority } from '@multipush/contract/message';
import type { FieldValues } from 'react-hook-form';
import { type Bound, SegmentedField } from './fields.tsx';

interface Props {
  /** All of them, unless given. */
  priorities?: readonly Priority[];
  description?: string;
}

export function PriorityField<Values extends FieldValues, Output>({
  priorities = Priority.options,
  description,
  ...bound
}: Bound<Values, Output> & Props) {
  const t = useSendingWords();
  const priorityText = useInboxWords();
  return (
    <SegmentedField
      {...bound}
      label={t('priority')}
      description={description ?? t('priorityHint')}
      data={priorities.map((value) => ({ value, label: priorityText(value) }))}
    />
  );
}
