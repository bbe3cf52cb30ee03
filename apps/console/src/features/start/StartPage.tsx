import { Button, Group, Loader, Stack, Text, ThemeIcon, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useDevices } from '@multipush/client/account/use-devices';
import { usePhoneKeyWords } from '@multipush/client/api-keys/phone-words';
import { useKeys } from '@multipush/client/api-keys/use-keys';
import { useInboxList } from '@multipush/client/inbox/use-inbox-list';
import { canRing } from '@multipush/client/push/use-ring';
import { useDeliveryWords } from '@multipush/client/sending/delivery-words';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { useDocs } from '@multipush/client/sending/use-docs';
import { useFirstSend } from '@multipush/client/sending/use-first-send';
import { useSendStory } from '@multipush/client/sending/use-sends';
import type { InboxItem } from '@multipush/contract/inbox';
import type { SendToken } from '@multipush/contract/tokens';
import { Check, Inbox } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useShellWords } from '../../shell/words.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { Page } from '../../ui/Page.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Section } from '../../ui/Section.tsx';
import { KeyDialog } from '../api-keys/KeyDialog.tsx';
import { RingMyPhone, runsApp } from '../devices/RingMyPhone.tsx';
import { DeliveryRows } from '../sending/DeliveryRows.tsx';
import { Samples } from '../tokens/Samples.tsx';
import { TokenSecret } from '../tokens/TokenSecret.tsx';
import { WithTokens } from '../tokens/WithTokens.tsx';
import { NextSteps } from './NextSteps.tsx';
import { PairPhone } from './PairPhone.tsx';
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
  const samples = useDocs(token).samples.filter(({ group }) => group === 'script');
  const arrived = useInboxList({ filter: 'all' }).data?.find(({ tokenId }) => tokenId);
  const hello = useFirstSend(token, { title: t('hello'), content: t('helloBody') });
  const isDone = arrived !== undefined;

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
      <PhoneStep />
      <Step number={2} title={t('token')} isDone={isDone}>
        <Section hint={tokenText('tokenHint')}>
          <TokenSecret token={token} />
        </Section>
      </Step>
      <Step number={3} title={t('send')} isDone={isDone}>
        <Section>
          <Samples samples={samples} />
        </Section>
      </Step>
      <Step number={4} title={t('arrive')} isDone={isDone}>
        <Section flush>
          <div aria-live="polite">
            {arrived ? (
              <Arrival item={arrived} />
            ) : (
              <Row
                leading={<Loader size={18} />}
                title={t('waiting')}
                trailing={
                  <Button variant="light" disabled={!hello.isReady} loading={hello.isPending} onClick={hello.send}>
                    {t('sendHere')}
                  </Button>
                }
              />
            )}
          </div>
        </Section>
      </Step>
      {arrived && <NextSteps />}
    </>
  );
}

function PhoneStep() {
  const t = useWords();
  const phones = useDevices().data?.filter(runsApp);
  const hasPhone = phones && phones.length > 0;
  const phoneText = usePhoneKeyWords();
  const hasNtfyApp = useKeys().data?.some(({ isConnected }) => isConnected);
  const [wantsAnother, another] = useDisclosure();
  const [wantsNtfyApp, ntfyApp] = useDisclosure();
  return (
    <Step number={1} title={t('app')} isDone={phones?.some(canRing) || hasNtfyApp}>
      {(hasPhone === false || wantsAnother) && <PairPhone onPaired={another.close} />}
      <RingMyPhone />
      <Group gap={0}>
        {hasPhone && !wantsAnother && (
          <Button variant="subtle" onClick={another.open}>
            {t('pairAnother')}
          </Button>
        )}
        <Button variant="subtle" ta="start" onClick={ntfyApp.open}>
          {phoneText('offer')}
        </Button>
      </Group>
      {wantsNtfyApp && <KeyDialog isPhone onClose={ntfyApp.close} />}
    </Step>
  );
}

interface StepProps {
  number: number;
  title: string;
  isDone: boolean | undefined;
  children: ReactNode;
}

function Step({ number, title, isDone, children }: StepProps) {
  return (
    <Stack gap="sm">
      <Group>
        <ThemeIcon size={22} radius="xl" color={isDone ? 'success' : 'accent'} fz="xs" fw={700}>
          {isDone ? <Check size={14} /> : number}
        </ThemeIcon>
        <Title order={3}>{title}</Title>
      </Group>
      {children}
    </Stack>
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
