import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { topicTones } from '@multipush/client/topics/status';
import { useTopicWords } from '@multipush/client/topics/words';
import type { Topic, TopicEdit } from '@multipush/contract/topics';
import { Ban, CircleCheck, CircleX, Clock, Lock, Pencil, UserX } from 'lucide-react';
import { ToneBadge } from '../../ui/ToneBadge.tsx';

const icons = { pending: Clock, approved: CircleCheck, rejected: CircleX, suspended: Ban };

export function TopicBadge({ topic }: { topic: Pick<Topic, 'status' | 'visibility' | 'isOwnerActive'> }) {
  const { status, visibility, isOwnerActive } = topic;
  const t = useTopicWords();
  if (!isOwnerActive && status !== 'suspended') return <ToneBadge icon={UserX}>{t('inactive')}</ToneBadge>;
  // Nobody has reviewed a private topic, so "Approved" would mislead.
  if (visibility === 'private' && status === 'approved') return <ToneBadge icon={Lock}>{t(visibility)}</ToneBadge>;
  return (
    <ToneBadge tone={topicTones[status]} icon={icons[status]}>
      {t(status)}
    </ToneBadge>
  );
}

export function EditBadge({ edit: { status } }: { edit: TopicEdit }) {
  return (
    <ToneBadge tone={topicTones[status]} icon={Pencil}>
      {useOwnerWords()(`${status}Edit`)}
    </ToneBadge>
  );
}
