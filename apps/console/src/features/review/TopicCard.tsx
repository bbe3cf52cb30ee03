import { Button, Group, Paper, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useOutcome } from '@multipush/client/forms/actions';
import { useTimeText } from '@multipush/client/i18n/time';
import { useReviewWords } from '@multipush/client/review/words';
import type { Held } from '@multipush/client/review/use-held-list';
import { type Decision, useDecisions, useReviewPosts } from '@multipush/client/review/use-review';
import { isRejected, type ReviewTopic } from '@multipush/contract/review';
import { ChevronDown, ChevronUp, Flag, Newspaper } from 'lucide-react';
import { useState } from 'react';
import { Banner } from '../../ui/Banner.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { ReviewPostDialog } from '../topics/PostDialog.tsx';
import { PostRow } from '../topics/PostRow.tsx';
import { EditBadge, TopicBadge } from '../topics/TopicBadge.tsx';
import { TopicSummary } from '../topics/TopicSummary.tsx';
import { Outcome } from './Outcome.tsx';
import { ReasonDialog, type Refusal } from './ReasonDialog.tsx';

export function TopicCard(held: Held<ReviewTopic>) {
  const topic = held.item;
  const t = useReviewWords();
  const time = useTimeText();
  const [showsPosts, posts] = useDisclosure();
  const { edit, openReports, awaitsReview } = topic;
  const Chevron = showsPosts ? ChevronUp : ChevronDown;
  // An outdated status is hidden, but keeps its room so that the cards below do not move.
  const badges = (
    <Group gap="2px 8px" style={{ visibility: held.change && 'hidden' }}>
      <TopicBadge topic={topic} />
      {openReports > 0 && (
        <ToneBadge tone="warning" icon={Flag}>
          {t('openReports', { count: openReports })}
        </ToneBadge>
      )}
    </Group>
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
        <Group justify="space-between" gap="0 12px" fz="xs" c="dimmed">
          <Text inherit>{t('owner', { owner: topic.owner })}</Text>
          {awaitsReview && t('submitted', { when: time.relative(topic.submittedAt) })}
        </Group>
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
          <Decisions {...held} />
        </Group>
        {showsPosts && <Posts topicId={topic.id} />}
      </Section>
    </article>
  );
}

function Decisions({ item: topic, change, showLatest }: Held<ReviewTopic>) {
  const t = useReviewWords();
  const tell = useOutcome();
  const { decide, made, isDeciding } = useDecisions(topic);
  const [refusal, askReason] = useState<Refusal>();
  const { status, awaitsReview } = topic;
  const judged = (refusal === 'reject' && topic.edit) || topic;

  const atOnce = (decision: Decision, variant = 'default') => (
    <Button variant={variant} loading={isDeciding && !refusal} onClick={() => tell(decide(decision))}>
      {t(decision)}
    </Button>
  );
  const withReason = (action: Refusal, variant = 'default') => (
    <Button variant={variant} color="danger" onClick={() => askReason(action)}>
      {t(action)}
    </Button>
  );

  return (
    <Group ms="auto" justify="end" w={{ base: '100%', xs: 'auto' }}>
      {made || (change && !isDeciding) ? (
        <Outcome made={made} change={change} showLatest={showLatest} />
      ) : (
        <>
          {status === 'suspended' && atOnce('restore')}
          {status === 'approved' && withReason('suspend', 'subtle')}
          {isRejected(topic) && atOnce('reopen')}
          {awaitsReview && withReason('reject')}
          {awaitsReview && atOnce('approve', 'filled')}
        </>
      )}
      {refusal && (
        <ReasonDialog action={refusal} name={judged.name} decide={decide} onClose={() => askReason(undefined)}>
          <TopicSummary topic={judged} />
          {change === 'changed' && !made && !isDeciding && (
            <Stack gap="xs">
              <Banner text={t('changedHint')} />
              <Button variant="light" onClick={showLatest}>
                {t('showLatest')}
              </Button>
            </Stack>
          )}
        </ReasonDialog>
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
