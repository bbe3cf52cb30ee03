import { Button, type ButtonProps } from '@mantine/core';
import { useSubscription } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import type { Topic } from '@multipush/contract/topics';
import { useNavigate, useParams } from 'react-router';
import { confirm } from '../../ui/confirm.tsx';
import { useOutcome } from '../../ui/toast.tsx';

function useToggle(topic: Topic) {
  const tell = useOutcome();
  const navigate = useNavigate();
  const isOpen = useParams().id === topic.id;
  const { isSubscribed, isPending, question, toggle } = useSubscription(topic);

  async function change() {
    if (isPending || (question && !(await confirm(question)))) return;
    await toggle();
    // Only its subscribers can see a topic that is not in Discover.
    if (question && isOpen) await navigate('/discover', { replace: true });
  }

  return { isSubscribed, onClick: () => tell(change()) };
}

export function SubscribeButton({ topic }: { topic: Topic }) {
  const t = useTopicWords();
  const { isSubscribed, onClick } = useToggle(topic);
  return (
    <Button variant={isSubscribed || topic.isOwner ? 'default' : 'filled'} onClick={onClick}>
      {t(isSubscribed ? 'leave' : 'subscribe')}
    </Button>
  );
}

/** The small one in a row. */
export function SubscribeToggle({ topic, ...place }: { topic: Topic } & ButtonProps) {
  const t = useTopicWords();
  const { isSubscribed, onClick } = useToggle(topic);
  return (
    <Button
      {...place}
      role="switch"
      aria-checked={isSubscribed}
      aria-label={t('subscribeTo', { name: topic.name })}
      size="compact-sm"
      variant={isSubscribed ? 'default' : 'light'}
      onClick={onClick}
    >
      {t(isSubscribed ? 'subscribed' : 'subscribe')}
    </Button>
  );
}
