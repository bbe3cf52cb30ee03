import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { hasCode } from '@multipush/client/api/api-error';
import { useErrorText } from '@multipush/client/i18n/errors';
import { usePostWords } from '@multipush/client/topics/post-words';
import { useTopicNotice } from '@multipush/client/topics/status';
import { useSubscription, useTopic } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { canBroadcast, type Topic } from '@multipush/contract/topics';
import { Ban, Megaphone, Rss } from 'lucide-react';
import { useParams } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { confirm } from '../../ui/confirm.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';
import { useOutcome } from '../../ui/toast.tsx';
import { Broadcasts } from './Broadcasts.tsx';
import { ComposerDialog } from './ComposerDialog.tsx';
import { InviteCode } from './InviteCode.tsx';
import { OwnerActions } from './OwnerActions.tsx';
import { RecentPosts } from './RecentPosts.tsx';
import { ReportButton } from './ReportButton.tsx';
import { TopicBadge } from './TopicBadge.tsx';
import { TopicSummary } from './TopicSummary.tsx';
import { TopicToken } from './TopicToken.tsx';
import { useWords } from './words.ts';

export function TopicPane() {
  const t = useWords();
  const { id } = useParams();
  return id ? <OpenTopic key={id} id={id} /> : <EmptyState icon={Rss} title={t('pick')} />;
}

function OpenTopic({ id }: { id: string }) {
  const t = useTopicWords();
  const errorText = useErrorText();
  const query = useTopic(id);
  const { data, error } = query;
  if (hasCode(error, 'topic_not_found'))
    return (
      <Detail>
        <EmptyState icon={Ban} title={t('gone')} hint={errorText(error)} />
      </Detail>
    );
  return (
    <Detail
      title={t('topic')}
      actions={data && (data.isOwner ? <OwnerActions topic={data} /> : <ReportButton topicId={id} />)}
    >
      <QueryState query={query}>
        {(topic) => (
          <>
            <About topic={topic} />
            {topic.isOwner ? <Broadcasts topicId={id} /> : <RecentPosts topicId={id} />}
            {topic.inviteCode && <InviteCode topicId={id} code={topic.inviteCode} />}
            {topic.isOwner && <TopicToken topicId={id} />}
          </>
        )}
      </QueryState>
    </Detail>
  );
}

function About({ topic }: { topic: Topic }) {
  const t = useTopicWords();
  const postText = usePostWords();
  const tell = useOutcome();
  const notice = useTopicNotice(topic);
  const { isSubscribed, isPending, isHardToRejoin, toggle } = useSubscription(topic);
  const [isComposing, composer] = useDisclosure();

  async function changeSubscription() {
    const question = {
      title: t('leaveTitle', { name: topic.name }),
      message: t('leaveHint'),
      confirmLabel: t('leave'),
      destructive: true,
    };
    if (isPending || (isSubscribed && isHardToRejoin && !(await confirm(question)))) return;
    tell(toggle());
  }

  return (
    <Section>
      <TopicSummary
        topic={topic}
        badges={(topic.isOwner || topic.visibility === 'private') && <TopicBadge topic={topic} />}
      />
      {notice && <Banner {...notice} />}
      <Group>
        {topic.isOwner && (
          <Button leftSection={<Megaphone size={16} />} disabled={!canBroadcast(topic)} onClick={composer.open}>
            {postText('broadcast')}
          </Button>
        )}
        <Button variant={isSubscribed || topic.isOwner ? 'default' : 'filled'} onClick={changeSubscription}>
          {t(isSubscribed ? 'leave' : 'subscribe')}
        </Button>
      </Group>
      {isComposing && <ComposerDialog topic={topic} onClose={composer.close} />}
    </Section>
  );
}
