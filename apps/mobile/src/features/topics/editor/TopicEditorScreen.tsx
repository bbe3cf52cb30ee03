import { toast } from '@multipush/client/forms/toast';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useTopicForm } from '@multipush/client/topics/use-topic-form';
import { useDeleteTopic, useTopic } from '@multipush/client/topics/use-topics';
import type { Topic } from '@multipush/contract/topics';
import Trash from 'lucide-react-native/icons/trash';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Group } from '../../../ui/Group.tsx';
import { Row } from '../../../ui/Row.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { useDiscardGuard } from '../../../ui/useDiscardGuard.ts';
import { Found } from '../Found.tsx';
import { InviteCode } from '../InviteCode.tsx';
import { TopicNotice } from '../TopicFacts.tsx';
import { TopicFields } from './TopicFields.tsx';
import { TopicToken } from './TopicToken.tsx';

export const TopicEditorScreen = ({ route: { params } }: ScreenProps<'TopicEditor'>) =>
  params ? <EditorOf topicId={params.topicId} /> : <Editor />;

function EditorOf({ topicId }: { topicId: string }) {
  return (
    <Found title={useOwnerWords()('editTopic')} query={useTopic(topicId)}>
      {(topic) => <Editor topic={topic} />}
    </Found>
  );
}

function Editor({ topic }: { topic?: Topic }) {
  const t = useOwnerWords();
  const navigation = useAppNavigation();
  const { form, save, saveLabel } = useTopicForm(topic);
  const { isDirty, isSubmitting, errors } = form.formState;
  const isEditable = topic?.status !== 'suspended';
  const leave = useDiscardGuard(isDirty);

  const submit = save(({ id }, outcome) => {
    toast(outcome);
    leave(topic ? undefined : () => navigation.replace('TopicDetail', { topicId: id }));
  });

  const footer = (
    <>
      <ErrorText>{errors.root?.message}</ErrorText>
      <Button label={saveLabel} disabled={topic && !isDirty} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen title={t(topic ? 'editTopic' : 'newTopic')} footer={isEditable && footer}>
      {topic && <TopicNotice topic={topic} />}
      {isEditable && <TopicFields control={form.control} topic={topic} />}
      {topic && (
        <>
          <InviteCode topic={topic} />
          <TopicToken topicId={topic.id} />
          <Delete topic={topic} onDeleted={() => leave(() => navigation.popToTop())} />
        </>
      )}
    </Screen>
  );
}

function Delete({ topic, onDeleted }: { topic: Topic; onDeleted: () => void }) {
  const t = useOwnerWords();
  const { remove } = useDeleteTopic(topic, onDeleted);
  return (
    <Group>
      <Row destructive icon={Trash} title={t('deleteTopic')} onPress={remove} />
    </Group>
  );
}
