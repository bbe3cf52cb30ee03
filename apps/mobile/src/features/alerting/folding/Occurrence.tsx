import { priorityTones } from '@multipush/client/inbox/priority';
import { useShownMessage } from '@multipush/client/inbox/use-message';
import { useInboxWords } from '@multipush/client/inbox/words';
import { ReplyGuardContext, useReplyGuard } from '@multipush/client/questions/reply-guard';
import { space } from '@multipush/client/theme';
import type { InboxItem, Message } from '@multipush/contract/inbox';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { Badge } from '../../../ui/Badge.tsx';
import { Chip } from '../../../ui/Chip.tsx';
import { Icon } from '../../../ui/Icon.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles } from '../../../ui/theme.ts';
import { useOpenLink } from '../../browser/useOpenLink.ts';
import { MessageBody } from '../../inbox/MessageBody.tsx';
import { MessageParams } from '../../inbox/MessageParams.tsx';
import { StarMark } from '../../inbox/Star.tsx';
import { useOpenDeliveries } from '../../inbox/useOpenDeliveries.ts';
import { MessageButtons } from '../../questions/MessageButtons.tsx';

interface Props {
  item: InboxItem;
  /** The whole of it, if that is on this device. */
  kept?: Message;
  time: string;
}

/** One send of a folded message, which opens in place. */
export function Occurrence({ item: { id, title, preview, priority, count, isStarred }, kept, time }: Props) {
  const t = useInboxWords();
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const { onUnsentChange, mayClose } = useReplyGuard();
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={async () => (await mayClose()) && setOpen(!isOpen)}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Stack grow>
          <Stack row gap="sm">
            <Text variant="caption" color="muted" tabular>
              {`#${count} · ${time}`}
            </Text>
            {priority !== 'normal' && <Badge label={t(priority)} tone={priorityTones[priority]} />}
            {isStarred && <StarMark />}
          </Stack>
          <Text numberOfLines={isOpen ? undefined : 1}>{title}</Text>
          {!isOpen && preview !== '' && preview !== title && (
            <Text variant="secondary" color="muted" numberOfLines={1}>
              {preview}
            </Text>
          )}
        </Stack>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={16} />
      </Pressable>
      <ReplyGuardContext value={onUnsentChange}>{isOpen && <Contents messageId={id} kept={kept} />}</ReplyGuardContext>
    </>
  );
}

function Contents({ messageId, kept }: { messageId: string; kept?: Message }) {
  const t = useInboxWords();
  const styles = useStyles();
  const openDeliveries = useOpenDeliveries();
  const openLink = useOpenLink();
  const query = useShownMessage(messageId, kept);
  return (
    <Stack gap="md" style={styles.contents}>
      <QueryState query={query}>
        {({ content, contentType, attachments, params, url, team }) => (
          <>
            <MessageBody message={{ id: messageId, content, contentType, params, attachments, team }} />
            <MessageParams params={params} />
            {query.data && <MessageButtons message={query.data} />}
            <Stack row wrap gap="sm">
              {url && <Chip icon={ExternalLink} label={t('openLink')} onPress={() => void openLink(url)} />}
              <Chip icon={Send} label={t('deliveries')} onPress={() => openDeliveries({ id: messageId, team })} />
            </Stack>
          </>
        )}
      </QueryState>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md, paddingVertical: 10 },
  pressed: { backgroundColor: colors.subtle },
  contents: { paddingHorizontal: space.md, paddingBottom: space.md },
}));
