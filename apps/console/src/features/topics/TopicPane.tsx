import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { hasCode } from '@multipush/client/api/api-error';
import { useErrorText } from '@multipush/client/i18n/errors';
import { usePostWords } from '@multipush/client/topics/post-words';
import { useTopicNotice } from '@multipush/client/topics/status';
import { useTopic } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { canBroadcast, type Topic } from '@multipush/contract/topics';
import { Ban, Megaphone, Rss } from 'lucide-react';
import { useParams } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { Detail } from '../../ui/Split.tsx';
import { MuteMenu } from '../alerting/MuteMenu.tsx';
import { Broadcasts } from './Broadcasts.tsx';
import { ComposerDialog } from './ComposerDialog.tsx';
import { InviteCode } from './InviteCode.tsx';
import { OwnerActions } from './OwnerActions.tsx';
import { RecentPosts } from './RecentPosts.tsx';
import { ReportButton, ReportedBadge } from './ReportButton.tsx';
import { SubscribeButton } from './Subscribe.tsx';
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
    <Detail title={t('topic')} actions={data && <HeaderActions topic={data} />}>
      <QueryState query={query}>
        {(topic) => (
          <>
            <About topic={topic} />
            {topic.isOwner ? (
              <Broadcasts topic={topic} />
            ) : (
              topic.status !== 'suspended' && <RecentPosts topic={topic} />
            )}
            {topic.inviteCode && <InviteCode topic={topic} code={topic.inviteCode} />}
            {topic.isOwner && <TopicToken topicId={id} />}
          </>
        )}
      </QueryState>
    </Detail>
  );
}

function HeaderActions({ topic }: { topic: Topic }) {
  return (
    <>
      {topic.isReported && <ReportedBadge />}
      {topic.isSubscribed && <MuteMenu source={topic} />}
      {topic.isOwner ? <OwnerActions topic={topic} /> : !topic.isReported && <ReportButton topicId={topic.id} />}
    </>
  );
}

function About({ topic }: { topic: Topic }) {
  const t = usePostWords();
  const notice = useTopicNotice(topic);
  const [isComposing, composer] = useDisclosure();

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
            {t('broadcast')}
          </Button>
        )}
        {(canBroadcast(topic) || topic.isSubscribed) && <SubscribeButton topic={topic} />}
      </Group>
      {isComposing && <ComposerDialog topic={topic} onClose={composer.close} />}
    </Section>
  );
}
