import { useTimeText } from '@multipush/client/i18n/time';
import { useInbox } from '@multipush/client/inbox/context';
import { usePostWords } from '@multipush/client/topics/post-words';
import { useBroadcasts, usePosts } from '@multipush/client/topics/use-posts';
import type { Topic } from '@multipush/contract/topics';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Button } from '../../../ui/Button.tsx';
import { Group } from '../../../ui/Group.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { BroadcastRow } from './BroadcastRow.tsx';
import { PostRow } from './PostRow.tsx';

interface ListProps<Post> {
  title: string;
  emptyHint: string;
  query: UseInfiniteQueryResult<Post[]>;
  children: (post: Post) => ReactNode;
}

function PostList<Post>({ title, emptyHint, query, children }: ListProps<Post>) {
  const t = usePostWords();
  return (
    <>
      <QueryState query={query} empty={{ icon: Megaphone, tone: 'neutral', title: t('noPosts'), hint: emptyHint }}>
        {(posts) => <Group title={title}>{posts.map(children)}</Group>}
      </QueryState>
      {query.hasNextPage && (
        <Button variant="plain" label={t('older')} busy={query.isFetchingNextPage} onPress={query.fetchNextPage} />
      )}
    </>
  );
}

export function RecentPosts({ topic }: { topic: Topic }) {
  const t = usePostWords();
  const time = useTimeText();
  const inbox = useInbox();
  const navigation = useAppNavigation();

  function open(messageId: string) {
    if (topic.isSubscribed) void inbox.markRead(messageId);
    navigation.navigate('Post', { messageId });
  }

  return (
    <PostList title={t('recentPosts')} emptyHint={t('noPostsHint')} query={usePosts(topic.id)}>
      {(post) => <PostRow key={post.id} post={post} time={time.short(post.sendAt)} onPress={() => open(post.id)} />}
    </PostList>
  );
}

export function Broadcasts({ topic }: { topic: Topic }) {
  const t = usePostWords();
  const navigation = useAppNavigation();
  const open = (messageId: string) => navigation.navigate('Post', { messageId, isOwn: true });
  return (
    <PostList title={t('posts')} emptyHint={t('noBroadcastsHint')} query={useBroadcasts(topic.id)}>
      {(post) => <BroadcastRow key={post.id} post={post} topic={topic} onPress={() => open(post.id)} />}
    </PostList>
  );
}
