import { useTimeText } from '@multipush/client/i18n/time';
import { priorityTones } from '@multipush/client/inbox/priority';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { Post } from '@multipush/contract/posts';
import { isLongTitle } from '@multipush/contract/title';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Rss from 'lucide-react-native/icons/rss';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Divider } from '../../ui/Divider.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { useOpenLink } from '../browser/useOpenLink.ts';
import { MessageBody } from '../inbox/MessageBody.tsx';

type Props = Pick<Post, 'title' | 'content' | 'contentType' | 'url' | 'priority' | 'source' | 'sendAt'>;

/** A post, or a draft of one, laid out like a message. It belongs on the `surface` colour. */
export function PostView({ title, content, contentType, url, priority, source, sendAt }: Props) {
  const t = useInboxWords();
  const time = useTimeText();
  const openLink = useOpenLink();
  return (
    <Stack gap="lg">
      <Stack gap="sm">
        <Text role="heading" aria-level={2} variant={isLongTitle(title) ? 'heading' : 'title'} selectable>
          {title}
        </Text>
        <Stack row wrap gap="sm">
          {priority !== 'normal' && (
            <Badge
              label={t(priority)}
              tone={priorityTones[priority]}
              icon={priority === 'low' ? ChevronsDown : ChevronsUp}
            />
          )}
          <Badge label={source ?? t('topic')} tone="accent" icon={Rss} />
          <Text variant="caption" color="muted" tabular style={{ marginStart: 'auto' }}>
            {time.full(sendAt)}
          </Text>
        </Stack>
      </Stack>
      {content.trim() !== '' && (
        <>
          <Divider inset="none" />
          <MessageBody message={{ content, contentType }} />
        </>
      )}
      {url ? (
        <Button variant="secondary" icon={ExternalLink} label={t('openLink')} onPress={() => openLink(url)} />
      ) : null}
    </Stack>
  );
}
