import { Button, Group, Loader, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { useApi } from '@multipush/client/api/context';
import { useInboxList } from '@multipush/client/inbox/use-inbox-list';
import { useDeliveryWords } from '@multipush/client/sending/delivery-words';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { useDocs } from '@multipush/client/sending/use-docs';
import { useSendStory } from '@multipush/client/sending/use-sends';
import { useTokenSecret } from '@multipush/client/sending/use-tokens';
import type { InboxItem } from '@multipush/contract/inbox';
import { sendMessage } from '@multipush/contract/send';
import type { SendToken } from '@multipush/contract/tokens';
import { useMutation } from '@tanstack/react-query';
import { Check, Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useShellWords } from '../../shell/words.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { Page } from '../../ui/Page.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { useOutcome } from '../../ui/toast.tsx';
import { DeliveryRows } from '../sending/DeliveryRows.tsx';
import { Samples } from '../tokens/Samples.tsx';
import { TokenSecret } from '../tokens/TokenSecret.tsx';
import { WithTokens } from '../tokens/WithTokens.tsx';
import { NextSteps } from './NextSteps.tsx';
import { useWords } from './words.ts';

export function StartPage() {
  return (
    <Page title={useShellWords()('start')}>
      <WithTokens>{([token]) => token && <Steps token={token} />}</WithTokens>
    </Page>
  );
}

function Steps({ token }: { token: SendToken }) {
  const t = useWords();
  const tokenText = useTokenWords();
  const api = useApi();
  const tell = useOutcome();
  const secret = useTokenSecret(token).data;
  const samples = useDocs(token).samples.filter(({ group }) => group === 'script');
  const arrived = useInboxList({ filter: 'all' }).data?.find(({ tokenId }) => tokenId);
  const hello = useMutation({
    mutationFn: () =>
      api.call(sendMessage, { body: { title: t('hello'), content: t('helloBody') } }, { bearer: secret }),
  });

  const step = (number: number, title: string, content: ReactNode) => (
    <Stack gap="sm">
      <Group>
        <ThemeIcon size={22} radius="xl" color={arrived ? 'success' : 'accent'} fz="xs" fw={700}>
          {arrived ? <Check size={14} /> : number}
        </ThemeIcon>
        <Title order={3}>{title}</Title>
      </Group>
      {content}
    </Stack>
  );

  return (
    <>
      <div>
        <Title order={2} size="h1">
          {t('title')}
        </Title>
        <Text c="dimmed" mt="xs">
          {t('lead')}
        </Text>
      </div>
      {step(
        1,
        t('token'),
        <Section hint={tokenText('tokenHint')}>
          <TokenSecret token={token} />
        </Section>,
      )}
      {step(
        2,
        t('send'),
        <Section>
          <Samples samples={samples} />
        </Section>,
      )}
      {step(
        3,
        t('arrive'),
        <Section flush>
          <div aria-live="polite">
            {arrived ? (
              <Arrival item={arrived} />
            ) : (
              <Row
                leading={<Loader size={18} />}
                title={t('waiting')}
                trailing={
                  <Button
                    variant="light"
                    disabled={!secret}
                    loading={hello.isPending}
                    onClick={() => tell(hello.mutateAsync())}
                  >
                    {t('sendHere')}
                  </Button>
                }
              />
            )}
          </div>
        </Section>,
      )}
      {arrived && <NextSteps />}
    </>
  );
}

function Arrival({ item: { id, title } }: { item: InboxItem }) {
  const t = useWords();
  const open = (
    <Button component={Link} to={`/inbox/${id}`}>
      {useDeliveryWords()('openMessage')}
    </Button>
  );
  return (
    <>
      <Row leading={<IconTile icon={Inbox} tone="success" />} title={t('arrived')} subtitle={title} trailing={open} />
      <QueryState query={useSendStory(id)}>{(story) => <DeliveryRows story={story} />}</QueryState>
    </>
  );
}
