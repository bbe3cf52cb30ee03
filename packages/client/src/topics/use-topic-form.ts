import { createTopic, JoinForm, joinTopic, type Topic, TopicForm, updateTopic } from '@multipush/contract/topics';
import { useRouteMutation } from '../api/queries.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';

const BLANK: TopicForm = { name: '', description: '', category: 'other', scheduleNote: '', visibility: 'public' };

/** Edits a topic, starting from any text of its that awaits review, or makes a new one. */
export function useTopicForm(topic?: Topic) {
  const form = useSchemaForm(TopicForm, {
    defaultValues: topic ? TopicForm.parse({ ...topic, ...topic.edit }) : BLANK,
  });
  const create = useRouteMutation(createTopic, { refreshes: ['topics'] });
  const update = useRouteMutation(updateTopic, { refreshes: ['topics'] });

  /** Makes the submit handler. */
  const save = (onSaved: (saved: Topic) => void) =>
    form.submit(async (body) =>
      onSaved(await (topic ? update.mutateAsync({ params: { id: topic.id }, body }) : create.mutateAsync({ body }))),
    );

  return { form, save };
}

export function useJoinForm(onJoined: (topic: Topic) => void) {
  const form = useSchemaForm(JoinForm, { defaultValues: { inviteCode: '' } });
  const { mutateAsync } = useRouteMutation(joinTopic, { refreshes: ['topics'] });
  const join = form.submit(async (body) => onJoined(await mutateAsync({ body })), { invite_not_found: 'inviteCode' });
  return { form, join };
}
