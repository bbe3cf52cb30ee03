import { useDisclosure } from '@mantine/hooks';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useDeleteTopic } from '@multipush/client/topics/use-topics';
import type { Topic } from '@multipush/contract/topics';
import { Pencil, Trash } from 'lucide-react';
import { useNavigate } from 'react-router';
import { IconButton } from '../../ui/IconButton.tsx';
import { TopicDialog } from './TopicDialog.tsx';

export function OwnerActions({ topic }: { topic: Topic }) {
  const t = useOwnerWords();
  const navigate = useNavigate();
  const { remove, isPending } = useDeleteTopic(topic, () => navigate('/topics'));
  const [isEditing, editor] = useDisclosure();
  return (
    <>
      {topic.status !== 'suspended' && <IconButton icon={Pencil} label={t('editTopic')} onClick={editor.open} />}
      <IconButton icon={Trash} label={t('deleteTopic')} loading={isPending} onClick={remove} />
      {isEditing && <TopicDialog topic={topic} onClose={editor.close} />}
    </>
  );
}
