import { createTopic, JoinForm, joinTopic, type Topic, TopicForm, updateTopic } from '@multipush/contract/topics';
import { useWatch } from 'react-hook-form';
import { useRouteMutation } from '../api/queries.ts';
import { changedFields, useEditor } from '../forms/use-editor.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useOwnerWords } from './owner-words.ts';

const BLANK: TopicForm = { name: '', description: '', category: 'other', scheduleNote: '', visibility: 'public' };

const valuesOf = ({ name, description, category, scheduleNote, visibility }: TopicForm): TopicForm => ({
  name,
  description,
  category,
  scheduleNote,
  visibility,
});

/** Edits a topic, starting from any text of its that awaits review, or makes a new one. */
export function useTopicForm(topic?: Topic) {
  const t = useOwnerWords();
  const common = useCommonWords();
  const opened = topic && { id: topic.id, body: valuesOf({ ...topic, ...topic.edit }) };
  // Untouched fields follow edits made elsewhere, as the visibility decides who will read the text.
  const form = useSchemaForm(TopicForm, {
    defaultValues: opened?.body ?? BLANK,
    values: opened?.body,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const store = useEditor({ create: createTopic, update: updateTopic, refreshes: ['topics'] });
  const typed = useWatch({ control: form.control });
  const changed = Object.keys(changedFields<typeof typed>(opened?.body ?? {}, typed));
  const isReviewed =
    typed.visibility === 'public' || (topic?.wasListed && changed.some((name) => name !== 'visibility'));
  const plainLabel = topic ? common('save') : t('create');

  /** Makes the submit handler. `outcome` tells the owner whether a reviewer comes next. */
  const save = (onSaved: (saved: Topic, outcome: string) => void) =>
    form.submit(async (body) => {
      if (isReviewed && changed.length === 0) return form.setError('root', { message: t('unchanged') });
      const saved = await store(body, opened);
      const awaitsReview = saved.status === 'pending' || saved.edit?.status === 'pending';
      onSaved(saved, awaitsReview ? t('submitted') : common('saved'));
    });

  return { form, save, saveLabel: isReviewed ? t('submit') : plainLabel };
}

export function useJoinForm(onJoined: (topic: Topic) => void) {
  const form = useSchemaForm(JoinForm, { defaultValues: { inviteCode: '' } });
  const { mutateAsync } = useRouteMutation(joinTopic, { refreshes: ['topics'] });
  const join = form.submit(async (body) => onJoined(await mutateAsync({ body })), { invite_not_found: 'inviteCode' });
  return { form, join };
}
