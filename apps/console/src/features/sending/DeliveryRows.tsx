import { Button, Group, Text } from '@mantine/core';
import { useCommonWords } from '@multipush/client/i18n/common';
import { useDeliveryWords } from '@multipush/client/sending/delivery-words';
import { statusTones } from '@multipush/client/sending/status';
import { type ShownDelivery, useDelivery } from '@multipush/client/sending/use-delivery';
import { IfMayChange } from '@multipush/client/teams/acting';
import type { DeliveryDetail, SendStory } from '@multipush/contract/deliveries';
import { RotateCw } from 'lucide-react';
import { Link } from 'react-router';
import { channelIcon } from '../../ui/channelIcon.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/Row.tsx';
import { ToneBadge } from '../../ui/ToneBadge.tsx';
import { statusIcons } from './statusIcons.ts';

export const DeliveryRows = ({ story }: { story: SendStory }) =>
  story.items.map((delivery) => <DeliveryRow key={delivery.id} story={story} delivery={delivery} />);

function DeliveryRow({ story, delivery }: { story: SendStory; delivery: DeliveryDetail }) {
  const t = useDeliveryWords();
  const shown = useDelivery(delivery, story);
  const { status, target, icon, remark, facts } = shown;
  return (
    <Row
      leading={
        <Group style={{ alignSelf: 'start' }} mt={2}>
          <IconTile icon={channelIcon(icon)} tone={status === 'failed' ? 'danger' : 'accent'} />
        </Group>
      }
      title={
        <Group justify="space-between" gap="2px 8px">
          {target}
          <ToneBadge tone={statusTones[status]} icon={statusIcons[status]}>
            {t(status)}
          </ToneBadge>
        </Group>
      }
    >
      {remark && (
        <Text size="sm" c={status === 'failed' ? 'danger' : 'dimmed'}>
          {remark.text}
        </Text>
      )}
      {remark?.hint && <Text size="sm">{remark.hint}</Text>}
      {[remark?.detail, facts].filter(Boolean).map((line) => (
        <Text key={line} size="xs" c="dimmed">
          {line}
        </Text>
      ))}
      <IfMayChange>{shown.canRetry && <Remedies channel={delivery.channel} {...shown} />}</IfMayChange>
    </Row>
  );
}

function Remedies({ channel, target, canSetUp, retry, isRetrying, retryError }: ShownDelivery & { channel: string }) {
  const t = useDeliveryWords();
  const common = useCommonWords();
  return (
    <Group mt={6}>
      <Button
        size="xs"
        variant="light"
        leftSection={<RotateCw size={14} />}
        aria-label={t('retryTarget', { target })}
        loading={isRetrying}
        onClick={retry}
      >
        {common('retry')}
      </Button>
      {canSetUp && (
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
      {retryError && (
        <Text role="alert" size="sm" c="danger">
          {retryError}
        </Text>
      )}
    </Group>
  );
}
