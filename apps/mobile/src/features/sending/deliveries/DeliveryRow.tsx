import { useTargetLook } from '@multipush/client/channels/use-targets';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useErrorText } from '@multipush/client/i18n/errors';
import { statusTones, useDeliveryText, useDeliveryWords } from '@multipush/client/sending/delivery-words';
import { useRetryDelivery } from '@multipush/client/sending/use-sends';
import { useStoryTime } from '@multipush/client/sending/use-timeline';
import { space } from '@multipush/client/theme';
import { type DeliveryDetail, deliveryTexts, type SendStory } from '@multipush/contract/deliveries';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes.ts';
import { Badge } from '../../../ui/Badge.tsx';
import { Button } from '../../../ui/Button.tsx';
import { ChannelIcon } from '../../../ui/ChannelIcon.tsx';
import { ErrorText } from '../../../ui/ErrorText.tsx';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { statusIcons } from '../statusIcons.ts';

export function DeliveryRow({ delivery, story }: { delivery: DeliveryDetail; story: SendStory }) {
  const { status, cause, error, note, attempts, updatedAt, nextAttemptAt } = delivery;
  const t = useDeliveryWords();
  const deliveryText = useDeliveryText();
  const timeText = useStoryTime(story);
  const { label, icon } = useTargetLook()(delivery);
  const remark = error ?? note;
  const facts = [
    timeText(updatedAt),
    cause !== 'requested' && t(cause),
    attempts > 0 && t('attempts', { count: attempts }),
    status === 'queued' && nextAttemptAt && t('nextAttempt', { time: timeText(nextAttemptAt) }),
  ];

  return (
    <Stack row gap="md" align="flex-start" role="group" aria-label={label} testID="delivery" style={styles.row}>
      <ChannelIcon name={icon} tone={status === 'failed' ? 'danger' : 'accent'} />
      <Stack grow style={styles.words}>
        <Stack row wrap gap="xs">
          <Text strong style={styles.label}>
            {label}
          </Text>
          <Stack aria-live="polite">
            <Badge label={t(status)} tone={statusTones[status]} icon={statusIcons[status]} />
          </Stack>
        </Stack>
        {remark !== null && (
          <Text variant="secondary" color={error ? 'danger' : 'text'} selectable>
            {deliveryText(remark)}
          </Text>
        )}
        <Text variant="caption" color="muted" tabular>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {status === 'failed' && <Remedies delivery={delivery} />}
      </Stack>
    </Stack>
  );
}

function Remedies({ delivery }: { delivery: DeliveryDetail }) {
  const t = useDeliveryWords();
  const common = useCommonWords();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const retry = useRetryDelivery();
  const { label: target, channel } = useTargetLook()(delivery);
  const needsSetUp =
    channel?.state === 'not_set' || channel?.notice?.needsAction || delivery.error === deliveryTexts.unknownInstance;
  return (
    <Stack gap="sm" style={styles.remedies}>
      <Stack row wrap gap="sm">
        <Button
          variant="secondary"
          icon={RotateCw}
          label={common('retry')}
          aria-label={t('retryTarget', { target })}
          busy={retry.isPending}
          onPress={() => retry.mutate({ params: { id: delivery.id } })}
        />
        {needsSetUp && (
          <Button
            variant="neutral"
            label={t('setUp')}
            aria-label={t('setUpTarget', { target })}
            onPress={() => navigation.navigate('Channel', { type: delivery.channel })}
          />
        )}
      </Stack>
      <ErrorText>{retry.error && errorText(retry.error)}</ErrorText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  words: { gap: 2, marginTop: -2 },
  label: { flexGrow: 1, flexShrink: 1 },
  remedies: { marginTop: 6 },
});
