import { useFileWords } from '@multipush/client/files/words';
import { priorityTones } from '@multipush/client/inbox/priority';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { InboxItem } from '@multipush/contract/inbox';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Rss from 'lucide-react-native/icons/rss';
import Siren from 'lucide-react-native/icons/siren';
import Users from 'lucide-react-native/icons/users';
import { Badge } from '../../ui/Badge.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';

const priorityIcons = { low: ChevronsDown, high: ChevronsUp, urgent: Siren };

/** A message's priority, unless it is normal, its files, and its topic or token. They go in a row. */
export function MessageBadges({ item: { priority, topicId, team, source, attachmentCount } }: { item: InboxItem }) {
  const t = useInboxWords();
  const fileWords = useFileWords();
  return (
    <>
      {priority !== 'normal' && (
        <Stack>
          <Badge label={t(priority)} tone={priorityTones[priority]} icon={priorityIcons[priority]} />
        </Stack>
      )}
      {attachmentCount > 0 && (
        <Stack role="img" aria-label={fileWords('count', { count: attachmentCount })}>
          <Badge label={String(attachmentCount)} icon={Paperclip} />
        </Stack>
      )}
      {team && <Badge label={[team.name, source].filter(Boolean).join(' · ')} tone="accent" icon={Users} />}
      {topicId ? (
        <Badge label={source ?? t('topic')} tone="accent" icon={Rss} />
      ) : (
        !team &&
        source !== null && (
          <Stack row gap="xs" style={{ flexShrink: 1 }}>
            <Icon icon={KeyRound} size={12} />
            <Text variant="caption" color="muted" numberOfLines={1} style={{ flexShrink: 1 }}>
              {source}
            </Text>
          </Stack>
        )
      )}
    </>
  );
}
