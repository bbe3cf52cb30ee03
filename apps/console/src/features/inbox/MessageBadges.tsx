import { useFileWords } from '@multipush/client/files/words';
import { priorityTones } from '@multipush/client/inbox/priority';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { InboxItem } from '@multipush/contract/inbox';
import { ChevronsDown, ChevronsUp, KeyRound, Layers, Paperclip, Rss, Siren, Star, Users } from 'lucide-react';
import { Fact } from '../../ui/Fact.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import classes from './inbox.module.css';

const priorityIcons = { low: ChevronsDown, high: ChevronsUp, urgent: Siren };

export function StarMark() {
  return <Star role="img" aria-label={useInboxWords()('starred')} size={12} className={classes.starred} />;
}

export function MessageBadges({
  item: { priority = 'normal', count = 1, attachmentCount = 0, topicId, team, source },
}: {
  item: Partial<InboxItem>;
}) {
  const t = useInboxWords();
  const fileWords = useFileWords();
  return (
    <>
      {count > 1 && <ToneBadge icon={Layers}>×{count}</ToneBadge>}
      {priority !== 'normal' && (
        <ToneBadge tone={priorityTones[priority]} icon={priorityIcons[priority]}>
          {t(priority)}
        </ToneBadge>
      )}
      {attachmentCount > 0 && <ToneBadge icon={Paperclip}>{fileWords('count', { count: attachmentCount })}</ToneBadge>}
      {team && (
        <ToneBadge tone="accent" icon={Users} mayShrink>
          {[team.name, source].filter(Boolean).join(' · ')}
        </ToneBadge>
      )}
      {topicId && (
        <ToneBadge tone="accent" icon={Rss} mayShrink>
          {source ?? t('topic')}
        </ToneBadge>
      )}
      {!topicId && !team && source && <Fact icon={KeyRound} text={source} />}
    </>
  );
}
