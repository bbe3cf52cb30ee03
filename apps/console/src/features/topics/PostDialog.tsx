import { Group } from '@mantine/core';
import { useReviewPost } from '@multipush/client/review/use-review';
import { usePostWords } from '@multipush/client/topics/post-words';
import { usePost } from '@multipush/client/topics/use-posts';
import type { Post } from '@multipush/contract/posts';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Dialog } from '../../ui/Dialog.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Letter } from '../inbox/Letter.tsx';

interface Props {
  id: string;
  actions?: ReactNode;
  onClose: () => void;
}

export const PostDialog = (props: Props) => <Shown {...props} query={usePost(props.id)} />;

export const ReviewPostDialog = (props: Props) => <Shown {...props} query={useReviewPost(props.id)} />;

function Shown({ query, actions, onClose }: Props & { query: UseQueryResult<Post> }) {
  return (
    <Dialog title={usePostWords()('post')} size={720} onClose={onClose}>
      <QueryState query={query}>{(post) => <Letter message={{ ...post, createdAt: post.sendAt }} />}</QueryState>
      {actions && (
        <Group justify="end" mt="lg">
          {actions}
        </Group>
      )}
    </Dialog>
  );
}
