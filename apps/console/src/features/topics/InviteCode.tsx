import { useOwnerWords } from '@multipush/client/topics/owner-words';
import { useReplaceInviteCode } from '@multipush/client/topics/use-topics';
import { useTopicWords } from '@multipush/client/topics/words';
import { RefreshCw } from 'lucide-react';
import { CodeBlock } from '../../ui/CodeBlock.tsx';
import { confirm } from '../../ui/confirm.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Section } from '../../ui/Section.tsx';
import { useOutcome } from '../../ui/toast.tsx';

export function InviteCode({ topicId: id, code }: { topicId: string; code: string }) {
  const t = useOwnerWords();
  const tell = useOutcome();
  const replacement = useReplaceInviteCode();

  async function replace() {
    const question = {
      title: t('replaceInviteTitle'),
      message: t('replaceInviteHint'),
      confirmLabel: t('replace'),
      destructive: true,
    };
    if (await confirm(question)) tell(replacement.mutateAsync({ params: { id } }), t('inviteReplaced'));
  }

  return (
    <Section title={useTopicWords()('inviteCode')} hint={t('inviteHint')}>
      <CodeBlock code={code}>
        <IconButton icon={RefreshCw} label={t('replaceInvite')} loading={replacement.isPending} onClick={replace} />
        <CopyButton label={t('copyInvite')} text={code} />
      </CodeBlock>
    </Section>
  );
}
