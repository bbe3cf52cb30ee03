import { useCommonWords } from '@multipush/client/i18n/common';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useDeleteMessage, useSourceActions } from '@multipush/client/inbox/use-actions';
import { useOpenedMessage } from '@multipush/client/inbox/use-message';
import { useStar } from '@multipush/client/inbox/use-star';
import { useInboxWords } from '@multipush/client/inbox/words';
import { chooseTeam } from '@multipush/client/teams/acting';
import type { Message } from '@multipush/contract/inbox';
import { MailX, Rss, ScrollText, Star, Trash } from 'lucide-react';
import { useRef } from 'react';
import { useNavigate } from 'react-router';
import { CopyButton } from '../../ui/CopyButton.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Detail } from '../../ui/Split.tsx';
import { DeletedMessageAlert } from '../alerting/AlertCard.tsx';
import { MuteMenu } from '../alerting/MuteMenu.tsx';
import { ReportButton } from '../topics/ReportButton.tsx';
import classes from './inbox.module.css';
import { openLink } from './openLink.ts';
import { useShortcuts } from './shortcuts.ts';
import { WithOccurrences } from './WithOccurrences.tsx';

/** Less than the pane's height, so that the last lines stay in sight. */
const PAGE = 0.9;

interface Context {
  /** The key that deletes then belongs to the selected rows. */
  isSelecting: boolean;
  onDeleted: () => void;
}

export function MessagePane({ id, ...context }: Context & { id: string }) {
  const t = useInboxWords();
  const errorText = useErrorText();
  const query = useOpenedMessage(id);
  const content = useRef<HTMLDivElement>(null);
  const scroll = (pages: number) => content.current?.scrollBy({ top: pages * PAGE * content.current.clientHeight });
  useShortcuts({ pageDown: () => scroll(1), pageUp: () => scroll(-1) });
  return (
    <Detail onSurface contentRef={content} actions={query.data && <Actions message={query.data} {...context} />}>
      {query.isGone ? (
        <>
          <DeletedMessageAlert messageId={id} />
          <EmptyState icon={MailX} title={t('gone')} hint={errorText(query.error)} />
        </>
      ) : (
        <QueryState query={query}>{(message) => <WithOccurrences message={message} />}</QueryState>
      )}
    </Detail>
  );
}

function Actions({ message, isSelecting, onDeleted }: Context & { message: Message }) {
  const t = useInboxWords();
  const common = useCommonWords();
  const navigate = useNavigate();
  const { id, topicId, title, content, url } = message;
  const { mutable, reportable, viewableTopicId } = useSourceActions(message);
  const remove = useDeleteMessage(message, onDeleted);
  const star = useStar(message);
  useShortcuts({ remove: isSelecting ? undefined : remove, star: star.toggle, link: () => url && openLink(url) });

  function openInLog() {
    chooseTeam(message.team?.id);
    return navigate(`/log/${id}`);
  }

  return (
    <>
      <IconButton
        icon={Star}
        label={star.label}
        className={star.isStarred ? classes.starred : undefined}
        onClick={star.toggle}
      />
      {reportable && <ReportButton {...reportable} />}
      {mutable && <MuteMenu source={mutable} />}
      {topicId ? (
        viewableTopicId && (
          <IconButton icon={Rss} label={t('viewTopic')} onClick={() => navigate(`/discover/${topicId}`)} />
        )
      ) : (
        <IconButton icon={ScrollText} label={t('deliveries')} onClick={openInLog} />
      )}
      <CopyButton label={t('copyMessage')} text={`${title}\n\n${content}`.trim()} />
      <IconButton icon={Trash} label={common('delete')} onClick={remove} />
    </>
  );
}
