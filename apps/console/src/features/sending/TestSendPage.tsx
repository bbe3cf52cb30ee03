import { SimpleGrid, Stack, Text } from '@mantine/core';
import { useTokenWords } from '@multipush/client/sending/token-words';
import { type TestSend, useDraftRequest, useTestSend } from '@multipush/client/sending/use-test-send';
import { maskedToken, useTokenSecret } from '@multipush/client/sending/use-tokens';
import { useSendingWords } from '@multipush/client/sending/words';
import { usePublicUrl } from '@multipush/client/server/use-server-info';
import { curlFor } from '@multipush/contract/samples';
import type { SendToken } from '@multipush/contract/tokens';
import { useWatch } from 'react-hook-form';
import { useSearchParams } from 'react-router';
import { Banner } from '../../ui/Banner.tsx';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { Page } from '../../ui/Page.tsx';
import { Section } from '../../ui/Section.tsx';
import { Preview } from '../inbox/Preview.tsx';
import { WithTokens } from '../tokens/WithTokens.tsx';
import { ScheduledResult, SendResult } from './SendResult.tsx';
import { TestSendForm } from './TestSendForm.tsx';
import { useWords } from './words.ts';

export function TestSendPage() {
  const t = useSendingWords();
  return (
    <Page wide title={t('testSend')}>
      <WithTokens>{(tokens) => <Workbench tokens={tokens} />}</WithTokens>
    </Page>
  );
}

function Workbench({ tokens }: { tokens: SendToken[] }) {
  const channels = useSearchParams()[0].getAll('channel');
  const flow = useTestSend(tokens, channels.length > 0 ? { channels } : {});
  const { token } = flow;
  return (
    <SimpleGrid type="container" cols={{ base: 1, '760px': 2 }} spacing="xl">
      <TestSendForm flow={flow} tokens={tokens} />
      <Stack gap="xl">
        {flow.sent?.schedule && <ScheduledResult key={flow.sent.id} text={flow.sent.schedule} />}
        {flow.sent && !flow.sent.schedule && <SendResult key={flow.sent.id} {...flow.sent} />}
        <DraftPreview flow={flow} source={token?.name} />
        {token && <Curl flow={flow} token={token} />}
      </Stack>
    </SimpleGrid>
  );
}

function DraftPreview({ flow: { form }, source }: { flow: TestSend; source?: string }) {
  const [title, content, priority, url, rows] = useWatch({
    control: form.control,
    name: ['title', 'content', 'priority', 'url', 'params'],
  });
  const params = Object.fromEntries(rows.filter(({ name }) => name.trim()).map(({ name, value }) => [name, value]));
  return <Preview draft={{ title, content, priority, url, params, source }} />;
}

function Curl({ flow, token }: { flow: TestSend; token: SendToken }) {
  const t = useWords();
  const tokenText = useTokenWords();
  const url = usePublicUrl();
  const request = useDraftRequest(flow, token);
  const secret = useTokenSecret(token).data;
  return (
    <Section title={t('curl')} hint={request && tokenText('samplesHint')}>
      {request ? (
        <CodeBlock code={curlFor({ url, token: maskedToken(token) }, request)}>
          {secret && <CopyButton label={tokenText('copyWithToken')} text={curlFor({ url, token: secret }, request)} />}
        </CodeBlock>
      ) : (
        <Text size="sm" c="dimmed">
          {t('curlHint')}
        </Text>
      )}
      {request && flow.files.rows.length > 0 && <Banner text={t('curlLacksFiles')} />}
    </Section>
  );
}
