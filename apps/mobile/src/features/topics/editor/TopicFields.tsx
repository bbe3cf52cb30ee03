import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useVisibilityHint } from '@multipush/client/topics/status';
import { useTopicWords } from '@multipush/client/topics/words';
import { type Topic, TopicCategory, type TopicForm, Visibility } from '@multipush/contract/topics';
import { type Control, useController } from 'react-hook-form';
import { Fieldset } from '../../../ui/Fieldset.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Segmented } from '../../../ui/Segmented.tsx';
import { SelectRow } from '../../../ui/SelectRow.tsx';
import { Text } from '../../../ui/Text.tsx';
import { FormField } from '../../../ui/TextField.tsx';
import { categoryIcons } from '../icons.ts';

export function TopicFields({ control, topic }: { control: Control<TopicForm>; topic?: Topic }) {
  const t = useOwnerWords();
  const topicWords = useTopicWords();
  const category = useController({ control, name: 'category' }).field;
  const visibility = useController({ control, name: 'visibility' }).field;
  const visibilityHint = useVisibilityHint(visibility.value, topic);
  return (
    <>
      <Group padded>
        <FormField control={control} name="name" label={t('name')} />
        <FormField
          control={control}
          name="description"
          label={t('description')}
          hint={t('descriptionHint')}
          multiline
          style={{ minHeight: 84 }}
        />
        <FormField
          control={control}
          name="scheduleNote"
          label={t('scheduleNote')}
          hint={t('scheduleHint')}
          placeholder={t('scheduleExample')}
        />
      </Group>
      <Group>
        <SelectRow
          title={topicWords('category')}
          icon={categoryIcons[category.value]}
          options={TopicCategory.options.map((value) => ({
            value,
            label: topicWords(value),
            icon: categoryIcons[value],
          }))}
          value={category.value}
          onChange={category.onChange}
        />
      </Group>
      <Group padded>
        <Fieldset label={t('visibility')}>
          <Segmented
            label={t('visibility')}
            options={Visibility.options.map((value) => ({ value, label: topicWords(value) }))}
            value={visibility.value}
            onChange={visibility.onChange}
          />
          <Text variant="secondary" color="muted">
            {visibilityHint}
          </Text>
        </Fieldset>
      </Group>
    </>
  );
}
