import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useTopicToken } from '@multipush/client/topics/use-topic-token';
import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '../../../ui/Button.tsx';
import { CodeBlock } from '../../../ui/CodeBlock.tsx';
import { Group } from '../../../ui/Group.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { useCopy } from '../../../ui/useCopy.ts';

export function TopicToken({ topicId }: { topicId: string }) {
  const t = useOwnerWords();
  const copy = useCopy();
  const { query, isIssuing, create, replace, revoke } = useTopicToken(topicId);
  const copier = (label: string, text: string) => <IconButton icon={Copy} label={label} onPress={() => copy(text)} />;

  return (
    <Group padded title={t('token')} footer={t('tokenHint')}>
      <QueryState query={query}>
        {(issued) =>
          issued ? (
            <Stack gap="sm">
              <CodeBlock wrap trailing={copier(t('copyToken'), issued.toCopy.token)}>
                {issued.shown.token}
              </CodeBlock>
              <CodeBlock trailing={copier(t('copyCurl'), issued.toCopy.curl)}>{issued.shown.curl}</CodeBlock>
              <Stack row gap="sm">
                <Button grow variant="neutral" label={t('replace')} onPress={replace} />
                <Button grow variant="neutral" label={t('revoke')} onPress={revoke} />
              </Stack>
            </Stack>
          ) : (
            <Button variant="secondary" icon={KeyRound} label={t('issueToken')} busy={isIssuing} onPress={create} />
          )
        }
      </QueryState>
    </Group>
  );
}
