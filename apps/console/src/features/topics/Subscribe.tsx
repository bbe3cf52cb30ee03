import { Button, type ButtonProps } from '@mantine/core';
import { useSubscription } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import type { Topic } from '@multipush/contract/topics';
import { useLocation, useNavigate, useParams } from 'react-router';

function useToggle(topic: Topic) {
  const navigate = useNavigate();
  const { search } = useLocation();
  const isOpen = useParams().id === topic.id;
  const { isSubscribed, toggle } = useSubscription(
    topic,
    () => isOpen && navigate({ pathname: '/discover', search }, { replace: true }),
  );
  return { isSubscribed, onClick: toggle };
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
