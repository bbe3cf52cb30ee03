import { Button } from '@mantine/core';
import { useInbox } from '@multipush/client/inbox/context';
import { usePostWords } from '@multipush/client/topics/post-words';
import { useReportWords } from '@multipush/client/topics/report-words';
import { usePost, usePosts } from '@multipush/client/topics/use-posts';
import type { Topic } from '@multipush/contract/topics';
import { Flag, Newspaper } from 'lucide-react';
import { useState } from 'react';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { PostDialog } from './PostDialog.tsx';
import { PostRow } from './PostRow.tsx';
import { ReportDialog, ReportedBadge } from './ReportButton.tsx';

export function RecentPosts({ topic: { id: topicId, isSubscribed } }: { topic: Topic }) {
  const t = usePostWords();
  const inbox = useInbox();
  const query = usePosts(topicId);
  const [openId, open] = useState<string>();
  const [isReporting, setReporting] = useState(false);

  function read(id: string) {
    if (isSubscribed) void inbox.markRead(id);
    open(id);
  }

  const report = openId && <ReportPost id={openId} onClick={() => setReporting(true)} />;
  return (
    <Section flush title={t('recentPosts')}>
      <QueryState query={query} empty={{ icon: Newspaper, title: t('noPosts'), hint: t('noPostsHint') }}>
        {(posts) => posts.map((post) => <PostRow key={post.id} post={post} onOpen={read} />)}
      </QueryState>
      <LoadMore query={query} />
      {openId && !isReporting && <PostDialog id={openId} actions={report} onClose={() => open(undefined)} />}
      {isReporting && <ReportDialog topicId={topicId} messageId={openId} onClose={() => setReporting(false)} />}
    </Section>
  );
}

function ReportPost({ id, onClick }: { id: string; onClick: () => void }) {
  const t = useReportWords();
  const { data: post, isError } = usePost(id);
  if (!post || isError) return null;
  if (post.isReported) return <ReportedBadge />;
  return (
    <Button variant="default" leftSection={<Flag size={15} />} onClick={onClick}>
      {t('report')}
    </Button>
  );
}
