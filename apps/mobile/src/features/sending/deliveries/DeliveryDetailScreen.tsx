import { hasCode } from '@multipush/client/api/api-error';
import { useErrorText } from '@multipush/client/i18n/errors';
import { useTimeText } from '@multipush/client/i18n/time';
import { priorityTones } from '@multipush/client/inbox/priority';
import { useInboxWords } from '@multipush/client/inbox/words';
import { useDeliveryWords } from '@multipush/client/sending/delivery-words';
import { useSendStory } from '@multipush/client/sending/use-sends';
import { space } from '@multipush/client/theme';
import type { SendStory } from '@multipush/contract/deliveries';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MailX from 'lucide-react-native/icons/mail-x';
import Rss from 'lucide-react-native/icons/rss';
import { type ScreenProps, showsMessage } from '../../../navigation/routes.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Banner } from '../../../ui/Banner.tsx';
import { EmptyState } from '../../../ui/EmptyState.tsx';
import { Group } from '../../../ui/Group.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { QueryState } from '../../../ui/QueryState.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MessageId } from '../MessageId.tsx';
import { DeliveryRow } from './DeliveryRow.tsx';
import { Timeline } from './Timeline.tsx';

export function DeliveryDetailScreen({ route, navigation }: ScreenProps<'DeliveryDetail'>) {
  const { messageId } = route.params;
  const t = useDeliveryWords();
  const inboxWords = useInboxWords();
  const errorText = useErrorText();
  const query = useSendStory(messageId);

  if (hasCode(query.error, 'message_not_found')) {
    return (
      <Screen title={t('title')}>
        <EmptyState icon={MailX} tone="neutral" title={inboxWords('gone')} hint={errorText(query.error)} />
      </Screen>
    );
  }

  function showMessage() {
    if (showsMessage(navigation.getState().routes.at(-2), messageId)) navigation.goBack();
    else navigation.push('MessageDetail', { messageId });
  }

  // A broadcast is in its subscribers' inboxes, not in its sender's.
  const openMessage = Boolean(query.data?.items.length) && (
    <IconButton icon={MailOpen} label={t('openMessage')} onPress={showMessage} />
  );
  return (
    <Screen title={t('title')} actions={openMessage} onRefresh={query.refetch}>
      <QueryState query={query}>
        {(story) => (
          <>
            <Heading story={story} />
            {story.items.length === 0 ? (
              <Banner tone="accent" icon={Rss} text={t('ofBroadcast')} />
            ) : (
              <Group>
                {story.items.map((delivery) => (
                  <DeliveryRow key={delivery.id} delivery={delivery} story={story} />
                ))}
              </Group>
            )}
            <Group padded title={t('timeline')}>
              <Timeline story={story} />
            </Group>
            <Group padded>
              <MessageId id={messageId} />
            </Group>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Heading({ story: { title, priority, createdAt } }: { story: SendStory }) {
  const priorityText = useInboxWords();
  const time = useTimeText();
  return (
    <Stack gap="xs" style={{ paddingHorizontal: space.xs }}>
      <Text role="heading" aria-level={2} variant="heading" selectable>
        {title}
      </Text>
      <Stack row gap="sm">
        <Text variant="secondary" color="muted" tabular>
          {time.full(createdAt)}
        </Text>
        {priority !== 'normal' && <Badge label={priorityText(priority)} tone={priorityTones[priority]} />}
      </Stack>
    </Stack>
  );
}
