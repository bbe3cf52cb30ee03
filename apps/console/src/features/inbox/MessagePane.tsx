import { hasCode } from '@multipush/client/api/api-error';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useInbox } from '@multipush/client/inbox/context';
import { useOpenedMessage } from '@multipush/client/inbox/use-message';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { Message } from '@multipush/contract/inbox';
import { MailX, Rss, ScrollText, Trash } from 'lucide-react';
import { useNavigate } from 'react-router';
import { confirm } from '../../ui/confirm.tsx';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Detail } from '../../ui/Split.tsx';
import { toast } from '../../ui/toast.tsx';
import { MuteMenu } from '../alerting/MuteMenu.tsx';
import { ReportButton } from '../topics/ReportButton.tsx';
import { openLink } from './openLink.ts';
import { useShortcuts } from './shortcuts.ts';
import { WithOccurrences } from './WithOccurrences.tsx';

export function MessagePane({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const t = useInboxWords();
  const errorText = useErrorText();
  const query = useOpenedMessage(id);
  return (
    <Detail onSurface actions={query.data && <Actions message={query.data} onDeleted={onDeleted} />}>
      {hasCode(query.error, 'message_not_found', 'invalid_request') ? (
        <EmptyState icon={MailX} title={t('gone')} hint={errorText(query.error)} />
      ) : (
        <QueryState query={query}>{(message) => <WithOccurrences message={message} />}</QueryState>
      )}
    </Detail>
  );
}

function Actions({ message, onDeleted }: { message: Message; onDeleted: () => void }) {
  const t = useInboxWords();
  const common = useCommonWords();
  const inbox = useInbox();
  const navigate = useNavigate();
  const { id, topicId, title, content, url } = message;
  const sourceId = topicId ?? message.tokenId;

  async function remove() {
    if (
      !(await confirm({
        title: t('deleteTitle'),
        message: t('deleteHint'),
        confirmLabel: common('delete'),
        destructive: true,
      }))
    )
      return;
    onDeleted();
    await inbox.remove(id);
    toast(t('deleted'));
  }

  useShortcuts({ remove, link: () => url && openLink(url) });

  return (
    <>
      {topicId && <ReportButton topicId={topicId} messageId={id} />}
      {sourceId && <MuteMenu source={{ id: sourceId, name: message.source ?? '' }} />}
      {topicId ? (
        <IconButton icon={Rss} label={t('viewTopic')} onClick={() => navigate(`/discover/${topicId}`)} />
      ) : (
        <IconButton icon={ScrollText} label={t('deliveries')} onClick={() => navigate(`/log/${id}`)} />
      )}
      <CopyButton label={t('copyMessage')} text={`${title}\n\n${content}`.trim()} />
      <IconButton icon={Trash} label={common('delete')} onClick={remove} />
    </>
  );
}
