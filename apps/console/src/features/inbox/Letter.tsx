import { Badge, Button, Divider, Group, Paper, Stack, Table, Text, Title } from '@mantine/core';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { Message } from '@multipush/contract/inbox';
import { isLongTitle } from '@multipush/contract/title';
import { ExternalLink } from 'lucide-react';
import { lazy, type ReactNode, Suspense } from 'react';
import { Loading } from '../../ui/QueryState.tsx';
import { Time } from '../../ui/Time.tsx';
import { MessageBadges } from './MessageBadges.tsx';
import classes from './inbox.module.css';

// The renderer is large: the page draws without it, and it arrives before a message is opened.
const renderer = import('./MessageBody.tsx');
const MessageBody = lazy(() => renderer);

/** A message, a post or a draft of either, as its reader sees it. It belongs on the `surface` colour. */
export function Letter({ message, aboveBody }: { message: Partial<Message>; aboveBody?: ReactNode }) {
  const { id, title, createdAt, tags } = message;
  return (
    <Stack component="article" gap="lg">
      <Stack gap="sm">
        {title && (
          <Title order={2} size={isLongTitle(title) ? 'h2' : 'h1'}>
            {title}
          </Title>
        )}
        <Group>
          <MessageBadges item={message} />
          {tags?.map((tag) => (
            <Badge
              key={tag}
              component="a"
              href={id && `#/inbox?tag=${encodeURIComponent(tag)}`}
              color="neutral"
              style={{ cursor: 'revert' }}
            >
              #{tag}
            </Badge>
          ))}
          {createdAt && (
            <Group ms="auto">
              <Time at={createdAt} as="full" />
            </Group>
          )}
        </Group>
      </Stack>
      {aboveBody}
      {message.content?.trim() && <Divider />}
      <LetterContent message={message} />
    </Stack>
  );
}

export function LetterContent({ message }: { message: Partial<Message> }) {
  const t = useInboxWords();
  const { content = '', contentType = 'markdown', url, params = {} } = message;
  return (
    <Stack gap="lg" className={classes.letterContent}>
      {Boolean(content.trim() || message.attachments?.length) && (
        <Suspense fallback={<Loading />}>
          <MessageBody message={{ ...message, content, contentType }} />
        </Suspense>
      )}
      {Object.keys(params).length > 0 && (
        <Paper withBorder radius="md">
          <Table layout="fixed" horizontalSpacing="md" aria-label={t('params')}>
            <Table.Tbody>
              {Object.entries(params).map(([name, value]) => (
                <Table.Tr key={name}>
                  <Table.Th w="38%" c="dimmed" fw={400} scope="row">
                    {name}
                  </Table.Th>
                  <Table.Td ff="monospace" style={{ whiteSpace: 'pre-wrap' }}>
                    {value}
                  </Table.Td>
                </Table.Tr>
              ))}
            </Table.Tbody>
          </Table>
        </Paper>
      )}
      {url && (
        <Group gap="md" wrap="nowrap">
          <Button
            component="a"
            href={url}
            target="_blank"
            rel="noreferrer"
            flex="none"
            leftSection={<ExternalLink size={16} />}
          >
            {t('openLink')}
          </Button>
          <Text size="sm" c="dimmed" truncate>
            {url}
          </Text>
        </Group>
      )}
    </Stack>
  );
}
