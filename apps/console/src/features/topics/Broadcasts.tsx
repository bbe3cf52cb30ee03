import { Button, Text } from '@mantine/core';
import { usePostWords } from '@multipush/client/topics/post-words';
import { postTones } from '@multipush/client/topics/status';
import { useBroadcasts, useCancelPost } from '@multipush/client/topics/use-posts';
import type { Broadcast } from '@multipush/contract/posts';
import type { Topic } from '@multipush/contract/topics';
import { Ban, CalendarClock, CircleCheck, CircleMinus, LoaderCircle, Megaphone } from 'lucide-react';
import { useState } from 'react';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { PostDialog } from './PostDialog.tsx';
import { PostRow } from './PostRow.tsx';

const icons = {
  scheduled: CalendarClock,
  sending: LoaderCircle,
  sent: CircleCheck,
  cancelled: CircleMinus,
  stopped: Ban,
};

export function Broadcasts({ topic }: { topic: Topic }) {
  const t = usePostWords();
  const query = useBroadcasts(topic.id);
  const [openId, open] = useState<string>();
  const opened = query.data?.find(({ id }) => id === openId);
  const close = () => open(undefined);

  const row = ({ status, reached, read, isPrivate, ...post }: Broadcast) => (
    <PostRow
      key={post.id}
      post={post}
      note={isPrivate && topic.visibility === 'public' && t('membersOnly')}
      onOpen={open}
    >
      <ToneBadge tone={postTones[status]} icon={icons[status]}>
        {t(status)}
      </ToneBadge>
      <Text size="xs" c="dimmed" me="auto">
        {status !== 'scheduled' && status !== 'cancelled' && t('counts', { reached, read })}
      </Text>
    </PostRow>
  );

  return (
    <Section flush title={t('posts')}>
      <QueryState query={query} empty={{ icon: Megaphone, title: t('noPosts'), hint: t('noBroadcastsHint') }}>
        {(posts) => posts.map(row)}
      </QueryState>
      {/* Not loaded by scrolling, which would keep the sections below out of reach. */}
      {query.hasNextPage && (
        <Button
          variant="subtle"
          fullWidth
          radius={0}
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          {t('older')}
        </Button>
      )}
      {opened && (
        <PostDialog
          id={opened.id}
          onClose={close}
          actions={opened.status === 'scheduled' && <CancelButton id={opened.id} onAsk={close} />}
        />
      )}
    </Section>
  );
}

function CancelButton({ id, onAsk }: { id: string; onAsk: () => void }) {
  const t = usePostWords();
  const { cancel } = useCancelPost(id);

  function ask() {
    onAsk();
    return cancel();
  }

  return (
    <Button variant="light" color="danger" onClick={ask}>
      {t('cancelPost')}
    </Button>
  );
}
