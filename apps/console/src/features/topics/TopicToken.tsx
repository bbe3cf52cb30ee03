import { Button, Group } from '@mantine/core';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useTopicToken } from '@multipush/client/topics/use-topic-token';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { confirm } from '../../ui/confirm.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';
import { useOutcome } from '../../ui/toast.tsx';

export function TopicToken({ topicId }: { topicId: string }) {
  const t = useOwnerWords();
  const tell = useOutcome();
  const { query, isIssuing, issue, revoke } = useTopicToken(topicId);

  async function end(how: 'replace' | 'revoke', action: () => Promise<unknown>) {
    const question = {
      title: t(`${how}TokenTitle`),
      message: t('tokenStopsHint'),
      confirmLabel: t(how),
      destructive: true,
    };
    if (await confirm(question)) tell(action(), t(how === 'replace' ? 'tokenReplaced' : 'tokenRevoked'));
  }

  return (
    <Section title={t('token')} hint={t('tokenHint')}>
      <QueryState query={query}>
        {(issued) =>
          issued ? (
            <>
              <CodeBlock code={issued.shown.token}>
                <CopyButton label={t('copyToken')} text={issued.toCopy.token} />
              </CodeBlock>
              <CodeBlock code={issued.shown.curl}>
                <CopyButton label={t('copyCurl')} text={issued.toCopy.curl} />
              </CodeBlock>
              <Group>
                <Button variant="default" loading={isIssuing} onClick={() => end('replace', issue)}>
                  {t('replace')}
                </Button>
                <Button variant="subtle" color="danger" onClick={() => end('revoke', revoke)}>
                  {t('revoke')}
                </Button>
              </Group>
            </>
          ) : (
            <Group>
              <Button variant="default" loading={isIssuing} onClick={() => tell(issue())}>
                {t('issueToken')}
              </Button>
            </Group>
          )
        }
      </QueryState>
    </Section>
  );
}
