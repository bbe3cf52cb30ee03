import { useErrorText } from '@multipush/client/i18n/errors';
import { useTimeText } from '@multipush/client/i18n/time';
import { useOpenedMessage } from '@multipush/client/inbox/use-message';
import { tagLabels } from '@multipush/client/inbox/use-tags';
import { useInboxWords } from '@multipush/client/inbox/words';
import type { KeptMessage } from '@multipush/contract/inbox';
import { isLongTitle } from '@multipush/contract/title';
import ExternalLink from 'lucide-react-native/icons/external-link';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button } from '../../ui/Button.tsx';
import { Divider } from '../../ui/Divider.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Stack } from '../../ui/Stack.tsx';
import { Text } from '../../ui/Text.tsx';
import { DeletedMessageAlert, MessageAlert } from '../alerting/alerts/AlertCard.tsx';
import { NewerBanner } from '../alerting/folding/NewerBanner.tsx';
import { Occurrences } from '../alerting/folding/Occurrences.tsx';
import { useOpenLink } from '../browser/useOpenLink.ts';
import { MessageButtons } from '../questions/MessageButtons.tsx';
import { MessageActions } from './MessageActions.tsx';
import { MessageBadges } from './MessageBadges.tsx';
import { MessageBody } from './MessageBody.tsx';
import { MessageParams } from './MessageParams.tsx';
import { StarButton } from './Star.tsx';

export function MessageDetailScreen({ route }: ScreenProps<'MessageDetail'>) {
  const t = useInboxWords();
  const errorText = useErrorText();
  const openLink = useOpenLink();
  const query = useOpenedMessage(route.params.messageId);
  const url = query.data?.url;
  return (
    <Screen
      title={t('message')}
      background="surface"
      actions={query.data && <MessageActions message={query.data} />}
      footer={url && <Button icon={ExternalLink} label={t('openLink')} onPress={() => openLink(url)} />}
    >
      {query.isGone ? (
        <>
          <DeletedMessageAlert messageId={route.params.messageId} />
          <EmptyState icon={MailX} tone="neutral" title={t('gone')} hint={errorText(query.error)} />
        </>
      ) : (
        <QueryState query={query}>{(message) => <Letter message={message} />}</QueryState>
      )}
    </Screen>
  );
}

function Letter({ message }: { message: KeptMessage }) {
  const time = useTimeText();
  return (
    <>
      <NewerBanner message={message} />
      <Stack gap="sm">
        <Stack row gap="xs">
          <Text
            role="heading"
            aria-level={2}
            variant={isLongTitle(message.title) ? 'heading' : 'title'}
            selectable
            style={{ flex: 1 }}
          >
            {message.title}
          </Text>
          <StarButton message={message} />
        </Stack>
        <Stack row wrap gap="sm">
          <MessageBadges item={message} />
          {tagLabels(message.tags, Infinity).map((tag) => (
            <Badge key={tag} label={tag} />
          ))}
          <Text variant="caption" color="muted" tabular style={{ marginStart: 'auto' }}>
            {time.full(message.createdAt)}
          </Text>
        </Stack>
      </Stack>
      <MessageAlert message={message} />
      {message.content.trim() !== '' && <Divider inset="none" />}
      <MessageBody message={message} />
      <MessageParams params={message.params} />
      <MessageButtons message={message} />
      <Occurrences message={message} />
    </>
  );
}
