import { Button, Group, Paper, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTimeText } from '@multipush/client/i18n/time';
import { useReviewWords } from '@multipush/client/review/words';
import { useReviewActions, useReviewPosts } from '@multipush/client/review/use-review';
import type { ReviewTopic } from '@multipush/contract/review';
import { ChevronDown, ChevronUp, Flag, Newspaper } from 'lucide-react';
import { useState } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { useOutcome } from '../../ui/toast.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { ReviewPostDialog } from '../topics/PostDialog.tsx';
import { PostRow } from '../topics/PostRow.tsx';
import { EditBadge, TopicBadge } from '../topics/TopicBadge.tsx';
import { TopicSummary } from '../topics/TopicSummary.tsx';
import { RefuseButton } from './RefuseButton.tsx';

export function TopicCard({ topic }: { topic: ReviewTopic }) {
  const t = useReviewWords();
  const time = useTimeText();
  const [showsPosts, posts] = useDisclosure();
  const { edit, openReports, awaitsReview } = topic;
  const Chevron = showsPosts ? ChevronUp : ChevronDown;
  const badges = (
    <>
      <TopicBadge topic={topic} />
      {openReports > 0 && (
        <ToneBadge tone="warning" icon={Flag}>
          {t('openReports', { count: openReports })}
        </ToneBadge>
      )}
    </>
  );

  return (
    <article aria-label={topic.name}>
      <Section>
        <TopicSummary topic={topic} badges={badges} />
        {edit && (
          <Paper withBorder radius="md" p="md">
            <TopicSummary topic={edit} badges={<EditBadge edit={edit} />} />
          </Paper>
        )}
        <Banner tone="neutral" text={topic.reason && t('reasonGiven', { reason: topic.reason })} />
        <Group>
          <Button
            variant="subtle"
            px="sm"
            rightSection={<Chevron size={15} />}
            aria-expanded={showsPosts}
            onClick={posts.toggle}
          >
            {t('posts')}
          </Button>
          {awaitsReview && (
            <Text size="xs" c="dimmed">
              {t('submitted', { when: time.relative(topic.submittedAt) })}
            </Text>
          )}
          <Decisions topic={topic} />
        </Group>
        {showsPosts && <Posts topicId={topic.id} />}
      </Section>
    </article>
  );
}

function Decisions({ topic }: { topic: ReviewTopic }) {
  const t = useReviewWords();
  const tell = useOutcome();
  const { approve, restore } = useReviewActions();
  const { id, revision, status, awaitsReview } = topic;

  // The second half of a double click would land on the next topic in the queue.
  function approveOnce({ detail: clicks }: { detail: number }) {
    if (clicks < 2) tell(approve.mutateAsync({ params: { id }, body: { revision } }), t('approveDone'));
  }

  return (
    <Group ms="auto" justify="end">
      {status === 'suspended' && (
        <Button
          variant="default"
          loading={restore.isPending}
          onClick={() => tell(restore.mutateAsync({ params: { id } }), t('restoreDone'))}
        >
          {t('restore')}
        </Button>
      )}
      {status === 'approved' && <RefuseButton action="suspend" topic={topic} />}
      {awaitsReview && (
        <Group>
          <RefuseButton action="reject" topic={topic} />
          <Button loading={approve.isPending} onClick={approveOnce}>
            {t('approve')}
          </Button>
        </Group>
      )}
    </Group>
  );
}

function Posts({ topicId }: { topicId: string }) {
  const t = useReviewWords();
  const query = useReviewPosts(topicId);
  const [openId, open] = useState<string>();
  return (
    <Section flush>
      <QueryState query={query} empty={{ icon: Newspaper, title: t('noPosts') }}>
        {(posts) => posts.map((post) => <PostRow key={post.id} post={post} onOpen={open} />)}
      </QueryState>
      <LoadMore query={query} />
      {openId && <ReviewPostDialog id={openId} onClose={() => open(undefined)} />}
    </Section>
  );
}
