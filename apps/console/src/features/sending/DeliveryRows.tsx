import { Button, Group, Text } from '@mantine/core';
import { useTargetLook } from '@multipush/client/channels/use-targets';
import { useCommonWords } from '@multipush/client/i18n/common';
import { statusTones, useDeliveryText, useDeliveryWords } from '@multipush/client/sending/delivery-words';
import { useRetryDelivery } from '@multipush/client/sending/use-sends';
import { useStoryTime } from '@multipush/client/sending/use-timeline';
import { type DeliveryDetail, deliveryTexts, type SendStory } from '@multipush/contract/deliveries';
import { Link } from 'react-router';
import { channelIcon } from '../../ui/channelIcon.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { useOutcome } from '../../ui/toast.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { statusIcons } from './statusIcons.ts';

export const DeliveryRows = ({ story }: { story: SendStory }) =>
  story.items.map((delivery) => <DeliveryRow key={delivery.id} story={story} delivery={delivery} />);

function DeliveryRow({ story, delivery }: { story: SendStory; delivery: DeliveryDetail }) {
  const t = useDeliveryWords();
  const common = useCommonWords();
  const deliveryText = useDeliveryText();
  const timeText = useStoryTime(story);
  const tell = useOutcome();
  const retry = useRetryDelivery();
  const { label: target, icon } = useTargetLook()(delivery);
  const { id, channel, cause, status, error, note, attempts, updatedAt, nextAttemptAt } = delivery;
  const remark = error ?? note;
  const facts = [
    cause !== 'requested' && t(cause),
    timeText(updatedAt),
    attempts > 0 && t('attempts', { count: attempts }),
    status === 'queued' && nextAttemptAt && t('nextAttempt', { time: timeText(nextAttemptAt) }),
  ];

  const remedies = (
    <>
      {error === deliveryTexts.notConfigured && (
        <Button
          component={Link}
          to={`/channels/${channel}`}
          size="xs"
          variant="default"
          aria-label={t('setUpTarget', { target })}
        >
          {t('setUp')}
        </Button>
      )}
      <Button
        size="xs"
        variant="light"
        aria-label={t('retryTarget', { target })}
        loading={retry.isPending}
        onClick={() => tell(retry.mutateAsync({ params: { id } }))}
      >
        {common('retry')}
      </Button>
    </>
  );

  return (
    <Row
      leading={<IconTile icon={channelIcon(icon)} />}
      title={
        <Group>
          {target}
          <ToneBadge tone={statusTones[status]} icon={statusIcons[status]}>
            {t(status)}
          </ToneBadge>
        </Group>
      }
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={status === 'failed' && remedies}
    >
      {remark && (
        <Text size="sm" c={error ? 'danger' : 'dimmed'}>
          {deliveryText(remark)}
        </Text>
      )}
    </Row>
  );
}
