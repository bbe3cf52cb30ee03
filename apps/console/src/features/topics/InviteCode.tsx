import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useReplaceInviteCode } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { RefreshCw } from 'lucide-react';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Section } from '../../ui/Section.tsx';

export function InviteCode({ topicId, code }: { topicId: string; code: string }) {
  const t = useOwnerWords();
  const { replace, isPending } = useReplaceInviteCode(topicId);
  return (
    <Section title={useTopicWords()('inviteCode')} hint={t('inviteHint')}>
      <CodeBlock code={code}>
        <IconButton icon={RefreshCw} label={t('replaceInvite')} loading={isPending} onClick={replace} />
        <CopyButton label={t('copyInvite')} text={code} />
      </CodeBlock>
    </Section>
  );
}
