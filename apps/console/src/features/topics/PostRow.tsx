import { Group, Text } from '@mantine/core';
import type { PostSummary } from '@multipush/contract/posts';
import type { ReactNode } from 'react';
import { Row } from '../../ui/Row.tsx';
import { Time } from '../../ui/Time.tsx';

interface Props {
  post: PostSummary;
  note?: ReactNode;
  onOpen: (id: string) => void;
  children?: ReactNode;
}

export function PostRow({ post, note, onOpen, children }: Props) {
  return (
    <Row
      onClick={() => onOpen(post.id)}
      title={post.title}
      subtitle={
        <Text inherit lineClamp={2}>
          {post.preview}
        </Text>
      }
    >
      <Group mt={2}>
        {children}
        <Time at={post.sendAt} as="full" />
      </Group>
      {note && (
        <Text size="xs" c="warning">
          {note}
        </Text>
      )}
    </Row>
  );
}
