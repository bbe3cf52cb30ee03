import { toast } from '@multipush/client/forms/toast';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useVisibilityHint } from '@multipush/client/topics/status';
import { useTopicForm } from '@multipush/client/topics/use-topic-form';
import { useTopicWords } from '@multipush/client/topics/words';
import { type Topic, TopicCategory, Visibility } from '@multipush/contract/topics';
import { useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { SegmentedField, SelectField, TextAreaField, TextField } from '../../ui/fields.tsx';
import { FormDialog } from '../../ui/FormDialog.tsx';

export function TopicDialog({ topic, onClose }: { topic?: Topic; onClose: () => void }) {
  const t = useOwnerWords();
  const topicText = useTopicWords();
  const navigate = useNavigate();
  const { form, save, saveLabel } = useTopicForm(topic);
  const { control } = form;
  const { isDirty } = form.formState;
  const visibility = useWatch({ control, name: 'visibility' });
  const named = (value: TopicCategory | Visibility) => ({ value, label: topicText(value) });
  const submit = save(({ id }, outcome) => {
    if (isDirty) toast(outcome);
    onClose();
    if (!topic) void navigate(`/topics/${id}`);
  });

  return (
    <FormDialog
      title={t(topic ? 'editTopic' : 'newTopic')}
      form={form}
      submitLabel={saveLabel}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('name')} data-autofocus />
      <TextAreaField
        control={control}
        name="description"
        label={t('description')}
        description={t('descriptionHint')}
        rows={4}
      />
      <SelectField
        control={control}
        name="category"
        label={topicText('category')}
        data={TopicCategory.options.map(named)}
      />
      <TextField
        control={control}
        name="scheduleNote"
        label={t('scheduleNote')}
        description={t('scheduleHint')}
        placeholder={t('scheduleExample')}
      />
      <SegmentedField
        control={control}
        name="visibility"
        label={t('visibility')}
        description={useVisibilityHint(visibility, topic)}
        data={Visibility.options.map(named)}
      />
    </FormDialog>
  );
}
