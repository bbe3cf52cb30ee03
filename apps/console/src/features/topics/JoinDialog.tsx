import { toast } from '@multipush/client/forms/toast';
import { useJoinForm } from '@multipush/client/topics/use-topic-form';
import { useTopicWords } from '@multipush/client/topics/words';
import { useNavigate } from 'react-router';
import { TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';
import { verbatim } from '../../ui/inputKinds.ts';

export function JoinDialog({ onClose }: { onClose: () => void }) {
  const t = useTopicWords();
  const navigate = useNavigate();
  const { form, join } = useJoinForm(({ id, name }) => {
    toast(t('joined', { name }));
    onClose();
    void navigate(`/discover/${id}`);
  });
  return (
    <FormDialog title={t('joinWithCode')} form={form} submitLabel={t('join')} onSubmit={join} onClose={onClose}>
      <TextField
        control={form.control}
        name="inviteCode"
        label={t('inviteCode')}
        description={t('inviteCodeHint')}
        data-autofocus
        {...verbatim}
      />
    </FormDialog>
  );
}
