import { useCommonWords } from '@multipush/client/i18n/common';
import { useFindingWords } from '@multipush/client/inbox/finding-words';
import type { Several } from '@multipush/client/inbox/use-several';
import { useInboxWords } from '@multipush/client/inbox/words';
import { CopyCheck, MailOpen, Trash, X } from 'lucide-react';
import { IconButton } from '../../ui/IconButton.tsx';

export function SelectionActions({ several, onDelete }: { several: Several; onDelete: () => unknown }) {
  const t = useFindingWords();
  const inboxWords = useInboxWords();
  const common = useCommonWords();
  return (
    <>
      <IconButton icon={CopyCheck} label={several.allLabel} onClick={several.toggleAll} />
      <IconButton
        icon={MailOpen}
        label={inboxWords('markRead')}
        disabled={!several.hasUnread}
        onClick={several.markRead}
      />
      <IconButton icon={Trash} label={common('delete')} disabled={several.ids.length === 0} onClick={onDelete} />
      <IconButton icon={X} label={t('stopSelecting')} onClick={several.stop} />
    </>
  );
}
