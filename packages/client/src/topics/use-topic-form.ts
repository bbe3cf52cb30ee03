import { createTopic, JoinForm, joinTopic, type Topic, TopicForm, updateTopic } from '@multipush/contract/topics';
import { useWatch } from 'react-hook-form';
import { useRouteMutation } from '../api/queries.ts';
import { useAtMostOnce } from '../api/use-at-most-once.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useCommonWords } from '../i18n/common.ts';
import { useOwnerWords } from './owner-words.ts';

const BLANK: TopicForm = { name: '', description: '', category: 'other', scheduleNote: '', visibility: 'public' };

/** Edits a topic, starting from any text of its that awaits review, or makes a new one. */
export function useTopicForm(topic?: Topic) {
  const t = useOwnerWords();
  const common = useCommonWords();
  const form = useSchemaForm(TopicForm, {
    defaultValues: topic ? TopicForm.parse({ ...topic, ...topic.edit }) : BLANK,
  });
  const create = useRouteMutation(createTopic, { refreshes: ['topics'] });
  const update = useRouteMutation(updateTopic, { refreshes: ['topics'] });
  const once = useAtMostOnce();
  const isPublic = useWatch({ control: form.control, name: 'visibility' }) === 'public';
  const plainLabel = topic ? common('save') : t('create');

  /** Makes the submit handler. `outcome` tells the owner whether a reviewer comes next. */
  const save = (onSaved: (saved: Topic, outcome: string) => void) =>
    form.submit(async (body) => {
      const saved = await (topic
        ? update.mutateAsync({ params: { id: topic.id }, body })
        : once(body, (headers) => create.mutateAsync({ headers, body })));
      const awaitsReview = saved.status === 'pending' || saved.edit?.status === 'pending';
      onSaved(saved, awaitsReview ? t('submitted') : common('saved'));
    });

  return { form, save, saveLabel: isPublic ? t('submit') : plainLabel };
}

export function useJoinForm(onJoined: (topic: Topic) => void) {
  const form = useSchemaForm(JoinForm, { defaultValues: { inviteCode: '' } });
  const { mutateAsync } = useRouteMutation(joinTopic, { refreshes: ['topics'] });
  const join = form.submit(async (body) => onJoined(await mutateAsync({ body })), { invite_not_found: 'inviteCode' });
  return { form, join };
}
