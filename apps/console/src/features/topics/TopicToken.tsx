import { Button, Group } from '@mantine/core';
import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useTopicToken } from '@multipush/client/topics/use-topic-token';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Section } from '../../ui/Section.tsx';

export function TopicToken({ topicId }: { topicId: string }) {
  const t = useOwnerWords();
  const { query, isIssuing, create, replace, revoke } = useTopicToken(topicId);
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
                <Button variant="default" loading={isIssuing} onClick={replace}>
                  {t('replace')}
                </Button>
                <Button variant="subtle" color="danger" onClick={revoke}>
                  {t('revoke')}
                </Button>
              </Group>
            </>
          ) : (
            <Group>
              <Button variant="default" loading={isIssuing} onClick={create}>
                {t('issueToken')}
              </Button>
            </Group>
          )
        }
      </QueryState>
    </Section>
  );
}
