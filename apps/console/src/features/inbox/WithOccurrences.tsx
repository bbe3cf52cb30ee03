import { Accordion, Group, Stack, Text, Title } from '@mantine/core';
import { useOccurrences } from '@multipush/client/alerting/use-occurrences';
import { useAlertingWords } from '@multipush/client/alerting/words';
import { useRouteQuery } from '@multipush/client/api/queries';
import { ReplyGuardContext, useReplyGuard } from '@multipush/client/questions/reply-guard';
import { useStoryTime } from '@multipush/client/sending/use-timeline';
import { getMessage, type KeptMessage } from '@multipush/contract/inbox';
import { Layers } from 'lucide-react';
import { lazy, Suspense, useState } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { LoadMore } from '../../ui/LoadMore.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { MessageAlert } from '../alerting/AlertCard.tsx';
import { Letter, LetterContent } from './Letter.tsx';
import { MessageBadges, StarMark } from './MessageBadges.tsx';

const MessageButtons = lazy(() => import('../questions/MessageButtons.tsx'));

/** Most messages have none, and so never load the code of a form. */
function Buttons({ message }: { message: KeptMessage }) {
  return (
    <Suspense>{(message.question || message.actions.length > 0) && <MessageButtons message={message} />}</Suspense>
  );
}

/** A message, and every send that shares its row. A newer one may arrive while it is being read. */
export function WithOccurrences({ message }: { message: KeptMessage }) {
  const t = useAlertingWords();
  const timeText = useStoryTime(message);
  const query = useOccurrences(message);
  const navigate = useNavigate();
  const { search } = useLocation();
  const [openId, setOpenId] = useState<string | null>(null);
  const { onUnsentChange, mayClose } = useReplyGuard();
  const open = async (id: string | null) => (await mayClose()) && setOpenId(id);
  const newest = query.data?.[0] ?? message;
  const showNewest = { label: t('showNewest'), onPress: () => navigate(`/inbox/${newest.id}${search}`) };

  return (
    <>
      {newest.id !== message.id && (
        <Banner
          tone="accent"
          icon={Layers}
          text={t('newer', { title: newest.title })}
          lineClamp={2}
          action={showNewest}
        />
      )}
      <Letter message={message} aboveBody={<MessageAlert message={message} />} />
      <Buttons message={message} />
      {newest.count > 1 && (
        <Stack component="section" aria-label={t('occurrences')} gap="sm">
          <Title order={3}>{t('occurrenceCount', { count: newest.count })}</Title>
          <QueryState query={query}>
            {(items) => (
              <Accordion variant="contained" value={openId} onChange={open} transitionDuration={0}>
                {items.map(({ id, title, preview, priority, isStarred, createdAt }) => (
                  <Accordion.Item key={id} value={id} bg="var(--surface)">
                    <Accordion.Control>
                      <Group component="span" gap="2px 8px" pe="sm">
                        <Text span size="sm" flex="1 1 240px" truncate={id !== openId}>
                          {title}
                          {id !== openId && preview !== title && (
                            <Text span inherit c="dimmed" ms="sm">
                              {preview}
                            </Text>
                          )}
                        </Text>
                        {isStarred && <StarMark />}
                        <MessageBadges item={{ priority }} />
                        <Text component="time" size="xs" c="dimmed">
                          {timeText(createdAt)}
                        </Text>
                      </Group>
                    </Accordion.Control>
                    <Accordion.Panel>
                      <ReplyGuardContext value={onUnsentChange}>
                        {id === openId && <Occurrence id={id} hasButtons={id !== message.id} />}
                      </ReplyGuardContext>
                    </Accordion.Panel>
                  </Accordion.Item>
                ))}
              </Accordion>
            )}
          </QueryState>
          <LoadMore query={query} />
        </Stack>
      )}
    </>
  );
}

function Occurrence({ id, hasButtons }: { id: string; hasButtons: boolean }) {
  const query = useRouteQuery('inbox', getMessage, { params: { id } }, { staleTime: 'static' });
  return (
    <QueryState query={query}>
      {(message) => (
        <Stack gap="lg">
          <LetterContent message={{ ...message, content: message.content || message.title }} />
          {hasButtons && <Buttons message={message} />}
        </Stack>
      )}
    </QueryState>
  );
}
