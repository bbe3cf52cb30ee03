import { useDisclosure } from '@mantine/hooks';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useDeleteTopic } from '@multipush/client/topics/use-topics';
import type { Topic } from '@multipush/contract/topics';
import { Pencil, Trash } from 'lucide-react';
import { useNavigate } from 'react-router';
import { confirm } from '../../ui/confirm.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { useOutcome } from '../../ui/toast.tsx';
import { TopicDialog } from './TopicDialog.tsx';

export function OwnerActions({ topic }: { topic: Topic }) {
  const t = useOwnerWords();
  const tell = useOutcome();
  const navigate = useNavigate();
  const deletion = useDeleteTopic();
  const [isEditing, editor] = useDisclosure();
  const { id, name, status } = topic;

  async function remove() {
    const question = {
      title: t('deleteTitle', { name }),
      message: t('deleteHint'),
      confirmLabel: t('deleteTopic'),
      destructive: true,
    };
    if (await confirm(question))
      tell(
        deletion.mutateAsync({ params: { id } }).then(() => navigate('/topics')),
        t('deleted'),
      );
  }

  return (
    <>
      {status !== 'suspended' && <IconButton icon={Pencil} label={t('editTopic')} onClick={editor.open} />}
      <IconButton icon={Trash} label={t('deleteTopic')} loading={deletion.isPending} onClick={remove} />
      {isEditing && <TopicDialog topic={topic} onClose={editor.close} />}
    </>
  );
}
